import {number, object, type ObjectSchema} from 'yup';

export interface LatLon {
  lat: number;
  lon: number;
}

/** `east` exceeds 180 when the bounds cross the antimeridian, so `west <= east` always holds. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const latitudeSchema = number().min(-90).max(90);
export const longitudeSchema = number().min(-180).max(180);

export const boundsSchema: ObjectSchema<Bounds> = object({
  south: latitudeSchema.required(),
  west: longitudeSchema.required(),
  north: latitudeSchema.required(),
  east: number().min(-180).max(540).required(),
});

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the haversine distance between `from` and `to`. */
export function computeDistanceM(from: LatLon, to: LatLon): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns `lon` shifted by whole turns to within 180° of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}

/** Returns the bounds of `points`, taking the short way from each point to the next. */
export function computeBounds(points: readonly LatLon[]): Bounds | null {
  if (points.length === 0) {
    return null;
  }
  let lon = points[0].lon;
  const bounds = {south: points[0].lat, west: lon, north: points[0].lat, east: lon};
  for (const point of points) {
    lon = unwrapLongitude(point.lon, lon);
    bounds.south = Math.min(bounds.south, point.lat);
    bounds.north = Math.max(bounds.north, point.lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  const west = bounds.west < -180 ? unwrapLongitude(bounds.west, 0) : bounds.west;
  const east = west === bounds.west ? bounds.east : west + bounds.east - bounds.west;
  return {...bounds, west, east: Math.min(east, west + 360)};
}
