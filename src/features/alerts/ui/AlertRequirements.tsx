import type {LucideIcon} from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {usePushStatus} from '@/entities/push/model/pushRegistration';
import {usePermissionAction} from '@/entities/push/model/usePermissionAction';
import type {Action} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Icon} from '@/shared/ui/Icon';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {Text} from '@/shared/ui/Text';

interface PromptProps {
  isOpen: boolean;
  onClose: () => void;
}

interface RequirementSheetProps extends PromptProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action: Action;
}

function RequirementSheet({icon, message, action, ...sheet}: RequirementSheetProps): ReactElement {
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button {...action} />
          <Button label="Not now" variant="plain" onPress={sheet.onClose} />
        </>
      }>
      <View className="flex-row items-center gap-4">
        <View className="size-14 items-center justify-center rounded-full bg-headerBackground">
          <Icon as={icon} size={26} color="accent" />
        </View>
        <Text color="foregroundMuted" className="flex-1">
          {message}
        </Text>
      </View>
    </Sheet>
  );
}

export function SignInPrompt({
  onSignIn,
  ...prompt
}: PromptProps & {onSignIn: () => void}): ReactElement {
  return (
    <RequirementSheet
      {...prompt}
      icon={UserRound}
      title="Sign in to get alerts"
      message="We watch this station for you, even when Wayvolt is closed. That needs an account, so we know whose phone to tell."
      action={{label: 'Sign in', onPress: onSignIn}}
    />
  );
}

export function PermissionPrompt(prompt: PromptProps): ReactElement {
  const isBlocked = usePushStatus().permission === 'blocked';
  return (
    <RequirementSheet
      {...prompt}
      icon={BellRing}
      title={isBlocked ? 'Notifications are off' : 'Allow notifications'}
      message={
        isBlocked
          ? "We can't tell you that a connector is free without them. Turn them on for Wayvolt in Settings, then come back here."
          : 'An alert is one notification, sent as soon as a connector is free.'
      }
      action={usePermissionAction()}
    />
  );
}
