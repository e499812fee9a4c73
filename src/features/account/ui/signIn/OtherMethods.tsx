import {useQuery} from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type {ReactElement} from 'react';
import type {CodeChannel} from '@/domain/accounts/signInSchemas';
import {fetchHasPhoneCodes, signInWithPasskey} from '@/entities/account/api/customTokenSignIn';
import {MethodButton, PasskeyButton, ProviderButton} from '@/entities/account/ui/SignInButtons';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {Icon} from '@/shared/ui/Icon';
import {Section} from '@/shared/ui/Section';
import {signInWithOAuth} from '../../api/signInRequests';
import type {SignInController} from '../../model/useSignIn';
import {ErrorBanner} from '@/entities/account/ui/ErrorBanner';

interface OtherMethodsProps {
  signIn: SignInController;
  onChooseCode: (channel: CodeChannel) => void;
}

export function OtherMethods({signIn, onChooseCode}: OtherMethodsProps): ReactElement {
  const container = useAppContainer();
  const {oauth, passkeys} = container.services;
  const {data: hasPhoneCodes} = useQuery({
    queryKey: ['hasPhoneCodes'],
    queryFn: () => fetchHasPhoneCodes(container),
  });

  return (
    <Section title="Or without a password">
      <ErrorBanner message={signIn.failedMethod === 'password' ? null : signIn.errorMessage} />
      {oauth.providerIds.map(providerId => (
        <ProviderButton
          key={providerId}
          providerId={providerId}
          isBusy={signIn.busyMethod === providerId}
          onPress={() => signIn.attempt(providerId, () => signInWithOAuth(container, providerId))}
        />
      ))}
      {passkeys.isSupported && (
        <PasskeyButton
          isBusy={signIn.busyMethod === 'passkey'}
          onPress={() => signIn.attempt('passkey', () => signInWithPasskey(container))}
        />
      )}
      <MethodButton
        label="Get a code by e-mail"
        leading={<Icon as={Mail} color="primaryAction" />}
        onPress={() => onChooseCode('email')}
      />
      {hasPhoneCodes && (
        <MethodButton
          label="Get a code by text"
          leading={<Icon as={MessageSquareText} color="primaryAction" />}
          onPress={() => onChooseCode('phone')}
        />
      )}
    </Section>
  );
}
