import {useMemo, type ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {ColorToken} from '@/shared/theme/palettes';
import {usePalette} from '@/shared/theme/ThemeScope';

interface AreaChartProps {
  /** Evenly spaced along the horizontal axis. */
  values: readonly number[];
  /** The values at the bottom and the top of the chart. */
  min: number;
  max: number;
  height: number;
  color: ColorToken;
}

const VIEW_WIDTH = 320;
const STROKE_WIDTH = 2;

/** A filled line that spans the width of its parent. */
export function AreaChart({values, min, max, height, color}: AreaChartProps): ReactElement {
  const stroke = usePalette()[color];
  const line = useMemo(() => {
    const xStep = VIEW_WIDTH / Math.max(1, values.length - 1);
    const yScale = (height - 2 * STROKE_WIDTH) / (max - min || 1);
    return values
      .map((value, index) => {
        const y = height - STROKE_WIDTH - (value - min) * yScale;
        return `${(index * xStep).toFixed(1)} ${y.toFixed(1)}`;
      })
      .join('L');
  }, [values, min, max, height]);

  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 0 ${VIEW_WIDTH} ${height}`}
      preserveAspectRatio="none">
      {values.length > 1 && (
        <>
          <Path d={`M${line}V${height}H0Z`} fill={stroke} fillOpacity={0.18} />
          <Path
            d={`M${line}`}
            fill="none"
            stroke={stroke}
            strokeWidth={STROKE_WIDTH}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        </>
      )}
    </Svg>
  );
}
