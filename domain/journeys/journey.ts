import type {LocalPeriod, UtcOffsetChange} from '../format/dates';
import {computeBounds} from '../geo/coordinates';
import type {Activity, Trip, TripStats, TripSummary} from '../trips/trip';

export function isJourney(trip: Pick<Trip, 'source'>): boolean {
  return trip.source === 'combined';
}

export function sortByStartTime(trips: readonly Trip[]): Trip[] {
  return [...trips].sort((a, b) => a.summary.startAt - b.summary.startAt);
}

/** Returns a journey's parts in time order. A plain trip is its own single part. */
export function getTripParts(trip: Trip, trips: readonly Trip[]): Trip[] {
  return isJourney(trip)
    ? sortByStartTime(trips.filter(other => other.parentJourneyId === trip.id))
    : [trip];
}

/** `partStarts` are in time order. */
export function listUtcOffsetChanges(
  partStarts: readonly Pick<LocalPeriod, 'startAt' | 'utcOffsetMinutes'>[],
): UtcOffsetChange[] {
  return partStarts
    .slice(1)
    .filter(
      (part, previousIndex) => part.utcOffsetMinutes !== partStarts[previousIndex].utcOffsetMinutes,
    )
    .map(({startAt, utcOffsetMinutes}) => ({at: startAt, utcOffsetMinutes}));
}

/** `parts` must be in time order and not empty. */
export function summarizeJourney(parts: readonly Trip[]): TripSummary {
  const summaries = parts.map(part => part.summary);
  const sumStat = (name: keyof TripStats): number =>
    summaries.reduce((sum, summary) => sum + summary[name], 0);
  const corners = summaries.flatMap(({bounds}) =>
    bounds
      ? [
          {lat: bounds.south, lon: bounds.west},
          {lat: bounds.north, lon: bounds.east},
        ]
      : [],
  );
  return {
    distanceM: sumStat('distanceM'),
    movingTimeS: sumStat('movingTimeS'),
    ascentM: sumStat('ascentM'),
    descentM: sumStat('descentM'),
    stopCount: sumStat('stopCount'),
    maxSpeedMps: Math.max(...summaries.map(summary => summary.maxSpeedMps)),
    startAt: summaries[0].startAt,
    endAt: Math.max(...summaries.map(summary => summary.endAt)),
    timeZone: summaries[0].timeZone,
    utcOffsetMinutes: summaries[0].utcOffsetMinutes,
    utcOffsetChanges: listUtcOffsetChanges(summaries),
    countries: [...new Set(summaries.flatMap(summary => summary.countries))],
    bounds: computeBounds(corners),
    previewRoute: summaries.flatMap(summary => summary.previewRoute),
    trackRevision: summaries.map(summary => summary.trackRevision).join('+'),
    chunkCount: 0,
    pointCount: 0,
  };
}

/** Returns the activity that covers the most distance in `parts`, which must not be empty. */
export function findMainActivity(parts: readonly Trip[]): Activity {
  const distancesM = new Map<Activity, number>();
  for (const {activity, summary} of parts) {
    distancesM.set(activity, (distancesM.get(activity) ?? 0) + summary.distanceM);
  }
  const [[mainActivity]] = [...distancesM].sort((a, b) => b[1] - a[1]);
  return mainActivity;
}

/**
 * Returns `journey` with the summary and activity of its current `parts`. The stored values go
 * stale when a part is trimmed, deleted or synced from another phone.
 */
export function resolveJourney(journey: Trip, parts: readonly Trip[]): Trip {
  const orderedParts = sortByStartTime(parts);
  return {
    ...journey,
    activity: findMainActivity(orderedParts),
    summary: summarizeJourney(orderedParts),
  };
}
