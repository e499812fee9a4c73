import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';
import {usePalette} from '@/shared/theme/ThemeScope';
import {Icon} from './Icon';
import {Text} from './Text';

const VARIANTS = {
  primary: {surface: 'bg-primaryAction', color: 'onPrimaryAction'},
  secondary: {surface: 'bg-cardMuted', color: 'foreground'},
  accent: {surface: 'bg-accent', color: 'onAccent'},
  destructive: {surface: 'bg-cardMuted', color: 'destructive'},
  plain: {surface: 'bg-transparent', color: 'primaryAction'},
} as const;

const SIZE_CLASSES = {
  small: 'min-h-11 px-3',
  medium: 'min-h-[52px] px-4',
  large: 'min-h-[60px] px-4',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'medium',
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const {surface, color} = VARIANTS[variant];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-button py-2 active:opacity-70',
        surface,
        SIZE_CLASSES[size],
        isDisabled && 'opacity-40',
        className,
      )}>
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isBusy && <Icon as={icon} color={color} />}
      <Text
        variant={size === 'large' ? 'subheader' : 'rowTitle'}
        color={color}
        className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
