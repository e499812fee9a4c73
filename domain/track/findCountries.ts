import {iso1A2Code} from '@rapideditor/country-coder';
import {computeDistanceM, type LatLon} from '../geo/coordinates';

const LOOKUP_SPACING_M = 200;

/** Returns the ISO 3166-1 alpha-2 codes along `points`, in order of first visit. */
export function findCountries(points: readonly LatLon[]): string[] {
  const countries = new Set<string>();
  let previous: LatLon | null = null;
  for (const point of points) {
    const isLast = point === points[points.length - 1];
    if (!previous || isLast || computeDistanceM(previous, point) >= LOOKUP_SPACING_M) {
      previous = point;
      const country = iso1A2Code([point.lon, point.lat]);
      if (country) {
        countries.add(country);
      }
    }
  }
  return [...countries];
}
