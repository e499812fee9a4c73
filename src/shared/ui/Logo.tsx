import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {lightPalette} from '@/shared/theme/palettes';
import {Text} from './Text';

export function Logo(): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <Svg width={40} height={40} viewBox="0 0 40 40">
        <Rect width={40} height={40} rx={12} fill={lightPalette.accent} />
        <Path
          d="M22.5 9.5 12.5 22H19L17.5 30.5 27.5 18H21Z"
          fill={lightPalette.headerBackground}
          stroke={lightPalette.headerBackground}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="title">Wayvolt</Text>
    </View>
  );
}
