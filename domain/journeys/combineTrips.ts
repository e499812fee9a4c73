import {createTrip, type Trip} from '../trips/trip';
import {
  findMainActivity,
  getTripParts,
  isJourney,
  sortByStartTime,
  summarizeJourney,
} from './journey';

export type CombinationPlan =
  | {kind: 'create'; parts: Trip[]}
  | {kind: 'extend'; journey: Trip; addedParts: Trip[]}
  | {kind: 'overlap'; first: Trip; second: Trip}
  | {kind: 'several-journeys'};

/** Trips that only touch in time do not overlap. */
function findOverlap(trips: readonly Trip[]): {first: Trip; second: Trip} | null {
  const ordered = sortByStartTime(trips);
  const index = ordered.findIndex(
    (trip, tripIndex) =>
      tripIndex > 0 && trip.summary.startAt < ordered[tripIndex - 1].summary.endAt,
  );
  return index === -1 ? null : {first: ordered[index - 1], second: ordered[index]};
}

/** Decides what combining `selectedTrips` does. A journey among them takes the others as parts. */
export function planCombination(
  selectedTrips: readonly Trip[],
  allTrips: readonly Trip[],
): CombinationPlan {
  const journeys = selectedTrips.filter(isJourney);
  if (journeys.length > 1) {
    return {kind: 'several-journeys'};
  }
  const overlap = findOverlap(selectedTrips.flatMap(trip => getTripParts(trip, allTrips)));
  if (overlap) {
    return {kind: 'overlap', ...overlap};
  }
  const plainTrips = sortByStartTime(selectedTrips.filter(trip => !isJourney(trip)));
  return journeys.length === 1
    ? {kind: 'extend', journey: journeys[0], addedParts: plainTrips}
    : {kind: 'create', parts: plainTrips};
}

/** Returns a private journey. `parts` are in time order, and still need their `parentJourneyId`. */
export function createJourney(
  fields: Pick<Trip, 'id' | 'title'> & Partial<Pick<Trip, 'notes'>>,
  parts: readonly Trip[],
): Trip {
  const {utcOffsetChanges, ...storedSummary} = summarizeJourney(parts);
  return createTrip({
    ...fields,
    source: 'combined',
    activity: findMainActivity(parts),
    summary: storedSummary,
  });
}
