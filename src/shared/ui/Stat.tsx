import type {ReactElement} from 'react';
import {View} from 'react-native';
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

export function StatGrid({
  stats,
  columnCount = 3,
}: {
  stats: StatProps[];
  columnCount?: number;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {stats.map(stat => (
        <View
          key={stat.label}
          className="max-w-full justify-end pr-1.5"
          style={{minWidth: `${Math.floor(100 / columnCount)}%`}}>
          <Stat {...stat} />
        </View>
      ))}
    </View>
  );
}
