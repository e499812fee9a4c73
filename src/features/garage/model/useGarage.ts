import {useMemo} from 'react';
import type {Vehicle} from '@/domain/energy/vehicle';
import {computeVehicleUsage, type VehicleUsage} from '@/domain/energy/vehicleUsage';
import {useVehicles} from '@/entities/vehicle/model/useVehicles';
import {useRepositories} from '@/shared/container/useAppContainer';
import {useRecords} from '@/shared/storage/useRecords';

export interface GarageEntry {
  vehicle: Vehicle;
  usage: VehicleUsage;
}

export function useGarage(): GarageEntry[] {
  const repositories = useRepositories();
  const vehicles = useVehicles();
  const trips = useRecords(repositories.trips);
  const chargeStops = useRecords(repositories.chargeStops);
  return useMemo(
    () =>
      vehicles.map(vehicle => ({vehicle, usage: computeVehicleUsage(vehicle, trips, chargeStops)})),
    [vehicles, trips, chargeStops],
  );
}
