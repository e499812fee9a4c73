import type {Bounds, LatLon} from '../geo/coordinates';
import type {TileSummary} from './tile';
import {intersectsBounds, sortByBoundsDistance} from './tileGeometry';

export const MAX_CACHE_BYTE_COUNT = 24_000_000;
/** The rest of the cache is reserved for the viewport. */
export const MAX_SAVED_BYTE_COUNT = 20_000_000;

/** A wider unfiltered view is drawn from the manifest's counts instead of being downloaded. */
const MAX_DOWNLOADED_VIEW_STATION_COUNT = 12_000;
/** These tiles load even when out of view, so that the nearest station is always known. */
const NEAREST_TILE_COUNT = 4;
const MAX_BORDER_TILE_STATION_COUNT = 10;

export interface TileViewport {
  center: LatLon;
  bounds: Bounds;
}

export interface TileDemand {
  viewport: TileViewport;
  isFiltered: boolean;
  savedCountries: readonly string[];
  filterCountries: readonly string[];
}

export function sumTiles(
  tiles: readonly TileSummary[],
  field: 'stationCount' | 'byteCount',
): number {
  return tiles.reduce((sum, tile) => sum + tile[field], 0);
}

export function sortTiles<T extends TileSummary>(tiles: readonly T[], center: LatLon): T[] {
  return sortByBoundsDistance(tiles, center).map(({item}) => item);
}

/** Returns the tiles in view and the few nearest ones, nearest first. */
export function selectNearbyTiles<T extends TileSummary>(
  tiles: readonly T[],
  {center, bounds}: TileViewport,
): T[] {
  return sortTiles(tiles, center).filter(
    (tile, index) => index < NEAREST_TILE_COUNT || intersectsBounds(tile.bounds, bounds),
  );
}

/** Returns the nearby tiles that have to be downloaded to draw `viewport`. */
export function selectViewportTiles(
  tiles: readonly TileSummary[],
  viewport: TileViewport,
  isFiltered: boolean,
): TileSummary[] {
  const nearbyTiles = selectNearbyTiles(tiles, viewport);
  const isOverview =
    !isFiltered && sumTiles(nearbyTiles, 'stationCount') > MAX_DOWNLOADED_VIEW_STATION_COUNT;
  return isOverview ? nearbyTiles.slice(0, NEAREST_TILE_COUNT) : nearbyTiles;
}

/** Returns whether one tile is the other, or was split from it. */
export function isSameArea(tileId: string, otherTileId: string): boolean {
  return tileId.startsWith(otherTileId) || otherTileId.startsWith(tileId);
}

/** A national feed lists a handful of stations just across the border, which come with the country. */
function selectBorderTiles(tiles: TileSummary[], savedTiles: TileSummary[]): TileSummary[] {
  const getFeedId = (tile: TileSummary): string => tile.id.split('.')[0];
  const savedFeedIds = new Set(savedTiles.map(getFeedId));
  return tiles.filter(
    tile => tile.stationCount <= MAX_BORDER_TILE_STATION_COUNT && savedFeedIds.has(getFeedId(tile)),
  );
}

function takeWithinBudget(tiles: readonly TileSummary[], maxByteCount: number): TileSummary[] {
  let byteCount = 0;
  return tiles.filter(tile => (byteCount += tile.byteCount) <= maxByteCount);
}

/**
 * Returns the tiles that the cache should hold, in download order: the viewport, the saved
 * countries, the filter's countries, then the areas already cached, each nearest first.
 */
export function planTiles(
  manifestTiles: readonly TileSummary[],
  cachedTileIds: ReadonlySet<string>,
  {viewport, isFiltered, savedCountries, filterCountries}: TileDemand,
): TileSummary[] {
  const tiles = sortTiles(manifestTiles, viewport.center);
  const manifestIds = new Set(tiles.map(tile => tile.id));
  const replacedIds = [...cachedTileIds].filter(id => !manifestIds.has(id));
  const savedTiles = tiles.filter(tile => savedCountries.includes(tile.country));
  const savedByteCount = Math.min(MAX_SAVED_BYTE_COUNT, sumTiles(savedTiles, 'byteCount'));

  const orderedTiles = new Set([
    ...takeWithinBudget(
      selectViewportTiles(tiles, viewport, isFiltered),
      MAX_CACHE_BYTE_COUNT - savedByteCount,
    ),
    ...savedTiles,
    ...selectBorderTiles(tiles, savedTiles),
    ...tiles.filter(tile => filterCountries.includes(tile.country)),
    ...tiles.filter(
      ({id}) => cachedTileIds.has(id) || replacedIds.some(other => isSameArea(id, other)),
    ),
  ]);
  return takeWithinBudget([...orderedTiles], MAX_CACHE_BYTE_COUNT);
}
