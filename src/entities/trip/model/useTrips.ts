import {useMemo} from 'react';
import {getTripParts} from '@/domain/journeys/journey';
import {listFinishedTrips} from '@/domain/trips/listFinishedTrips';
import type {Trip} from '@/domain/trips/trip';
import {useRepositories} from '@/shared/container/useAppContainer';
import {useRecords} from '@/shared/storage/useRecords';

/** Returns the finished trips, journeys and journey parts, newest first. It reads no track. */
export function useTrips(): Trip[] {
  const records = useRecords(useRepositories().trips);
  return useMemo(() => listFinishedTrips(records), [records]);
}

interface TripWithParts {
  /** Undefined when the trip is unknown, deleted or still being recorded. */
  trip: Trip | undefined;
  parts: Trip[];
}

export function useTrip(tripId: string | null): TripWithParts {
  const trips = useTrips();
  return useMemo(() => {
    const trip = trips.find(({id}) => id === tripId);
    return {trip, parts: trip ? getTripParts(trip, trips) : []};
  }, [trips, tripId]);
}
