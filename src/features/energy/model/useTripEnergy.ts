import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {ChargeStop} from '@/domain/energy/chargeStop';
import type {Route} from '@/domain/track/track';
import type {Trip} from '@/domain/trips/trip';
import {getTrackStore} from '@/entities/trip/model/trackStore';
import {useTrip} from '@/entities/trip/model/useTrips';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useRecords} from '@/shared/storage/useRecords';

interface TripEnergy {
  /** The trip itself or a journey's parts, if they are drives, in time order. */
  drives: Trip[];
  isJourney: boolean;
  chargeStops: ChargeStop[];
  /** One per drive; undefined while they load or when a track is unavailable. */
  routes: Route[] | undefined;
  hasRouteError: boolean;
  retryRoutes: () => void;
}

export function useTripEnergy(tripId: string): TripEnergy {
  const container = useAppContainer();
  const {parts} = useTrip(tripId);
  const allChargeStops = useRecords(container.repositories.chargeStops);
  const drives = useMemo(() => parts.filter(({activity}) => activity === 'driving'), [parts]);
  const chargeStops = useMemo(
    () => allChargeStops.filter(chargeStop => drives.some(({id}) => id === chargeStop.tripId)),
    [allChargeStops, drives],
  );
  const {data, isError, refetch} = useQuery({
    queryKey: ['drive-routes', drives.map(({id, summary}) => [id, summary.trackRevision])],
    queryFn: () => Promise.all(drives.map(drive => getTrackStore(container).loadRoute(drive))),
    networkMode: 'always',
    retry: false,
    structuralSharing: false,
    gcTime: 0,
  });
  return {
    drives,
    isJourney: drives.some(({id}) => id !== tripId),
    chargeStops,
    routes: data,
    hasRouteError: isError,
    retryRoutes: () => void refetch(),
  };
}
