import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isSelected?: boolean;
  /** Defaults to `checkbox` when `isSelected` is given, else to `button`. */
  role?: 'button' | 'checkbox' | 'radio';
}

/** A 36-point pill inside a 44-point touch target. */
export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
}: ChipProps): ReactElement {
  const color = isSelected ? 'onPrimaryAction' : 'foreground';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="max-w-full py-1 active:opacity-70">
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3',
          isSelected ? 'border-primaryAction bg-primaryAction' : 'border-divider bg-card',
        )}>
        {icon && <Icon as={icon} size={16} color={color} />}
        <Text variant="captionMedium" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
