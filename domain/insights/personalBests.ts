import {sortByStartTime} from '../journeys/journey';
import type {Trip} from '../trips/trip';

const BEST_KINDS = ['distance', 'movingTime', 'ascent', 'averageSpeed'] as const;
export type BestKind = (typeof BEST_KINDS)[number];

export interface PersonalBest {
  kind: BestKind;
  /** In metres, seconds, or metres per second. */
  value: number;
  trip: Trip;
}

const MIN_SPEED_DISTANCE_M = 1_000;

function getSpeedScore({activity, summary}: Trip): number {
  const isEligible =
    activity !== 'driving' && summary.distanceM >= MIN_SPEED_DISTANCE_M && summary.movingTimeS > 0;
  return isEligible ? summary.distanceM / summary.movingTimeS : 0;
}

const SCORE_GETTERS: Record<BestKind, (trip: Trip) => number> = {
  distance: trip => trip.summary.distanceM,
  movingTime: trip => trip.summary.movingTimeS,
  ascent: trip => trip.summary.ascentM,
  averageSpeed: getSpeedScore,
};

/** Returns each record above zero among `trips` of one activity. The earlier trip keeps a tie. */
export function findPersonalBests(trips: readonly Trip[]): PersonalBest[] {
  return BEST_KINDS.flatMap(kind => {
    const getScore = SCORE_GETTERS[kind];
    const value = trips.reduce((max, trip) => Math.max(max, getScore(trip)), 0);
    const [trip] = sortByStartTime(trips.filter(other => getScore(other) === value));
    return value > 0 ? [{kind, value, trip}] : [];
  });
}
