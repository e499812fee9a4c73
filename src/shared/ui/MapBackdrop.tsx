import type {ReactElement} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {usePalette} from '@/shared/theme/ThemeScope';

/** An invented town in a 360 × 360 square, for illustrations. Render it inside an `Svg`. */
export function MapBackdrop(): ReactElement {
  const palette = usePalette();
  return (
    <G>
      <Rect width={360} height={360} fill={palette.mapLand} />
      <Path
        fill={palette.mapPark}
        d="M0 0H150C170 50 120 70 135 120 145 170 70 190 40 165 15 145 0 160 0 160ZM215 0H360V95C320 120 290 80 255 90 215 100 195 45 215 0ZM130 300C135 255 185 235 215 262 245 290 235 360 235 360H120Z"
      />
      <Path
        stroke={palette.mapStreet}
        strokeWidth={1.5}
        d="M0 70 360-40M0 125 360 15M0 240 360 130M0 295 360 185M0 400 360 290M-40 0 70 360M20 0 130 360M140 0 250 360M195 0 305 360M310 0 420 360"
      />
      <Path
        stroke={palette.mapStreet}
        strokeWidth={4}
        d="M0 180 360 70M0 350 360 240M255 0 365 360M-95 0 15 360"
      />
      <Path
        stroke={palette.mapWater}
        strokeWidth={11}
        fill="none"
        d="M70-10C120 50 170 110 200 175S260 260 310 280"
      />
      <Path
        fill={palette.mapWater}
        d="M360 185C290 185 255 240 265 295 270 330 290 360 290 360H360Z"
      />
      <Path
        stroke={palette.mapHighway}
        strokeWidth={6}
        fill="none"
        d="M-10 255C90 235 150 190 220 155S320 120 370 118"
      />
    </G>
  );
}
