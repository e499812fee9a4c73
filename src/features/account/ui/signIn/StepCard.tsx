import type {LucideIcon} from 'lucide-react-native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useIsOnline} from '@/shared/container/useAppContainer';
import {Banner} from '@/shared/ui/Banner';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';

interface StepCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  children: ReactNode;
}

export function StepCard({icon, title, message, children}: StepCardProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3.5">
        <View className="size-14 items-center justify-center rounded-button bg-headerBackground">
          <Icon as={icon} size={26} color="accent" />
        </View>
        <View className="flex-1">
          <Text variant="subheader" role="heading">
            {title}
          </Text>
          <Text variant="caption">{message}</Text>
        </View>
      </View>
      {!isOnline && (
        <Banner icon={WifiOff} title="You're offline" message="Signing in needs a connection." />
      )}
      {children}
    </Card>
  );
}
