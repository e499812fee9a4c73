import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {CARD_CLASSES} from './Card';
import {Icon} from './Icon';
import {Text} from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Shown at the end of the row. It must not be interactive when the row has `onPress`. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

const ROW_CLASSES = clsx(CARD_CLASSES, 'min-h-14 flex-row items-center gap-3.5 px-4 py-2.5');

export function ListRow({
  title,
  subtitle,
  icon,
  accessory,
  isDestructive,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon as={icon} size={22} color={isDestructive ? 'destructive' : 'primaryAction'} />}
      <View className="flex-1">
        <Text variant="control" color={isDestructive ? 'destructive' : 'foreground'}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {accessory}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(ROW_CLASSES, 'active:opacity-70')}>
      {content}
    </Pressable>
  ) : (
    <View className={ROW_CLASSES}>{content}</View>
  );
}
