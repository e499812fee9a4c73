import {
  isSameArea,
  planTiles,
  selectNearbyTiles,
  selectViewportTiles,
  sortTiles,
  type TileDemand,
} from '@/domain/stations/planTiles';
import {MAX_TILES_PER_STATUS_REQUEST, type TileSummary} from '@/domain/stations/tile';
import {TILES_PER_TASK, type StationCacheState} from '@/entities/station/model/stationCache';

export type SyncStep =
  | {kind: 'remove'; tileIds: string[]}
  | {kind: 'download'; tiles: TileSummary[]; replacedIds: string[]}
  | {kind: 'status'; tiles: TileSummary[]};

export interface SyncInput extends Pick<StationCacheState, 'tiles' | 'storedTiles'> {
  manifestTiles: TileSummary[];
  demand: TileDemand;
  /** Distant tiles get their status only while the charging screen is shown. */
  isScreenFocused: boolean;
  /** Whether a download of `tile` was already tried in this run. */
  wasRequested(tile: TileSummary): boolean;
  getStatusAgeMs(tileId: string): number;
}

/** Just under two refresh ticks. */
const NEARBY_STATUS_MAX_AGE_MS = 55_000;
const DISTANT_STATUS_MAX_AGE_MS = 5 * 60_000;
const TILES_PER_STATUS_STEP = 16;

/** The parts of a split tile come in one step, so that the area is never half cached. */
function buildDownloadStep(missingTiles: TileSummary[], obsoleteIds: string[]): SyncStep {
  const firstTiles = missingTiles.slice(0, TILES_PER_TASK);
  const replacedIds = obsoleteIds.filter(id => firstTiles.some(tile => isSameArea(id, tile.id)));
  const siblings = missingTiles.filter(tile => replacedIds.some(id => isSameArea(id, tile.id)));
  const tiles = [...new Set([...firstTiles, ...siblings])].slice(0, MAX_TILES_PER_STATUS_REQUEST);
  return {kind: 'download', tiles, replacedIds};
}

/** Returns the most urgent work: the viewport's tiles, their status, other tiles, other status. */
export function findSyncStep(input: SyncInput): SyncStep | null {
  const {manifestTiles, demand, getStatusAgeMs} = input;
  const cachedTiles = new Map<string, TileSummary>([...input.storedTiles, ...input.tiles]);
  const plannedTiles = planTiles(manifestTiles, new Set(cachedTiles.keys()), demand);
  const plannedIds = new Set(plannedTiles.map(tile => tile.id));
  const obsoleteIds = [...cachedTiles.keys()].filter(id => !plannedIds.has(id));
  const unusedIds = obsoleteIds.filter(id => !plannedTiles.some(tile => isSameArea(id, tile.id)));
  if (unusedIds.length > 0) {
    return {kind: 'remove', tileIds: unusedIds};
  }

  const missingTiles = plannedTiles.filter(
    tile => cachedTiles.get(tile.id)?.version !== tile.version && !input.wasRequested(tile),
  );
  if (
    selectViewportTiles(manifestTiles, demand.viewport, demand.isFiltered).includes(missingTiles[0])
  ) {
    return buildDownloadStep(missingTiles, obsoleteIds);
  }

  const loadedTiles = [...input.tiles.values()];
  const findStatusStep = (tiles: TileSummary[], maxAgeMs: number): SyncStep | null => {
    const dueTiles = tiles.filter(tile => getStatusAgeMs(tile.id) >= maxAgeMs);
    return dueTiles.length
      ? {kind: 'status', tiles: dueTiles.slice(0, TILES_PER_STATUS_STEP)}
      : null;
  };
  const nearbyTiles = selectNearbyTiles(loadedTiles, demand.viewport);
  return (
    findStatusStep(nearbyTiles.slice(0, MAX_TILES_PER_STATUS_REQUEST), NEARBY_STATUS_MAX_AGE_MS) ??
    (missingTiles.length > 0 ? buildDownloadStep(missingTiles, obsoleteIds) : null) ??
    (input.isScreenFocused
      ? findStatusStep(sortTiles(loadedTiles, demand.viewport.center), DISTANT_STATUS_MAX_AGE_MS)
      : null)
  );
}
