import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {formatAge} from '@/domain/format/dates';
import {useIsSessionExpired} from '@/entities/account/model/authStore';
import {describeApiError} from '@/shared/api/apiClient';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {Banner} from '@/shared/ui/Banner';
import {IconButton} from '@/shared/ui/IconButton';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {SkeletonList} from '@/shared/ui/SkeletonList';
import {useAccount} from '../model/useAccount';
import {useSecurityActions} from '../model/useSecurityActions';

function SecurityRows(): ReactElement {
  const {services, database} = useAppContainer();
  const {data: account, error, isPaused, refetch} = useAccount();
  const actions = useSecurityActions(refetch);

  if (!account && (error || isPaused)) {
    return (
      <Banner
        icon={CircleAlert}
        title="We couldn't load your sign-in details"
        message={describeApiError(error)}
        action={{label: 'Retry', onPress: refetch}}
      />
    );
  }
  if (!account) {
    return <SkeletonList label="Loading your sign-in details" rowCount={1} />;
  }
  if (!account.isVerified) {
    return (
      <Banner
        icon={MailWarning}
        title="Confirm your e-mail"
        message="Open the link we sent you. Then you can add a passkey."
        action={{label: 'Resend', onPress: actions.resendVerification}}
      />
    );
  }
  return (
    <>
      {account.passkeys.map(passkey => (
        <ListRow
          key={passkey.id}
          icon={KeyRound}
          title={passkey.deviceName}
          subtitle={`Passkey added ${formatAge(database.getTime() - passkey.createdAt)}`}
          accessory={
            <IconButton
              icon={Trash}
              label={`Remove the passkey of ${passkey.deviceName}`}
              color="foregroundMuted"
              onPress={() => actions.requestPasskeyRemoval(passkey)}
            />
          }
        />
      ))}
      {services.passkeys.isSupported ? (
        <ListRow
          icon={Plus}
          title={actions.isAddingPasskey ? 'Adding a passkey…' : 'Add a passkey'}
          subtitle="Sign in with your face, fingerprint or screen lock"
          onPress={actions.isAddingPasskey ? undefined : actions.createPasskey}
        />
      ) : (
        <ListRow icon={KeyRound} title="Passkeys" subtitle="This phone doesn't support them" />
      )}
    </>
  );
}

export function SecuritySection(): ReactElement | null {
  return useIsSessionExpired() ? null : (
    <Section title="Security">
      <SecurityRows />
    </Section>
  );
}
