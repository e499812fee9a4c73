import Pause from 'lucide-react-native/icons/pause';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {
  formatNumber,
  joinMeasurement,
  measureDistance,
  measureDuration,
  measureElevation,
  measurePace,
  measureSpeed,
  type Units,
} from '@/domain/format/measurements';
import {locateAtTime} from '@/domain/route/locateOnRoute';
import {sampleProfile} from '@/domain/route/sampleProfile';
import type {RouteSample} from '@/domain/track/track';
import {sampleMeanSpeeds} from '@/domain/trips/sampleMeanSpeeds';
import type {TripView} from '@/domain/trips/tripView';
import {Card} from '@/shared/ui/Card';
import {StatGrid} from '@/shared/ui/Stat';
import {DetailList} from './DetailList';
import {formatTripTime} from './formatTripTime';
import {ProfileChart} from './ProfileChart';

interface TripStatsPanelProps {
  view: TripView;
  units: Units;
  /** Receives the sample under the user's finger, and null when the finger lifts. */
  onScrub?: (sample: RouteSample | null) => void;
}

const PROFILE_SAMPLE_COUNT = 120;
/** Keeps a flat route from filling the chart with sensor noise. */
const MIN_ELEVATION_SPAN_M = 50;

function ElevationChart({view, units, onScrub}: TripStatsPanelProps): ReactElement | null {
  const {route} = view;
  const profile = useMemo(() => {
    const elevations = route.segments.flat().flatMap(sample => sample.altM ?? []);
    return elevations.length < 2
      ? null
      : {
          values: sampleProfile(route, 'altM', 'distanceM', PROFILE_SAMPLE_COUNT),
          min: elevations.reduce((a, b) => Math.min(a, b)),
          max: elevations.reduce((a, b) => Math.max(a, b)),
        };
  }, [route]);
  if (!profile) {
    return null;
  }
  const formatElevation = (altM: number): string => joinMeasurement(measureElevation(altM, units));
  const spanM = Math.max(MIN_ELEVATION_SPAN_M, profile.max - profile.min);
  return (
    <ProfileChart
      title="Elevation"
      summary={`${measureElevation(profile.min, units).value}–${formatElevation(profile.max)}`}
      values={profile.values}
      min={profile.min - spanM / 10}
      max={profile.min + spanM}
      color="primaryAction"
      formatValue={formatElevation}
      {...{route, units, onScrub}}
    />
  );
}

function SpeedChart({view, units, onScrub}: TripStatsPanelProps): ReactElement | null {
  const {route, stats, activity} = view;
  const values = useMemo(
    () => sampleMeanSpeeds(route, stats.maxSpeedMps, PROFILE_SAMPLE_COUNT),
    [route, stats.maxSpeedMps],
  );
  if (values.length < 2) {
    return null;
  }
  const averageMps = stats.movingTimeS > 0 ? stats.distanceM / stats.movingTimeS : 0;
  const measureAverage = activity === 'running' ? measurePace : measureSpeed;
  return (
    <ProfileChart
      title="Speed"
      summary={`Average ${joinMeasurement(measureAverage(averageMps, units))}`}
      min={0}
      max={Math.max(...values)}
      color="routeLine"
      formatValue={speedMps => joinMeasurement(measureSpeed(speedMps, units))}
      {...{route, values, units, onScrub}}
    />
  );
}

/** A trip's totals, charts, climbs, descents and stops. The parent scrolls it. */
export function TripStatsPanel(props: TripStatsPanelProps): ReactElement {
  const {view, units} = props;
  const {stats, route} = view;
  const formatDistance = (distanceM: number): string =>
    joinMeasurement(measureDistance(distanceM, units));
  const slopeRows = route.slopes.map(slope => ({
    isClimb: slope.elevationChangeM > 0,
    icon: slope.elevationChangeM > 0 ? TrendingUp : TrendingDown,
    title: `${formatDistance(slope.lengthM)} at ${formatNumber(Math.abs(slope.gradientPct), 1)} %`,
    subtitle: `From ${formatDistance(slope.startDistanceM)}`,
    value: joinMeasurement(measureElevation(Math.abs(slope.elevationChangeM), units)),
  }));
  const stopRows = route.stops.map(({startAt, endAt}) => ({
    icon: Pause,
    title: formatTripTime(startAt, view),
    subtitle: `At ${formatDistance(locateAtTime(route, startAt)?.distanceM ?? 0)}`,
    value: joinMeasurement(measureDuration((endAt - startAt) / 1000)),
  }));

  return (
    <View className="gap-3">
      <Card>
        <StatGrid
          stats={[
            {label: 'Distance', measurement: measureDistance(stats.distanceM, units)},
            {label: 'Moving', measurement: measureDuration(stats.movingTimeS)},
            {label: 'Stops', measurement: {value: formatNumber(stats.stopCount), unit: ''}},
            {label: 'Climb', measurement: measureElevation(stats.ascentM, units)},
            {label: 'Descent', measurement: measureElevation(stats.descentM, units)},
            {label: 'Top speed', measurement: measureSpeed(stats.maxSpeedMps, units)},
          ]}
        />
      </Card>
      <ElevationChart {...props} />
      <SpeedChart {...props} />
      <DetailList title="Climbs" rows={slopeRows.filter(row => row.isClimb)} />
      <DetailList title="Descents" rows={slopeRows.filter(row => !row.isClimb)} />
      <DetailList title="Stops" rows={stopRows} />
    </View>
  );
}
