import {computeDistanceM, unwrapLongitude, type Bounds, type LatLon} from '../geo/coordinates';

export function getBoundsCenter({south, west, north, east}: Bounds): LatLon {
  return {lat: (south + north) / 2, lon: (west + east) / 2};
}

export function intersectsBounds(a: Bounds, b: Bounds): boolean {
  if (a.south > b.north || a.north < b.south) {
    return false;
  }
  const centerLonDelta = unwrapLongitude((a.west + a.east - b.west - b.east) / 2, 0);
  return Math.abs(centerLonDelta) <= (a.east - a.west + b.east - b.west) / 2;
}

export function containsPosition(bounds: Bounds, {lat, lon}: LatLon): boolean {
  return intersectsBounds(bounds, {south: lat, north: lat, west: lon, east: lon});
}

/** Returns the distance from `position` to the nearest point of `bounds`; 0 when inside. */
export function computeBoundsDistanceM(bounds: Bounds, position: LatLon): number {
  const lon = unwrapLongitude(position.lon, (bounds.west + bounds.east) / 2);
  return computeDistanceM(position, {
    lat: Math.max(bounds.south, Math.min(bounds.north, position.lat)),
    lon: Math.max(bounds.west, Math.min(bounds.east, lon)),
  });
}

/** Returns `items` with their distances from `position`, nearest first. */
export function sortByBoundsDistance<T extends {bounds: Bounds}>(
  items: readonly T[],
  position: LatLon,
): {item: T; distanceM: number}[] {
  return items
    .map(item => ({item, distanceM: computeBoundsDistanceM(item.bounds, position)}))
    .sort((a, b) => a.distanceM - b.distanceM);
}
