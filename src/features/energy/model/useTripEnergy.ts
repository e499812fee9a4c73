import {useMemo} from 'react';
import type {ChargeStop} from '@/domain/energy/chargeStop';
import {isDrive} from '@/domain/energy/isDrive';
import type {Route} from '@/domain/track/track';
import type {Trip} from '@/domain/trips/trip';
import {useTripRoutes} from '@/entities/trip/model/useTripRoutes';
import {useTrip} from '@/entities/trip/model/useTrips';
import {useRepositories} from '@/shared/container/useAppContainer';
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
  const {parts} = useTrip(tripId);
  const allChargeStops = useRecords(useRepositories().chargeStops);
  const drives = useMemo(() => parts.filter(isDrive), [parts]);
  const chargeStops = useMemo(
    () => allChargeStops.filter(chargeStop => drives.some(({id}) => id === chargeStop.tripId)),
    [allChargeStops, drives],
  );
  const {data, isError, refetch} = useTripRoutes(drives);
  return {
    drives,
    isJourney: drives.some(({id}) => id !== tripId),
    chargeStops,
    routes: data,
    hasRouteError: isError,
    retryRoutes: () => void refetch(),
  };
}
