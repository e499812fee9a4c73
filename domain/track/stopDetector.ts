import {computeDistanceM} from '../geo/coordinates';
import type {Interval} from './speedEstimator';
import type {TrackPoint} from './track';

export const STOP_RADIUS_M = 15;
const MIN_STOP_DURATION_MS = 120_000;

export interface StopDetector {
  add(interval: Interval): void;
  /** Intervals that become part of a stop if the standstill lasts. */
  pending: readonly Interval[];
}

/** Returns a function that gives the time since which the position has stayed near one point. */
function createDwellTracker(): (point: TrackPoint) => number {
  const candidates: TrackPoint[] = [];
  let anchor: TrackPoint | null = null;

  function isNear(from: TrackPoint, to: TrackPoint): boolean {
    return computeDistanceM(from, to) <= STOP_RADIUS_M;
  }

  return point => {
    candidates.push(point);
    if (anchor && isNear(anchor, point)) {
      while (point.t - candidates[1].t >= MIN_STOP_DURATION_MS) {
        candidates.shift();
      }
      return anchor.t;
    }
    anchor = null;
    for (;;) {
      const [candidate] = candidates;
      if (isNear(candidate, point)) {
        if (point.t - candidate.t < MIN_STOP_DURATION_MS) {
          return candidate.t;
        }
        if (candidates.every(other => isNear(candidate, other))) {
          anchor = candidate;
          return anchor.t;
        }
      }
      candidates.shift();
    }
  };
}

/** Calls `onClassified` for the intervals of one segment in order, at most 120 s late. */
export function createStopDetector(
  movingThresholdMps: number,
  onClassified: (interval: Interval, isInStop: boolean) => void,
): StopDetector {
  const trackDwell = createDwellTracker();
  const pending: Interval[] = [];
  let slowSince: number | null = null;

  return {
    pending,
    add(interval) {
      const {t} = interval.point;
      if (slowSince === null || interval.speedMps > movingThresholdMps) {
        slowSince = t;
      }
      const stillSince = Math.min(slowSince, trackDwell(interval.point));
      const isStop = t - stillSince >= MIN_STOP_DURATION_MS;
      pending.push(interval);
      while (pending.length > 0 && (isStop || pending[0].point.t <= stillSince)) {
        onClassified(pending[0], pending[0].point.t > stillSince);
        pending.shift();
      }
    },
  };
}
