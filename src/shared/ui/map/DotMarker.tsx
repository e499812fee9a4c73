import type {ReactElement} from 'react';
import {View} from 'react-native';
import {applyOpacity, type ColorToken} from '@/shared/theme/palettes';
import {usePalette} from '@/shared/theme/ThemeScope';

/** Marker content for a route's ends and, with a halo, for a current position. */
export function DotMarker({color, hasHalo}: {color: ColorToken; hasHalo?: boolean}): ReactElement {
  const fill = usePalette()[color];
  return (
    <View
      className="rounded-full"
      style={hasHalo ? {padding: 12, backgroundColor: applyOpacity(fill, 0.22)} : undefined}>
      <View
        className="size-[18px] rounded-full border-[3px] border-white"
        style={{backgroundColor: fill}}
      />
    </View>
  );
}
