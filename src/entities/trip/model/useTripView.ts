import {skipToken, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {joinRoutes} from '@/domain/route/joinRoutes';
import {buildTripView} from '@/domain/trips/buildTripView';
import type {TripView} from '@/domain/trips/tripView';
import {usePhotoUris} from '@/entities/moment/model/usePhotoUris';
import {describeApiError} from '@/shared/api/apiClient';
import {useAppContainer, useIsOnline} from '@/shared/container/useAppContainer';
import type {TripSource} from '@/shared/navigation/tripSource';
import {useRecords} from '@/shared/storage/useRecords';
import {fetchSharedTrip, type SharedTripSource} from '../api/fetchSharedTrip';
import {useTripRoutes} from './useTripRoutes';
import {useTrip} from './useTrips';

export interface TripViewState {
  view: TripView | null;
  /** Why there is no view, in the user's words. */
  error: string | null;
  isLoading: boolean;
  retry: () => void;
}

function toState(view: TripView | null, error: string | null, retry: () => void): TripViewState {
  return {view, error, isLoading: view === null && error === null, retry};
}

function useOwnTripView(tripId: string | null): TripViewState {
  const container = useAppContainer();
  const isOnline = useIsOnline();
  const {trip, parts} = useTrip(tripId);
  const allMoments = useRecords(container.repositories.moments);
  const chargeStops = useRecords(container.repositories.chargeStops);
  const moments = useMemo(
    () => allMoments.filter(moment => parts.some(part => part.id === moment.tripId)),
    [allMoments, parts],
  );
  const photoUris = usePhotoUris(moments);
  const {data: routes, isError, refetch} = useTripRoutes(parts);
  // A new route would send every line to the native map again after each edit.
  const route = useMemo(() => routes && joinRoutes(routes), [routes]);

  const view = useMemo(() => {
    if (!trip || !routes) {
      return null;
    }
    const loadedParts = parts.map((part, index) => ({trip: part, route: routes[index]}));
    return buildTripView(
      trip,
      loadedParts,
      moments,
      chargeStops,
      ({id}) => photoUris.get(id) ?? null,
      route,
    );
  }, [trip, parts, routes, route, moments, chargeStops, photoUris]);

  if (!trip) {
    return toState(null, 'This trip is no longer in your journal.', () => {});
  }
  const loadError = isOnline
    ? "We couldn't load this route. Try again in a moment."
    : "This route isn't on this phone yet. Go online to download it.";
  return toState(view, isError ? loadError : null, () => void refetch());
}

function useSharedTripView(source: SharedTripSource | null): TripViewState {
  const container = useAppContainer();
  const {data, error, refetch} = useQuery({
    queryKey: ['shared-trip-view', source],
    queryFn: source ? async () => (await fetchSharedTrip(container, source)).view : skipToken,
    networkMode: 'always',
    gcTime: 0,
  });
  const retry = (): void => void refetch();
  return error
    ? toState(
        null,
        describeApiError(error, {'not-found': "This trip isn't shared any more."}),
        retry,
      )
    : toState(data ?? null, null, retry);
}

/** Loads the user's own trip from the phone, or another user's from the server. */
export function useTripView(source: TripSource): TripViewState {
  const own = useOwnTripView(source.kind === 'own' ? source.tripId : null);
  const shared = useSharedTripView(source.kind === 'own' ? null : source);
  return source.kind === 'own' ? own : shared;
}
