import {groupBy} from '../collections/groupBy';
import {isJourney, resolveJourney} from '../journeys/journey';
import type {Trip} from './trip';

/**
 * Returns the finished trips, journeys and journey parts among `records`, newest first.
 * Sync delivers records one by one, so a journey without parts is left out, and a part without
 * its journey is returned with a null `parentJourneyId`.
 */
export function listFinishedTrips(records: readonly Trip[]): Trip[] {
  const finishedTrips = records.filter(trip => trip.state === 'finished');
  const journeyIds = new Set(finishedTrips.filter(isJourney).map(journey => journey.id));
  const partsByJourneyId = groupBy(finishedTrips, trip => trip.parentJourneyId);
  return finishedTrips
    .flatMap(trip => {
      if (isJourney(trip)) {
        const parts = partsByJourneyId.get(trip.id);
        return parts ? resolveJourney(trip, parts) : [];
      }
      const isOrphan = trip.parentJourneyId !== null && !journeyIds.has(trip.parentJourneyId);
      return isOrphan ? {...trip, parentJourneyId: null} : trip;
    })
    .sort((a, b) => b.summary.startAt - a.summary.startAt);
}
