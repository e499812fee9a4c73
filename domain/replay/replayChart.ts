import {locateAtTime} from '../route/locateOnRoute';
import type {Route} from '../track/track';
import type {MomentView, TripView} from '../trips/tripView';
import {getReplayFraction, getTripTime, type ReplayTimeline} from './replayTimeline';

export interface TimedMoment {
  moment: MomentView;
  fraction: number;
}

/** What the scrubber draws. A fraction is a position in the replay, from 0 to 1. */
export interface ReplayChart {
  speedsMps: number[];
  stops: {startFraction: number; endFraction: number}[];
  moments: TimedMoment[];
  chargeFractions: number[];
}

const CHART_POINT_COUNT = 96;
/** Each point is a mean, because single samples of a long trip make a jagged graph. */
const SAMPLES_PER_POINT = 8;

function sampleSpeeds(route: Route, timeline: ReplayTimeline): number[] {
  return Array.from({length: CHART_POINT_COUNT}, (_, index) => {
    let sumMps = 0;
    for (let sample = 0; sample < SAMPLES_PER_POINT; sample += 1) {
      const fraction = (index - 0.5 + sample / SAMPLES_PER_POINT) / (CHART_POINT_COUNT - 1);
      sumMps += locateAtTime(route, getTripTime(timeline, fraction))?.speedMps ?? 0;
    }
    return sumMps / SAMPLES_PER_POINT;
  });
}

export function buildReplayChart(
  {route, moments, chargeStops}: TripView,
  timeline: ReplayTimeline,
): ReplayChart {
  return {
    speedsMps: sampleSpeeds(route, timeline),
    stops: route.stops.map(({startAt, endAt}) => ({
      startFraction: getReplayFraction(timeline, startAt),
      endFraction: getReplayFraction(timeline, endAt),
    })),
    moments: moments
      .flatMap(moment =>
        moment.location ? {moment, fraction: getReplayFraction(timeline, moment.location.t)} : [],
      )
      .sort((a, b) => a.fraction - b.fraction),
    chargeFractions: chargeStops.flatMap(({location}) =>
      location ? getReplayFraction(timeline, location.t) : [],
    ),
  };
}

/** Returns the last moment that the replay passed at most `windowFraction` before `fraction`. */
export function findCurrentMoment(
  moments: readonly TimedMoment[],
  fraction: number,
  windowFraction: number,
): MomentView | null {
  const passed = moments.filter(timed => timed.fraction <= fraction).at(-1);
  return passed && fraction - passed.fraction <= windowFraction ? passed.moment : null;
}

/** Drops each item closer than `minGap` to the previous kept one, so that icons do not overlap. */
export function removeOverlaps<T extends {fraction: number}>(
  items: readonly T[],
  minGap: number,
): T[] {
  const kept: T[] = [];
  for (const item of items) {
    if (kept.every(other => Math.abs(other.fraction - item.fraction) >= minGap)) {
      kept.push(item);
    }
  }
  return kept;
}
