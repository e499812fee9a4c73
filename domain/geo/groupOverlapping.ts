import type {LatLon} from './coordinates';
import {projectMercator, WORLD_SIZE_AT_ZOOM_ZERO, type MercatorPoint} from './mercator';

/**
 * Groups the `items` that would overlap as square markers of `sizePt` on a map at `zoom`. Each
 * group starts with its earliest item, and those first items do not overlap each other.
 */
export function groupOverlapping<Item extends LatLon>(
  items: readonly Item[],
  zoom: number,
  sizePt: number,
): Item[][] {
  const size = sizePt / (WORLD_SIZE_AT_ZOOM_ZERO * 2 ** zoom);
  const groups: (MercatorPoint & {members: Item[]})[] = [];
  for (const item of items) {
    const {x, y} = projectMercator(item);
    const group = groups.find(
      other => Math.abs(other.x - x) < size && Math.abs(other.y - y) < size,
    );
    if (group) {
      group.members.push(item);
    } else {
      groups.push({x, y, members: [item]});
    }
  }
  return groups.map(group => group.members);
}
