import {findFirstIndex, interpolateLinearly} from '../route/locateOnRoute';
import {clampToRange, easeBetween} from './easing';
import {FRAME_RATE, MAX_VIDEO_MOMENT_COUNT} from './videoFormat';

/** An interval in which the marker rests at `progress` while a moment is shown. */
export interface Hold {
  progress: number;
  startS: number;
  endS: number;
}

/** The opening runs until `travelStartS`, and the closing summary from `travelEndS`. */
export interface VideoTimeline {
  durationS: number;
  travelStartS: number;
  travelEndS: number;
  holds: Hold[];
}

const OPENING_S = 3;
const CLOSING_S = 4;
const MIN_TRAVEL_S = 8;
const MAX_TRAVEL_S = 14;
const PREFERRED_HOLD_S = 2.6;
const MAX_DURATION_S = 45;

/** Returns a timeline of 15 to 45 whole seconds. `holdProgresses` must be in ascending order. */
export function planTimeline(distanceM: number, holdProgresses: readonly number[]): VideoTimeline {
  const holdCount = holdProgresses.length;
  if (holdCount > MAX_VIDEO_MOMENT_COUNT) {
    throw new RangeError(
      `holdProgresses must have at most ${MAX_VIDEO_MOMENT_COUNT} items, received ${holdCount}`,
    );
  }
  // Two more seconds for each tenfold distance beyond a kilometre.
  const preferredTravelS = clampToRange(
    MIN_TRAVEL_S + 2 * Math.log10(distanceM / 1000),
    MIN_TRAVEL_S,
    MAX_TRAVEL_S,
  );
  const fixedS = OPENING_S + preferredTravelS + CLOSING_S;
  const holdS = Math.min(PREFERRED_HOLD_S, (MAX_DURATION_S - fixedS) / holdCount);
  const durationS = Math.round(fixedS + holdCount * holdS);
  const travelS = durationS - OPENING_S - CLOSING_S - holdCount * holdS;
  return {
    durationS,
    travelStartS: OPENING_S,
    travelEndS: durationS - CLOSING_S,
    holds: holdProgresses.map((progress, index) => {
      const startS = OPENING_S + progress * travelS + index * holdS;
      return {progress, startS, endS: startS + holdS};
    }),
  };
}

/** Returns the marker's progress at `timeS`. It slows into each hold and speeds up after it. */
export function getProgress(timeline: VideoTimeline, timeS: number): number {
  let from = {progress: 0, endS: timeline.travelStartS};
  for (const hold of timeline.holds) {
    if (timeS < hold.endS) {
      return interpolateLinearly(
        from.progress,
        hold.progress,
        easeBetween(timeS, from.endS, hold.startS),
      );
    }
    from = hold;
  }
  return interpolateLinearly(from.progress, 1, easeBetween(timeS, from.endS, timeline.travelEndS));
}

/** Returns the time at which the marker reaches `progress`, to the nearest frame. */
export function findArrivalTimeS(timeline: VideoTimeline, progress: number): number {
  const frameIndex = findFirstIndex(
    timeline.travelEndS * FRAME_RATE,
    index => getProgress(timeline, index / FRAME_RATE) >= progress,
  );
  return Math.max(timeline.travelStartS, frameIndex / FRAME_RATE);
}
