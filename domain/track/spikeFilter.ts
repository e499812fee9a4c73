import {computeDistanceM} from '../geo/coordinates';
import type {PointSink, TrackPoint} from './track';

/** Defines a spike in one quantity. */
export interface SpikeRule {
  measureJump(from: TrackPoint, to: TrackPoint): number;
  /** Returns the largest out-and-back excursion that is plausible within `durationS`. */
  getLimit(durationS: number): number;
}

const MAX_SPIKE_POINT_COUNT = 3;
const MAX_EXCURSION_RATIO = 1.2;
const MIN_POSITION_SPIKE_M = 30;
const MAX_BRAKING_MPS2 = 6;
const MAX_TURNAROUND_SPEED_MPS = 50;
const MIN_ELEVATION_SPIKE_M = 25;
const MAX_VERTICAL_SPEED_MPS = 3;
const MIN_TIME_SPIKE_MS = 600_000;

export const POSITION_SPIKE_RULE: SpikeRule = {
  measureJump: computeDistanceM,
  getLimit: durationS =>
    Math.max(
      MIN_POSITION_SPIKE_M,
      Math.min((MAX_BRAKING_MPS2 * durationS ** 2) / 2, MAX_TURNAROUND_SPEED_MPS * durationS),
    ),
};

export const ELEVATION_SPIKE_RULE: SpikeRule = {
  measureJump: (from, to) =>
    from.altM === null || to.altM === null ? 0 : Math.abs(to.altM - from.altM),
  getLimit: durationS => Math.max(MIN_ELEVATION_SPIKE_M, MAX_VERTICAL_SPEED_MPS * durationS),
};

/** Without this, one timestamp in the future would invalidate every point after it. */
export const TIME_SPIKE_RULE: SpikeRule = {
  measureJump: (from, to) => Math.abs(to.t - from.t),
  getLimit: () => MIN_TIME_SPIKE_MS,
};

/** Holds the points after a jump until it is known whether they return, and drops those that do. */
export function createSpikeFilter(rule: SpikeRule, output: PointSink): PointSink {
  let accepted: TrackPoint | null = null;
  const held: TrackPoint[] = [];

  function getLimit(from: TrackPoint, to: TrackPoint): number {
    return rule.getLimit((to.t - from.t) / 1000);
  }

  /** Returns the index of the held point that is back near `origin`, or -1. */
  function findReturnIndex(origin: TrackPoint, jump: number): number {
    return held.findIndex((point, index) => {
      if (index === 0) {
        return false;
      }
      const previous = held[index - 1];
      const excursion =
        (jump + rule.measureJump(previous, point) - rule.measureJump(origin, point)) / 2;
      // A much larger excursion belongs to a later jump, which is examined in its turn.
      return excursion > getLimit(origin, held[0]) && excursion <= MAX_EXCURSION_RATIO * jump;
    });
  }

  function releaseHeld(isFinal: boolean): void {
    while (held.length > 0) {
      const jump = accepted ? rule.measureJump(accepted, held[0]) : 0;
      if (accepted && jump > getLimit(accepted, held[0])) {
        if (!isFinal && held.length <= MAX_SPIKE_POINT_COUNT) {
          return;
        }
        const returnIndex = findReturnIndex(accepted, jump);
        if (returnIndex > 0) {
          held.splice(0, returnIndex);
          continue;
        }
      }
      accepted = held[0];
      held.shift();
      output.addPoint(accepted);
    }
  }

  return {
    addPoint(point) {
      held.push(point);
      releaseHeld(false);
    },
    endSegment() {
      releaseHeld(true);
      accepted = null;
      output.endSegment();
    },
  };
}
