import {useQuery} from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';
import type {CodeChannel} from '@/domain/accounts/signInSchemas';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {usePalette} from '@/shared/theme/ThemeScope';
import {Icon} from '@/shared/ui/Icon';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';
import {fetchHasPhoneCodes, signInWithOAuth, signInWithPasskey} from '../../api/signInRequests';
import type {SignInController} from '../../model/useSignIn';
import {ErrorBanner} from '../ErrorBanner';
import {ProviderLogo} from './ProviderLogo';

const PROVIDER_LABELS = {'apple.com': 'Continue with Apple', 'google.com': 'Continue with Google'};

interface MethodButtonProps {
  label: string;
  leading: ReactNode;
  isBusy?: boolean;
  onPress: () => void;
}

function MethodButton({label, leading, isBusy, onPress}: MethodButtonProps): ReactElement {
  const {foreground} = usePalette();
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center justify-center gap-2.5 rounded-button border border-divider bg-card px-4 py-2 active:opacity-70">
      {isBusy ? <ActivityIndicator aria-hidden color={foreground} /> : leading}
      <Text variant="control" className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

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
        <MethodButton
          key={providerId}
          label={PROVIDER_LABELS[providerId]}
          leading={<ProviderLogo providerId={providerId} />}
          isBusy={signIn.busyMethod === providerId}
          onPress={() => signIn.attempt(providerId, () => signInWithOAuth(container, providerId))}
        />
      ))}
      {passkeys.isSupported && (
        <MethodButton
          label="Use a passkey"
          leading={<Icon as={KeyRound} color="primaryAction" />}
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
