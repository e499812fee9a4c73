import {array, boolean, number, object, string} from 'yup';
import {useStore} from 'zustand';
import {latitudeSchema, longitudeSchema} from '@/domain/geo/coordinates';
import type {Camera} from '@/domain/geo/mercator';
import {stationFilterSchema, type StationFilter} from '@/domain/stations/stationFilter';
import {defineSingleton} from '@/shared/container/appContainer';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useSaveAction} from '@/shared/lib/useSaveAction';
import {MAP_STYLES, type MapStyle} from '@/shared/services/mapTypes';

export interface ChargingPreferences {
  filter: StationFilter;
  fitsVehicle: boolean;
  /** Null follows the theme. */
  mapStyle: MapStyle | null;
  savedCountries: string[];
  /** Each is saved once without being asked for, so that a removal lasts. */
  visitedCountries: string[];
}

const preferencesSchema = object({
  filter: stationFilterSchema.default({}),
  fitsVehicle: boolean().default(false),
  mapStyle: string().oneOf(MAP_STYLES).nullable().default(null),
  savedCountries: array(string().required()).default([]),
  visitedCountries: array(string().required()).default([]),
});

const cameraSchema = object({
  camera: object({
    center: object({lat: latitudeSchema.required(), lon: longitudeSchema.required()}),
    zoom: number().required(),
  })
    .nullable()
    .default(null),
});

export const getChargingPreferences = defineSingleton(({database}) =>
  database.createDeviceStore<ChargingPreferences>('charging', preferencesSchema),
);

export const getLastCameraStore = defineSingleton(({database}) =>
  database.createDeviceStore<{camera: Camera | null}>('chargingCamera', cameraSchema),
);

export function useChargingPreference<Name extends keyof ChargingPreferences>(
  name: Name,
): ChargingPreferences[Name] {
  return useStore(getChargingPreferences(useAppContainer()), preferences => preferences[name]);
}

export function useSaveChargingPreferences(): (changes: Partial<ChargingPreferences>) => void {
  const store = getChargingPreferences(useAppContainer());
  const runSave = useSaveAction();
  return changes => void runSave(store.save(changes));
}
