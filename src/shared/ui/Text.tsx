import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps, type TextStyle} from 'react-native';
import type {ColorToken} from '@/shared/theme/palettes';
import {usePalette} from '@/shared/theme/ThemeScope';

const VARIANT_CLASSES = {
  hero: 'text-hero font-black',
  display: 'text-display font-black',
  title: 'text-title font-black',
  figure: 'text-header font-black',
  header: 'text-header font-bold',
  subheader: 'text-subheader font-bold',
  rowTitle: 'text-row font-bold',
  control: 'text-row font-medium',
  body: 'text-body font-normal',
  caption: 'text-caption font-normal',
  captionMedium: 'text-caption font-medium',
  captionBold: 'text-caption font-bold',
  label: 'text-label font-bold uppercase tracking-wider',
  small: 'text-label font-medium',
  smallBold: 'text-label font-bold',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `foregroundMuted` for a caption or a label, else to `foreground`. */
  color?: ColorToken;
}

const tabularNumbers: TextStyle = {fontVariant: ['tabular-nums']};

export function Text({
  variant = 'body',
  color,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  const isMuted = variant === 'caption' || variant === 'label';
  const token = color ?? (isMuted ? 'foregroundMuted' : 'foreground');
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...props}
      className={clsx('font-sans', VARIANT_CLASSES[variant], className)}
      style={[tabularNumbers, {color: palette[token]}, style]}
    />
  );
}
