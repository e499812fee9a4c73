import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Route} from '@/domain/track/track';
import type {Trip} from '@/domain/trips/trip';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {getTrackStore} from './trackStore';

/** Loads the route of each of `trips`, in the same order. */
export function useTripRoutes(trips: readonly Trip[]): UseQueryResult<Route[]> {
  const trackStore = getTrackStore(useAppContainer());
  return useQuery({
    queryKey: [
      'trip-routes',
      trips.map(trip => [trip.id, trip.summary.trackRevision, trip.activity]),
    ],
    queryFn: () => Promise.all(trips.map(trip => trackStore.loadRoute(trip))),
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
}
