import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ColorToken} from '@/shared/theme/palettes';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  color?: ColorToken;
  action?: Action;
}

/** An inline notice, such as being offline or a failed save. */
export function Banner({
  icon,
  title,
  message,
  color = 'statusOccupied',
  action,
}: BannerProps): ReactElement {
  return (
    <View
      role="alert"
      className="min-h-11 flex-row items-center gap-3 rounded-button border border-divider bg-cardMuted px-3">
      <Icon as={icon} color={color} />
      <View className="flex-1 py-2">
        <Text variant="captionBold">{title}</Text>
        {message ? <Text variant="caption">{message}</Text> : null}
      </View>
      {action && <Button {...action} variant="plain" size="small" className="-mr-2" />}
    </View>
  );
}
