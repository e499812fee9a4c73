import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import type {ConnectorType} from '@/domain/stations/station';
import {usePalette} from '@/shared/theme/ThemeScope';

type Pin = [x: number, y: number, radius: number];

/** A plug's face on a 48-point grid. */
interface PlugFace {
  outline: string;
  pins: Pin[];
  /** Sleeved contacts, drawn as rings. */
  sockets: Pin[];
}

// prettier-ignore
const PLUG_FACES: Record<ConnectorType, PlugFace> = {
  Type2: {
    outline: 'M14 10h20a17 17 0 1 1-20 0z',
    pins: [[19.5, 16.5, 1.6], [28.5, 16.5, 1.6], [14.5, 24, 2.5], [24, 24, 2.5], [33.5, 24, 2.5], [19, 32, 2.5], [29, 32, 2.5]],
    sockets: [],
  },
  CCS2: {
    outline: 'M15.5 3h17a14.5 14.5 0 1 1-17 0zM16.5 32h15a7 7 0 0 1 0 14h-15a7 7 0 0 1 0-14z',
    pins: [[20, 8.5, 1.3], [28, 8.5, 1.3], [16, 15, 2.1], [24, 15, 2.1], [32, 15, 2.1], [20, 22, 2.1], [28, 22, 2.1], [17.5, 39, 3.2], [30.5, 39, 3.2]],
    sockets: [],
  },
  CHAdeMO: {
    outline: 'M24 5a19 19 0 1 1 0 38 19 19 0 0 1 0-38z',
    pins: [[13.5, 24, 4], [34.5, 24, 4], [24, 14, 1.3], [24, 34, 1.3]],
    sockets: [[24, 14, 4.5], [24, 34, 4.5]],
  },
  'GB/T': {
    outline: 'M14 8h20a19 19 0 1 1-20 0z',
    pins: [[17, 15, 1.6], [24, 13.5, 1.6], [31, 15, 1.6], [24, 19, 1.3], [16.5, 34, 1.6], [31.5, 34, 1.6], [24, 36, 2.5]],
    sockets: [[15.5, 25, 3.8], [32.5, 25, 3.8]],
  },
  Tesla: {
    outline: 'M24 8c11 0 19 4 19 13 0 8-9 20-19 20S5 29 5 21c0-9 8-13 19-13z',
    pins: [[24, 34, 2.6], [17, 32, 1.4], [31, 32, 1.4]],
    sockets: [[16, 20.5, 5], [32, 20.5, 5]],
  },
};

export function PlugIcon({type, size = 44}: {type: ConnectorType; size?: number}): ReactElement {
  const color = usePalette().foreground;
  const {outline, pins, sockets} = PLUG_FACES[type];
  const lineProps = {fill: 'none', stroke: color, strokeWidth: 2};
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d={outline} strokeLinejoin="round" {...lineProps} />
        {pins.map(([x, y, radius]) => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={radius} fill={color} />
        ))}
        {sockets.map(([x, y, radius]) => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={radius} {...lineProps} />
        ))}
      </Svg>
    </View>
  );
}
