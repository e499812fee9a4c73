import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';
import type {OAuthProviderId} from '@/shared/services/accountServices';
import {usePalette} from '@/shared/theme/ThemeScope';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {ProviderLogo} from './ProviderLogo';

const PROVIDER_LABELS = {'apple.com': 'Continue with Apple', 'google.com': 'Continue with Google'};

interface ActionProps {
  isBusy?: boolean;
  onPress: () => void;
}

export function MethodButton({
  label,
  leading,
  isBusy,
  onPress,
}: ActionProps & {label: string; leading: ReactNode}): ReactElement {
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

export function ProviderButton({
  providerId,
  ...props
}: ActionProps & {providerId: OAuthProviderId}): ReactElement {
  const logo = <ProviderLogo providerId={providerId} />;
  return <MethodButton {...props} label={PROVIDER_LABELS[providerId]} leading={logo} />;
}

export function PasskeyButton(props: ActionProps): ReactElement {
  const icon = <Icon as={KeyRound} color="primaryAction" />;
  return <MethodButton {...props} label="Use a passkey" leading={icon} />;
}
