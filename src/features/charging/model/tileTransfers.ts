import {createStore, type StoreApi} from 'zustand/vanilla';
import {isDataStale} from '@/domain/stations/freshness';
import {isSameArea} from '@/domain/stations/planTiles';
import type {TileSummary} from '@/domain/stations/tile';
import {fetchManifest, fetchTileData, fetchTileStatuses} from '@/entities/station/api/stationApi';
import {getStationCache} from '@/entities/station/model/stationCache';
import type {StatusUpdate} from '@/entities/station/model/tileStorage';
import type {AppContainer} from '@/shared/container/appContainer';

/** The requests that fill the cache, and the record of when each was last made. */
export interface TileTransfers {
  /** The feeds whose data was too old in the server's latest answer. */
  staleFeeds: StoreApi<{ids: readonly string[]}>;
  /** Infinity before the first request, and once the server has shown the manifest to be outdated. */
  getManifestAgeMs(): number;
  getStatusAgeMs(tileId: string): number;
  downloadManifest(): Promise<void>;
  /** Also removes each tile of `replacedIds` whose area was downloaded. */
  downloadTiles(tiles: TileSummary[], replacedIds: string[]): Promise<void>;
  downloadStatuses(tiles: TileSummary[]): Promise<void>;
}

export function createTileTransfers(container: AppContainer): TileTransfers {
  const {clock} = container.services;
  const cache = getStationCache(container);
  const staleFeeds = createStore<{ids: readonly string[]}>(() => ({ids: []}));
  const statusTimesByTileId = new Map<string, number>();
  let manifestTime = Infinity;

  // The absolute value keeps refreshes going after the phone's clock is set back.
  const getAgeMs = (time: number = Infinity): number => Math.abs(clock.getTime() - time);

  function recordDataAge(tileId: string, dataAgeMs: number): void {
    const feed = cache.store.getState().manifest?.feeds.find(({id}) => tileId.startsWith(`${id}.`));
    const {ids} = staleFeeds.getState();
    if (feed && isDataStale(dataAgeMs, feed.pollIntervalS) !== ids.includes(feed.id)) {
      const otherIds = ids.filter(id => id !== feed.id);
      staleFeeds.setState({ids: ids.includes(feed.id) ? otherIds : [...otherIds, feed.id]});
    }
  }

  /** Leaves out a tile whose status belongs to another version, since it would not line up. */
  async function fetchStatusUpdates(tiles: TileSummary[]): Promise<StatusUpdate[]> {
    const responses = await fetchTileStatuses(container, tiles);
    const time = clock.getTime();
    return tiles.flatMap(summary => {
      statusTimesByTileId.set(summary.id, time);
      const response = responses.find(({tileId}) => tileId === summary.id);
      if (response?.version !== summary.version) {
        manifestTime = Infinity;
        return [];
      }
      const {statusCodes, batteryLevels, dataAgeMs} = response;
      recordDataAge(summary.id, dataAgeMs);
      return [{summary, status: {statusCodes, batteryLevels, dataReceivedAt: time - dataAgeMs}}];
    });
  }

  return {
    staleFeeds,
    getManifestAgeMs: () => getAgeMs(manifestTime),
    getStatusAgeMs: tileId => getAgeMs(statusTimesByTileId.get(tileId)),
    async downloadManifest() {
      await cache.setManifest(await fetchManifest(container));
      manifestTime = clock.getTime();
    },
    async downloadTiles(tiles, replacedIds) {
      const [updates, dataByIndex] = await Promise.all([
        fetchStatusUpdates(tiles),
        Promise.all(tiles.map(tile => fetchTileData(container, tile))),
      ]);
      const downloads = updates.flatMap(update => {
        const data = dataByIndex[tiles.indexOf(update.summary)];
        return data ? [{...update, data}] : [];
      });
      await cache.updateTiles(
        downloads,
        replacedIds.filter(id => downloads.some(({summary}) => isSameArea(id, summary.id))),
      );
    },
    downloadStatuses: async tiles => cache.updateStatuses(await fetchStatusUpdates(tiles)),
  };
}
