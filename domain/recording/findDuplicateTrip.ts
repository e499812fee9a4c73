import type {Activity, Trip} from '../trips/trip';

const START_TOLERANCE_MS = 60_000;

/**
 * Returns the trip of `activity` that starts with the given time span. Its start may be later,
 * because the first fix takes a while and because the trip may have been trimmed.
 */
export function findDuplicateTrip(
  trips: readonly Trip[],
  {activity, startAt, endAt}: {activity: Activity; startAt: number; endAt: number},
): Trip | undefined {
  return trips.find(
    trip =>
      trip.source !== 'combined' &&
      trip.activity === activity &&
      trip.summary.startAt >= startAt - START_TOLERANCE_MS &&
      trip.summary.startAt < endAt &&
      trip.summary.endAt > startAt,
  );
}
