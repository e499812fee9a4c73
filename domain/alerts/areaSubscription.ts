import {number, object, string, type ObjectSchema} from 'yup';
import {
  computeDistanceM,
  EARTH_RADIUS_M,
  latitudeSchema,
  longitudeSchema,
  RADIANS_PER_DEGREE,
  type Bounds,
  type LatLon,
} from '../geo/coordinates';
import {MAX_TITLE_LENGTH} from '../limits';

export const AREA_COLLECTION = 'areaSubscriptions';
export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 50;

export interface AreaCircle {
  centerLat: number;
  centerLon: number;
  radiusKm: number;
}

export interface AreaFields extends AreaCircle {
  name: string;
}

/** The new stations of the latest poll that found any in an area. */
export interface AreaMatch {
  /** The one nearest to the centre. */
  stationId: string;
  stationName: string;
  stationCount: number;
  foundAt: number;
}

/** The document `users/{userId}/areaSubscriptions/{id}`. */
export interface AreaSubscription extends AreaFields {
  id: string;
  userId: string;
  createdAt: number;
  /** The grid cells that the circle touches, by which the poller finds it. */
  cellIds: string[];
  latestMatch: AreaMatch | null;
}

const MISSING_CENTER_MESSAGE = 'Tap the map to place the circle.';

export const areaFieldsSchema: ObjectSchema<AreaFields> = object({
  name: string()
    .trim()
    .required('Give this area a name.')
    .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`),
  centerLat: latitudeSchema.required(MISSING_CENTER_MESSAGE),
  centerLon: longitudeSchema.required(MISSING_CENTER_MESSAGE),
  radiusKm: number().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM).required(),
}).required();

export function getCenter({centerLat, centerLon}: AreaCircle): LatLon {
  return {lat: centerLat, lon: centerLon};
}

/** Returns the `positions` inside `circle` or on its edge, nearest to the centre first. */
export function findInsideCircle<T extends LatLon>(positions: T[], circle: AreaCircle): T[] {
  const center = getCenter(circle);
  return positions
    .filter(position => computeDistanceM(center, position) <= circle.radiusKm * 1000)
    .sort((a, b) => computeDistanceM(center, a) - computeDistanceM(center, b));
}

export function computeCircleBounds({centerLat, centerLon, radiusKm}: AreaCircle): Bounds {
  const angle = (radiusKm * 1000) / EARTH_RADIUS_M;
  const latSpan = angle / RADIANS_PER_DEGREE;
  const lonSine = Math.sin(angle) / Math.cos(centerLat * RADIANS_PER_DEGREE);
  // A circle around a pole covers every longitude.
  const lonSpan = lonSine >= 1 ? 180 : Math.asin(lonSine) / RADIANS_PER_DEGREE;
  const west = centerLon - lonSpan < -180 ? centerLon - lonSpan + 360 : centerLon - lonSpan;
  return {
    south: Math.max(-90, centerLat - latSpan),
    west,
    north: Math.min(90, centerLat + latSpan),
    east: west + 2 * lonSpan,
  };
}
