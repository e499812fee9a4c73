import {useMemo} from 'react';
import {useStore} from 'zustand';
import {getTripParts} from '@/domain/journeys/journey';
import {listFinishedTrips} from '@/domain/trips/listFinishedTrips';
import type {Trip} from '@/domain/trips/trip';
import {useRepositories} from '@/shared/container/useAppContainer';
import type {RepositoryState} from '@/shared/storage/repository';

// Several mounted screens ask after every write, so each state of the repository is sorted once.
const finishedTripsByState = new WeakMap<RepositoryState<Trip>, Trip[]>();

function selectFinishedTrips(state: RepositoryState<Trip>): Trip[] {
  const trips = finishedTripsByState.get(state) ?? listFinishedTrips([...state.records.values()]);
  finishedTripsByState.set(state, trips);
  return trips;
}

/** Returns the finished trips, journeys and journey parts, newest first. It reads no track. */
export function useTrips(): readonly Trip[] {
  return useStore(useRepositories().trips.store, selectFinishedTrips);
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
