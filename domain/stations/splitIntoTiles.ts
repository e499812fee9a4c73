import {groupBy} from '../collections/groupBy';
import {projectMercator} from '../geo/mercator';
import type {Station} from './station';
import {MAX_TILE_STATION_COUNT} from './tile';

/** About 100 m. It ends the recursion when more than a tile's worth share one coordinate. */
const MAX_QUADKEY_LENGTH = 18;

function getQuadrant(station: Station, depth: number): number {
  const {x, y} = projectMercator(station);
  const cellCount = 2 ** (depth + 1);
  const getBit = (coordinate: number): number =>
    Math.min(cellCount - 1, Math.floor(coordinate * cellCount)) % 2;
  return getBit(x) + 2 * getBit(y);
}

function splitTile(tileId: string, stations: Station[], depth: number): [string, Station[]][] {
  if (stations.length <= MAX_TILE_STATION_COUNT || depth === MAX_QUADKEY_LENGTH) {
    return [[tileId, stations.sort((a, b) => (a.id < b.id ? -1 : 1))]];
  }
  return [...groupBy(stations, station => tileId + getQuadrant(station, depth))].flatMap(
    ([childId, childStations]) => splitTile(childId, childStations, depth + 1),
  );
}

/** Returns the stations by tile id. They are sorted by id, so that feed order changes no tile. */
export function splitIntoTiles(
  feedId: string,
  stations: readonly Station[],
): Map<string, Station[]> {
  return new Map(
    [...groupBy(stations, station => `${feedId}.${station.country}.`)].flatMap(
      ([rootId, countryStations]) => splitTile(rootId, countryStations, 0),
    ),
  );
}
