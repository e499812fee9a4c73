import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import type {ColorToken} from '@/shared/theme/palettes';
import {floatingShadow} from '@/shared/theme/shadows';
import {Icon} from './Icon';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Draws a raised disc, for use above a map or a photo. */
  isFloating?: boolean;
  isFilled?: boolean;
  isDisabled?: boolean;
  color?: ColorToken;
}

export function IconButton({
  icon,
  label,
  onPress,
  isFloating,
  isFilled,
  isDisabled,
  color,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={isFloating ? floatingShadow : undefined}
      className={clsx(
        'size-11 items-center justify-center rounded-full active:opacity-60',
        isFloating && 'border border-divider bg-card',
        isDisabled && 'opacity-40',
      )}>
      <Icon as={icon} size={22} color={color} isFilled={isFilled} />
    </Pressable>
  );
}
