import {computeDistanceM, type LatLon} from '@/domain/geo/coordinates';
import type {Station} from '@/domain/stations/station';
import type {TileSummary} from '@/domain/stations/tile';
import {computeBoundsDistanceM} from '@/domain/stations/tileGeometry';
import type {AppContainer} from '@/shared/container/appContainer';
import {getStationCache} from './stationCache';

/** Returns the cached stations within `radiusM` of `position`, nearest first. It needs no network. */
export async function findStationsNear(
  container: AppContainer,
  position: LatLon,
  radiusM: number,
): Promise<Station[]> {
  const cache = getStationCache(container);
  const isInRange = (tile: TileSummary): boolean =>
    computeBoundsDistanceM(tile.bounds, position) <= radiusM;
  await cache.restoreTiles(storedTiles => storedTiles.filter(isInRange));
  return [...cache.store.getState().tiles.values()]
    .filter(isInRange)
    .flatMap(tile => tile.stations)
    .map(station => ({station, distanceM: computeDistanceM(position, station)}))
    .filter(({distanceM}) => distanceM <= radiusM)
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({station}) => station);
}
