import {findFirstIndex, getRouteEnds, interpolateLinearly} from '../route/locateOnRoute';
import type {Route} from '../track/track';

/** A point of the piecewise linear mapping between trip time and replay time at 1×. */
interface Knot {
  t: number;
  replayMs: number;
}

export interface ReplayTimeline {
  knots: Knot[];
  durationMs: number;
}

export const REPLAY_SPEEDS = [1, 2, 4, 8, 16, 'minute'] as const;
/** A multiple of real time, or the speed that fits the whole trip into a minute. */
export type ReplaySpeed = (typeof REPLAY_SPEEDS)[number];

const MINUTE_MS = 60_000;
/** The longest that one rest, and all rests together, last as a share of the time under way. */
const MAX_REST_SHARE = 0.03;
const MAX_TOTAL_REST_SHARE = 0.2;

interface Interval {
  startAt: number;
  endAt: number;
}

/** Returns the stops and the pauses between segments, in order and without overlaps. */
function listRests({segments, stops}: Route): Interval[] {
  const filled = segments.filter(segment => segment.length > 0);
  const pauses = filled.slice(1).map((segment, previousIndex) => ({
    startAt: filled[previousIndex].at(-1)!.t,
    endAt: segment[0].t,
  }));
  const rests: Interval[] = [];
  for (const {startAt, endAt} of [...pauses, ...stops].sort((a, b) => a.startAt - b.startAt)) {
    const previous = rests.at(-1);
    if (previous && startAt <= previous.endAt) {
      previous.endAt = Math.max(previous.endAt, endAt);
    } else {
      rests.push({startAt, endAt});
    }
  }
  return rests;
}

/**
 * Returns null when `route` spans no time. Long rests are shortened, so that a night in a hotel
 * does not take half of the replay.
 */
export function buildReplayTimeline(route: Route): ReplayTimeline | null {
  const ends = getRouteEnds(route);
  if (!ends || ends.last.t <= ends.first.t) {
    return null;
  }
  const rests = listRests(route).filter(
    ({startAt, endAt}) => startAt >= ends.first.t && endAt <= ends.last.t,
  );
  const restMs = rests.reduce((sumMs, {startAt, endAt}) => sumMs + endAt - startAt, 0);
  const activeMs = Math.max(MINUTE_MS, ends.last.t - ends.first.t - restMs);
  const maxRestMs = activeMs * Math.min(MAX_REST_SHARE, MAX_TOTAL_REST_SHARE / rests.length);

  const knots: Knot[] = [{t: ends.first.t, replayMs: 0}];
  function advanceTo(t: number, maxStepMs: number): void {
    const previous = knots[knots.length - 1];
    if (t > previous.t) {
      knots.push({t, replayMs: previous.replayMs + Math.min(t - previous.t, maxStepMs)});
    }
  }
  for (const {startAt, endAt} of rests) {
    advanceTo(startAt, Infinity);
    advanceTo(endAt, maxRestMs);
  }
  advanceTo(ends.last.t, Infinity);
  return {knots, durationMs: knots[knots.length - 1].replayMs};
}

function convertTime(knots: Knot[], from: keyof Knot, to: keyof Knot, value: number): number {
  const index = findFirstIndex(knots.length - 2, candidate => knots[candidate + 1][from] >= value);
  const start = knots[index];
  const end = knots[index + 1];
  const fraction = (value - start[from]) / (end[from] - start[from]);
  return interpolateLinearly(start[to], end[to], Math.max(0, Math.min(1, fraction)));
}

/** Returns the trip time at `fraction` of the replay, from 0 to 1. */
export function getTripTime({knots, durationMs}: ReplayTimeline, fraction: number): number {
  return convertTime(knots, 'replayMs', 't', fraction * durationMs);
}

/** Returns the fraction of the replay at which trip time `t` is shown. */
export function getReplayFraction({knots, durationMs}: ReplayTimeline, t: number): number {
  return convertTime(knots, 't', 'replayMs', t) / durationMs;
}

/** Returns how long the whole replay takes at `speed`. */
export function getPlaybackDurationMs({durationMs}: ReplayTimeline, speed: ReplaySpeed): number {
  return speed === 'minute' ? Math.min(MINUTE_MS, durationMs) : durationMs / speed;
}
