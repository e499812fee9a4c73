import {createStore, type StoreApi} from 'zustand/vanilla';
import type {LatLon} from '@/domain/geo/coordinates';
import {createSearchIndex} from '@/domain/stations/search/searchIndex';
import type {Station} from '@/domain/stations/station';
import {getStationCache, type StationCache} from '@/entities/station/model/stationCache';
import {defineSingleton} from '@/shared/container/appContainer';
import {yieldToEventLoop} from '@/shared/lib/yieldToEventLoop';
import type {Unsubscribe} from '@/shared/services/coreServices';

type Search = (query: string, origin: LatLon, accepts: (station: Station) => boolean) => Station[];

export interface StationSearchState {
  /** A new function after each change to the index or to a tile. */
  search: Search;
  isIndexing: boolean;
}

export interface StationSearch {
  store: StoreApi<StationSearchState>;
  /** Indexes the cache's tiles, one per task, as they come and go, until stopped. */
  start(): Unsubscribe;
}

export function createStationSearch(cache: StationCache): StationSearch {
  const index = createSearchIndex();
  const indexedVersions = new Map<string, string>();
  let isStarted = false;

  function createSearch(): Search {
    const {tiles} = cache.store.getState();
    return (query, origin, accepts) =>
      index.search(query, origin, (tileId, stationIndex) => {
        const tile = tiles.get(tileId);
        const isCurrent = tile !== undefined && tile.version === indexedVersions.get(tileId);
        return isCurrent && accepts(tile.stations[stationIndex])
          ? tile.stations[stationIndex]
          : null;
      });
  }

  const store = createStore<StationSearchState>(() => ({
    search: createSearch(),
    isIndexing: false,
  }));

  /** Returns false when the index already matches the cache. */
  function indexNextTile(): boolean {
    const {tiles} = cache.store.getState();
    const removedId = [...indexedVersions.keys()].find(id => !tiles.has(id));
    if (removedId !== undefined) {
      index.removeGroup(removedId);
      indexedVersions.delete(removedId);
      return true;
    }
    const tile = [...tiles.values()].find(({id, version}) => indexedVersions.get(id) !== version);
    if (tile) {
      index.setGroup(tile.id, tile.stations);
      indexedVersions.set(tile.id, tile.version);
    }
    return tile !== undefined;
  }

  async function updateIndex(): Promise<void> {
    if (store.getState().isIndexing) {
      return;
    }
    store.setState({isIndexing: true});
    await yieldToEventLoop();
    while (isStarted && indexNextTile()) {
      store.setState({search: createSearch()});
      await yieldToEventLoop();
    }
    store.setState({search: createSearch(), isIndexing: false});
  }

  return {
    store,
    start() {
      isStarted = true;
      void updateIndex();
      const unsubscribe = cache.store.subscribe(updateIndex);
      return () => {
        isStarted = false;
        unsubscribe();
      };
    },
  };
}

export const getStationSearch = defineSingleton(container =>
  createStationSearch(getStationCache(container)),
);
