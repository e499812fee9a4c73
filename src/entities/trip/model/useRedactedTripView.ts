import {skipToken, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {redactTripInSteps, type TripContents} from '@/domain/sharing/redactTrip';
import type {Trip} from '@/domain/trips/trip';
import type {TripView} from '@/domain/trips/tripView';
import {usePhotoUris} from '@/entities/moment/model/usePhotoUris';
import type {AppContainer} from '@/shared/container/appContainer';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {runStepsAsync} from '@/shared/lib/runStepsAsync';
import {useRecords} from '@/shared/storage/useRecords';
import {getTrackStore} from './trackStore';
import {useTrip} from './useTrips';
import type {TripViewState} from './useTripView';

async function loadRedactedView(
  container: AppContainer,
  partTrips: Trip[],
  contents: Omit<TripContents, 'parts'>,
  signal: AbortSignal,
): Promise<TripView> {
  const parts = await Promise.all(
    partTrips.map(async trip => ({
      trip,
      track: await getTrackStore(container).loadTrack(trip, {signal}),
    })),
  );
  const steps = redactTripInSteps({...contents, parts}, () => null);
  return runStepsAsync(container, steps, {signal});
}

/** Returns the user's own trip as others see it. It follows the trip's `hideEnds`. */
export function useRedactedTripView(tripId: string): TripViewState {
  const container = useAppContainer();
  const {trip, parts} = useTrip(tripId);
  const allMoments = useRecords(container.repositories.moments);
  const isOfTrip = (record: {tripId: string}): boolean =>
    parts.some(({id}) => id === record.tripId);
  const chargeStops = useRecords(container.repositories.chargeStops).filter(isOfTrip);
  const moments = useMemo(
    () => allMoments.filter(moment => parts.some(({id}) => id === moment.tripId)),
    [allMoments, parts],
  );
  const photoUris = usePhotoUris(moments);

  const {data, isError, refetch} = useQuery({
    // Redaction reads the whole track, so the key omits the fields that do not affect its result.
    queryKey: [
      'redacted-trip',
      [trip?.id, trip?.title, trip?.notes, trip?.hideEnds],
      parts.map(part => [part.id, part.summary.trackRevision, part.activity]),
      moments.map(({mediaUrl, ...fields}) => fields),
      chargeStops,
    ],
    queryFn: trip
      ? ({signal}) => loadRedactedView(container, parts, {trip, moments, chargeStops}, signal)
      : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });

  const view = useMemo(() => {
    const momentViews = data?.moments.map(moment => ({
      ...moment,
      imageUri: photoUris.get(moment.id) ?? null,
    }));
    return data && momentViews ? {...data, moments: momentViews} : null;
  }, [data, photoUris]);

  const loadError = isError ? "We couldn't load this route. Go online and try again." : null;
  const error = trip ? loadError : 'This trip is no longer in your journal.';
  return {view, error, isLoading: view === null && error === null, retry: () => void refetch()};
}
