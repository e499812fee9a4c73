import {measurePace, measureSpeed, type Measurement, type Units} from '../format/measurements';
import type {Activity} from '../trips/trip';

/** Returns the pace on foot, and the speed on wheels. */
export function measureLiveSpeed(
  activity: Activity,
  speedMps: number,
  units: Units,
): {label: string; measurement: Measurement} {
  return activity === 'driving' || activity === 'cycling'
    ? {label: 'Speed', measurement: measureSpeed(speedMps, units)}
    : {label: 'Pace', measurement: measurePace(speedMps, units)};
}
