import type {LatLon} from '../geo/coordinates';
import {computeCircleBounds, type AreaCircle} from './areaSubscription';

/** Returns the id of the 1° by 1° cell that contains the position. */
export function getCellId({lat, lon}: LatLon): string {
  return `${Math.floor(lat)}:${(Math.floor(lon) + 360) % 360}`;
}

export function listCellIds(circle: AreaCircle): string[] {
  const {south, west, north, east} = computeCircleBounds(circle);
  const cellIds = new Set<string>();
  for (let lat = Math.floor(south); lat <= north; lat++) {
    for (let lon = Math.floor(west); lon <= east; lon++) {
      cellIds.add(getCellId({lat, lon}));
    }
  }
  return [...cellIds];
}
