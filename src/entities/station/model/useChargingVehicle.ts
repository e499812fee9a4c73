import {object, string} from 'yup';
import {useStore} from 'zustand';
import type {Vehicle} from '@/domain/energy/vehicle';
import {defineSingleton} from '@/shared/container/appContainer';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useRecords} from '@/shared/storage/useRecords';

export const getChargingVehicleStore = defineSingleton(({database}) =>
  database.createDeviceStore<{vehicleId: string | null}>(
    'chargingVehicle',
    object({vehicleId: string().nullable().default(null)}),
  ),
);

/** Returns the vehicle last chosen for "Fits my car", else the garage's first, else null. */
export function useChargingVehicle(): Vehicle | null {
  const container = useAppContainer();
  const vehicles = useRecords(container.repositories.vehicles);
  const vehicleId = useStore(getChargingVehicleStore(container), state => state.vehicleId);
  return vehicles.find(vehicle => vehicle.id === vehicleId) ?? vehicles.at(0) ?? null;
}
