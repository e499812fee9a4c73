import {useMemo} from 'react';
import {getCompatibleConnectorTypes} from '@/domain/energy/vehicle';
import {listFilterLabels, type StationFilter} from '@/domain/stations/stationFilter';
import {useChargingVehicle} from '@/entities/station/model/useChargingVehicle';
import {useChargingPreference, useSaveChargingPreferences} from './useChargingPreferences';

export interface StationFilterControls {
  /** The saved filter, with the connector types of the vehicle when "Fits my car" is on. */
  filter: StationFilter;
  labels: string[];
  updateFilter: (changes: StationFilter) => void;
  clearFilter: () => void;
}

export function useStationFilter(): StationFilterControls {
  const savedFilter = useChargingPreference('filter');
  const fitsVehicle = useChargingPreference('fitsVehicle');
  const inletType = useChargingVehicle()?.connectorType;
  const savePreferences = useSaveChargingPreferences();
  const filter = useMemo(
    () =>
      fitsVehicle && inletType
        ? {...savedFilter, vehicleConnectorTypes: getCompatibleConnectorTypes(inletType)}
        : savedFilter,
    [fitsVehicle, inletType, savedFilter],
  );
  return {
    filter,
    labels: listFilterLabels(filter),
    updateFilter: changes => savePreferences({filter: {...savedFilter, ...changes}}),
    clearFilter: () => savePreferences({filter: {}, fitsVehicle: false}),
  };
}

/** Returns `values` without `value` if it is there, else with it. */
export function toggleValue<T>(values: readonly T[] = [], value: T): T[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}
