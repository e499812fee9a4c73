import type {ReactElement} from 'react';
import {View} from 'react-native';
import {applyOpacity, type ColorToken} from '@/shared/theme/palettes';
import {usePalette} from '@/shared/theme/ThemeScope';
import {Text} from './Text';

export function Badge({
  label,
  color = 'primaryAction',
}: {
  label: string;
  color?: ColorToken;
}): ReactElement {
  const palette = usePalette();
  return (
    <View className="overflow-hidden rounded-full bg-card">
      <View className="px-2.5 py-1" style={{backgroundColor: applyOpacity(palette[color], 0.1)}}>
        <Text variant="captionBold" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}
