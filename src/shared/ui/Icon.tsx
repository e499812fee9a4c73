import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ColorToken} from '@/shared/theme/palettes';
import {usePalette} from '@/shared/theme/ThemeScope';

interface IconProps {
  as: LucideIcon;
  size?: number;
  color?: ColorToken;
  isFilled?: boolean;
}

export function Icon({
  as: Glyph,
  size = 20,
  color = 'foreground',
  isFilled,
}: IconProps): ReactElement {
  const stroke = usePalette()[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={stroke} fill={isFilled ? stroke : 'none'} />
    </View>
  );
}
