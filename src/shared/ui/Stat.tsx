import {useState, type ReactElement} from 'react';
import {View, type LayoutRectangle} from 'react-native';
import {joinMeasurement, type Measurement} from '@/domain/format/measurements';
import type {ColorToken} from '@/shared/theme/palettes';
import {Text} from './Text';

export interface StatProps {
  label: string;
  measurement: Measurement;
  size?: 'subheader' | 'figure' | 'display' | 'hero';
  color?: ColorToken;
}

/** An uppercase label above a number with a small muted unit. */
export function Stat({label, measurement, size = 'figure', color}: StatProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${joinMeasurement(measurement)}`}
      className="gap-0.5">
      <Text variant="label">{label}</Text>
      <Text variant={size} color={color} maxFontSizeMultiplier={1.3}>
        {measurement.value}
        {measurement.unit ? (
          <Text variant={size === 'hero' ? 'control' : 'caption'} color="foregroundMuted">
            {` ${measurement.unit}`}
          </Text>
        ) : null}
      </Text>
    </View>
  );
}

/** Drops a column when large text or a long value makes a row wrap early. */
export function StatGrid({
  stats,
  columnCount = 3,
}: {
  stats: StatProps[];
  columnCount?: number;
}): ReactElement {
  const [hasWrappedEarly, setHasWrappedEarly] = useState(false);
  const fittingColumnCount = hasWrappedEarly ? columnCount - 1 : columnCount;

  function detectEarlyWrap(index: number, {x, y}: LayoutRectangle): void {
    const isFirstInRow = x === 0 && y > 0;
    if (isFirstInRow && index % columnCount !== 0) {
      setHasWrappedEarly(true);
    }
  }

  return (
    <View className="flex-row flex-wrap gap-y-3">
      {stats.map((stat, index) => (
        <View
          key={stat.label}
          onLayout={({nativeEvent}) => detectEarlyWrap(index, nativeEvent.layout)}
          className="max-w-full justify-end pr-1.5"
          style={{minWidth: `${Math.floor(100 / fittingColumnCount)}%`}}>
          <Stat {...stat} />
        </View>
      ))}
    </View>
  );
}
