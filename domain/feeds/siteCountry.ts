import {aggregateFeature, feature, iso1A2Codes} from '@rapideditor/country-coder';
import {pointToPolygonDistance} from '@turf/point-to-polygon-distance';
import type {LatLon} from '../geo/coordinates';

export const MAX_BORDER_DISTANCE_KM = 50;

/** Returns the ISO 3166-1 alpha-2 code for an alpha-2 or alpha-3 `code`, or null if unassigned. */
export function findAlpha2Code(code: string): string | null {
  return feature(code)?.properties.iso1A2 ?? null;
}

export function isNearCountry({lat, lon}: LatLon, alpha2Code: string): boolean {
  if (iso1A2Codes([lon, lat]).includes(alpha2Code)) {
    return true;
  }
  const border = aggregateFeature(alpha2Code);
  return (
    border !== null &&
    pointToPolygonDistance([lon, lat], border.geometry, {units: 'kilometers'}) <=
      MAX_BORDER_DISTANCE_KM
  );
}
