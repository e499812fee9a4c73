import {
  measureDistance,
  measureDuration,
  measureElevation,
  measureSpeed,
  formatNumber,
  type Measurement,
  type Units,
} from '../format/measurements';
import type {TripStats} from '../trips/trip';

export interface ComparedValue {
  measurement: Measurement;
  /** The share of the greater of the two values, from 0 to 1. */
  fraction: number;
}

export interface ComparisonRow {
  label: string;
  first: ComparedValue;
  second: ComparedValue;
}

interface StatDefinition {
  label: string;
  getValue: (stats: TripStats) => number;
  measure: (value: number, units: Units) => Measurement;
}

const STAT_DEFINITIONS: StatDefinition[] = [
  {label: 'Distance', getValue: stats => stats.distanceM, measure: measureDistance},
  {label: 'Moving', getValue: stats => stats.movingTimeS, measure: measureDuration},
  {
    label: 'Avg speed',
    getValue: ({distanceM, movingTimeS}) => (movingTimeS > 0 ? distanceM / movingTimeS : 0),
    measure: measureSpeed,
  },
  {label: 'Top speed', getValue: stats => stats.maxSpeedMps, measure: measureSpeed},
  {label: 'Climb', getValue: stats => stats.ascentM, measure: measureElevation},
  {label: 'Descent', getValue: stats => stats.descentM, measure: measureElevation},
  {
    label: 'Stops',
    getValue: stats => stats.stopCount,
    measure: count => ({value: formatNumber(count), unit: ''}),
  },
];

export function compareStats(
  firstStats: TripStats,
  secondStats: TripStats,
  units: Units,
): ComparisonRow[] {
  return STAT_DEFINITIONS.map(({label, getValue, measure}) => {
    const values = [getValue(firstStats), getValue(secondStats)];
    const maxValue = Math.max(...values);
    const [first, second] = values.map(value => ({
      measurement: measure(value, units),
      fraction: maxValue > 0 ? value / maxValue : 0,
    }));
    return {label, first, second};
  });
}
