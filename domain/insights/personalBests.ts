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
    let best: PersonalBest | null = null;
    for (const trip of trips) {
      const value = SCORE_GETTERS[kind](trip);
      const isEarlierTie = value === best?.value && trip.summary.startAt < best.trip.summary.startAt;
      if (value > (best?.value ?? 0) || isEarlierTie) {
        best = {kind, value, trip};
      }
    }
    return best ? [best] : [];
  });
}
