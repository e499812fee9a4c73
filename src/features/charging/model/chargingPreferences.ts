import {array, boolean, number, object, string} from 'yup';
import {latitudeSchema, longitudeSchema} from '@/domain/geo/coordinates';
import type {Camera} from '@/domain/geo/mercator';
import {stationFilterSchema, type StationFilter} from '@/domain/stations/stationFilter';
import {defineSingleton} from '@/shared/container/appContainer';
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
