import pLimit from 'p-limit';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {applyTileStatus, decodeTileData, type DecodedTile} from '@/domain/stations/decodeTile';
import type {Station} from '@/domain/stations/station';
import type {StationManifest, TileSummary} from '@/domain/stations/tile';
import {defineSingleton} from '@/shared/container/appContainer';
import {yieldToEventLoop} from '@/shared/lib/yieldToEventLoop';
import {
  createTileStorage,
  type StatusUpdate,
  type TileDownload,
  type TileStorage,
} from './tileStorage';

export interface StationCacheState {
  manifest: StationManifest | null;
  /** The tiles in memory. */
  tiles: ReadonlyMap<string, DecodedTile>;
  /** The tiles on disk. */
  storedTiles: ReadonlyMap<string, TileSummary>;
  /** Whether everything on disk has been read. */
  isRestored: boolean;
  /** Whether the latest write of tiles failed. They then last until the app closes. */
  hasWriteFailed: boolean;
}

/** No method rejects: whatever the disk cannot give or take is downloaded again. */
export interface StationCache {
  store: Pick<StoreApi<StationCacheState>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Reads the stored tiles that `select` returns into memory, in that order. */
  restoreTiles(select: (storedTiles: TileSummary[]) => TileSummary[]): Promise<void>;
  /** Reads the stored index and manifest. */
  restoreManifest(): Promise<void>;
  restoreAll(): Promise<void>;
  setManifest(manifest: StationManifest): Promise<void>;
  updateTiles(downloads: TileDownload[], removedIds: string[]): Promise<void>;
  updateStatuses(updates: StatusUpdate[]): Promise<void>;
}

/** Decoding this many full tiles stays within a few frames. */
export const TILES_PER_TASK = 4;

function updateMap<T extends TileSummary>(
  tiles: ReadonlyMap<string, T>,
  addedTiles: readonly T[],
  removedIds: readonly string[] = [],
): Map<string, T> {
  const updated = new Map(tiles);
  removedIds.forEach(id => updated.delete(id));
  addedTiles.forEach(tile => updated.set(tile.id, tile));
  return updated;
}

function runOnce(task: () => Promise<void>): () => Promise<void> {
  let result: Promise<void> | undefined;
  return () => (result ??= task());
}

export function createStationCache(disk: TileStorage): StationCache {
  const store = createStore<StationCacheState>(() => ({
    manifest: null,
    tiles: new Map(),
    storedTiles: new Map(),
    isRestored: false,
    hasWriteFailed: false,
  }));
  const {getState, setState} = store;
  // A tile's data, status and index entry must not change between the reads of one tile.
  const runExclusive = pLimit(1);

  const restoreIndex = runOnce(async () => {
    const index = await disk.readIndex().catch(() => null);
    setState({storedTiles: updateMap(new Map(), index ?? [])});
  });

  const restoreManifest = runOnce(async () => {
    await restoreIndex();
    const manifest = await disk.readManifest().catch(() => null);
    setState(state => ({manifest: state.manifest ?? manifest}));
  });

  async function restoreBatch(batch: TileSummary[]): Promise<void> {
    const {tiles, storedTiles} = getState();
    const summaries = batch.flatMap(({id}) => (tiles.has(id) ? [] : (storedTiles.get(id) ?? [])));
    const results = await Promise.all(summaries.map(tile => disk.readTile(tile).catch(() => null)));
    const unreadableIds = summaries.filter((_, index) => !results[index]).map(tile => tile.id);
    setState({
      tiles: updateMap(
        tiles,
        results.filter(tile => tile !== null),
      ),
      storedTiles: unreadableIds.length ? updateMap(storedTiles, [], unreadableIds) : storedTiles,
    });
  }

  const restoreTiles: StationCache['restoreTiles'] = async select => {
    await restoreIndex();
    const {tiles, storedTiles} = getState();
    const summaries = select([...storedTiles.values()]).filter(tile => !tiles.has(tile.id));
    for (let start = 0; start < summaries.length; start += TILES_PER_TASK) {
      if (start > 0) {
        await yieldToEventLoop();
      }
      await runExclusive(restoreBatch, summaries.slice(start, start + TILES_PER_TASK));
    }
  };

  async function updateTiles(downloads: TileDownload[], removedIds: string[]): Promise<void> {
    const summaries = downloads.map(({summary}) => summary);
    const storedTiles = updateMap(getState().storedTiles, summaries, removedIds);
    const decodedTiles = downloads.map(({summary, data, status}) =>
      applyTileStatus(decodeTileData(summary, data), status),
    );
    setState(({tiles}) => ({tiles: updateMap(tiles, decodedTiles, removedIds)}));
    try {
      await disk.writeTiles([...storedTiles.values()], downloads, removedIds);
      setState({storedTiles, hasWriteFailed: false});
    } catch {
      setState(state => ({
        storedTiles: updateMap(state.storedTiles, [], removedIds),
        hasWriteFailed: true,
      }));
    }
  }

  async function updateStatuses(updates: StatusUpdate[]): Promise<void> {
    const {tiles, storedTiles} = getState();
    const selectCurrent = (candidates: ReadonlyMap<string, TileSummary>): StatusUpdate[] =>
      updates.filter(({summary}) => candidates.get(summary.id)?.version === summary.version);
    const decodedTiles = selectCurrent(tiles).map(({summary, status}) =>
      applyTileStatus(tiles.get(summary.id)!, status),
    );
    setState({tiles: updateMap(tiles, decodedTiles)});
    // After a failed write the disk keeps the older status, with its true age.
    await disk.writeStatuses(selectCurrent(storedTiles)).catch(() => {});
  }

  return {
    store,
    restoreTiles,
    restoreManifest,
    restoreAll: runOnce(async () => {
      await restoreManifest();
      await restoreTiles(storedTiles => storedTiles);
      setState({isRestored: true});
    }),
    async setManifest(manifest) {
      setState({manifest});
      await disk.writeManifest(manifest).catch(() => setState({hasWriteFailed: true}));
    },
    updateTiles: (downloads, removedIds) => runExclusive(updateTiles, downloads, removedIds),
    updateStatuses: updates => runExclusive(updateStatuses, updates),
  };
}

export const getStationCache = defineSingleton(({services, database}) =>
  createStationCache(createTileStorage(services.storage, database.quarantine)),
);

export function findStationTile(
  tiles: StationCacheState['tiles'],
  stationId: string,
): DecodedTile | undefined {
  return [...tiles.values()].find(tile => tile.indexesByStationId.has(stationId));
}

export function findCachedStation(
  tiles: StationCacheState['tiles'],
  stationId: string,
): Station | undefined {
  const tile = findStationTile(tiles, stationId);
  return tile?.stations[tile.indexesByStationId.get(stationId)!];
}
