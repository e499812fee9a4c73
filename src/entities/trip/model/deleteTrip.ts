import {getTripParts, isJourney} from '@/domain/journeys/journey';
import type {Trip} from '@/domain/trips/trip';
import {getTripDirectory} from '@/domain/trips/tripFiles';
import type {AppContainer} from '@/shared/container/appContainer';
import {getTrackStore} from './trackStore';

/** Deletes a trip with its moments, charge stops, track and files; a journey with its parts. */
export async function deleteTrip(container: AppContainer, trip: Trip): Promise<void> {
  const {trips, moments, chargeStops} = container.repositories;
  const parts = isJourney(trip) ? getTripParts(trip, trips.list()) : [];
  const tripIds = [trip, ...parts].map(({id}) => id);
  const siblings = trips.list().filter(other => other.parentJourneyId === trip.parentJourneyId);
  if (trip.parentJourneyId !== null && siblings.length === 1) {
    tripIds.push(trip.parentJourneyId);
  }

  for (const repository of [moments, chargeStops]) {
    const records = repository.list().filter(record => tripIds.includes(record.tripId));
    await repository.remove(...records.map(record => record.id));
  }
  await trips.remove(...tripIds);
  for (const tripId of tripIds) {
    await getTrackStore(container).removeTrack(tripId);
    await container.services.files.remove(getTripDirectory(tripId));
  }
}
