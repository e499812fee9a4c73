import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {
  joinMeasurement,
  measureDistance,
  measureElevation,
  type Units,
} from '@/domain/format/measurements';
import {getRouteEnds} from '@/domain/route/locateOnRoute';
import {sampleProfile} from '@/domain/route/sampleProfile';
import type {TripView} from '@/domain/trips/tripView';
import {AreaChart} from '@/shared/ui/AreaChart';
import {Card} from '@/shared/ui/Card';
import {Text} from '@/shared/ui/Text';
import {SIDES, type ViewPair} from '../model/sides';

const SAMPLE_COUNT = 100;
const CHART_HEIGHT = 96;
const MIN_ELEVATION_SPAN_M = 50;

function buildProfile({route}: TripView): {elevations: number[]; lengthM: number} {
  const ends = getRouteEnds(route);
  return {
    elevations: sampleProfile(route, 'altM', 'distanceM', SAMPLE_COUNT),
    lengthM: ends ? ends.last.distanceM - ends.first.distanceM : 0,
  };
}

/** Both elevation profiles on one distance and height scale. Nothing when either has none. */
export function ElevationComparison({
  views,
  units,
}: {
  views: ViewPair;
  units: Units;
}): ReactElement | null {
  const profiles = useMemo(() => views.map(buildProfile), [views]);
  if (profiles.some(({elevations, lengthM}) => elevations.length === 0 || lengthM === 0)) {
    return null;
  }
  const allElevations = profiles.flatMap(profile => profile.elevations);
  const minM = Math.min(...allElevations);
  const maxM = Math.max(...allElevations);
  const spanM = Math.max(MIN_ELEVATION_SPAN_M, maxM - minM);
  const maxLengthM = Math.max(...profiles.map(profile => profile.lengthM));
  const range = `${measureElevation(minM, units).value}–${joinMeasurement(measureElevation(maxM, units))}`;

  return (
    <Card className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="rowTitle" role="heading">
          Elevation
        </Text>
        <Text variant="caption">{range}</Text>
      </View>
      <View
        accessible
        role="img"
        aria-label="Elevation of both trips"
        style={{height: CHART_HEIGHT}}>
        {profiles.map(({elevations, lengthM}, index) => (
          <View
            key={SIDES[index].letter}
            className="absolute left-0"
            style={{width: `${(lengthM / maxLengthM) * 100}%`}}>
            <AreaChart
              values={elevations}
              min={minM - spanM / 10}
              max={minM + spanM}
              height={CHART_HEIGHT}
              color={SIDES[index].color}
            />
          </View>
        ))}
      </View>
      <View aria-hidden className="flex-row justify-between">
        {['0', joinMeasurement(measureDistance(maxLengthM, units))].map(tick => (
          <Text key={tick} variant="small" color="foregroundMuted">
            {tick}
          </Text>
        ))}
      </View>
    </Card>
  );
}
