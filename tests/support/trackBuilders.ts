import type {TrackPoint} from '@/domain/track/track';
import {offsetPosition} from '../../dev/routes/generateTrack';
import {START_TIME} from './builders';

export const TRACK_ORIGIN = {lat: 47.3769, lon: 8.5417};

export interface PointOptions extends Partial<TrackPoint> {
  eastM?: number;
}

/** Returns a point `timeS` after `START_TIME` and `northM` north of `TRACK_ORIGIN`. */
export function buildPoint(
  timeS: number,
  northM: number,
  {eastM = 0, ...overrides}: PointOptions = {},
): TrackPoint {
  return {
    t: START_TIME + timeS * 1000,
    ...offsetPosition(TRACK_ORIGIN, northM, eastM),
    altM: null,
    speedMps: null,
    accuracyM: 5,
    ...overrides,
  };
}

export function buildPoints(count: number, build: (index: number) => TrackPoint): TrackPoint[] {
  return Array.from({length: count}, (_, index) => build(index));
}
