import {computeDistanceM} from '../geo/coordinates';
import type {TrackPoint} from './track';

const MAX_INTERVAL_S = 30;
const SPEED_WINDOW_MS = 10_000;

/** A point with the interval that leads to it. The first of a segment has no duration. */
export interface Interval {
  point: TrackPoint;
  durationS: number;
  speedMps: number;
  isDeviceSpeed: boolean;
  isGap: boolean;
}

/** Returns a function that takes the points of one segment in order. */
export function createSpeedEstimator(): (point: TrackPoint) => Interval {
  let window: TrackPoint[] = [];

  function computeWindowSpeedMps(point: TrackPoint): number {
    const [origin] = window;
    return origin ? computeDistanceM(origin, point) / ((point.t - origin.t) / 1000) : 0;
  }

  return point => {
    const durationS = window.length > 0 ? (point.t - window[window.length - 1].t) / 1000 : 0;
    const isGap = durationS > MAX_INTERVAL_S;
    while (window.length > 1 && point.t - window[1].t >= SPEED_WINDOW_MS) {
      window.shift();
    }
    const deviceSpeedMps = isGap ? 0 : (point.speedMps ?? 0);
    const speedMps = deviceSpeedMps > 0 ? deviceSpeedMps : computeWindowSpeedMps(point);
    if (isGap) {
      window = [];
    }
    window.push(point);
    return {point, durationS, speedMps, isDeviceSpeed: deviceSpeedMps > 0, isGap};
  };
}

const MEDIAN_WINDOW_SIZE = 5;

/** Returns a function that gives the median of the last five speeds, or 0 before the fifth. */
export function createSpeedMedian(): (speedMps: number) => number {
  const speeds: number[] = [];
  return speedMps => {
    speeds.push(speedMps);
    if (speeds.length > MEDIAN_WINDOW_SIZE) {
      speeds.shift();
    }
    return speeds.length < MEDIAN_WINDOW_SIZE
      ? 0
      : [...speeds].sort((first, second) => first - second)[(MEDIAN_WINDOW_SIZE - 1) / 2];
  };
}
