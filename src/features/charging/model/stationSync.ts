import {createStore, type StoreApi} from 'zustand/vanilla';
import {selectNearbyTiles, type TileViewport} from '@/domain/stations/planTiles';
import type {TileSummary} from '@/domain/stations/tile';
import {getFreshnessStore} from '@/entities/station/model/freshnessStore';
import {getStationCache} from '@/entities/station/model/stationCache';
import {defineSingleton, type AppContainer} from '@/shared/container/appContainer';
import {yieldToEventLoop} from '@/shared/lib/yieldToEventLoop';
import type {Unsubscribe} from '@/shared/services/coreServices';
import {getChargingPreferences} from './chargingPreferences';
import {findSyncStep, type SyncStep} from './findSyncStep';
import {createTileTransfers, type TileTransfers} from './tileTransfers';

export interface MapDemand {
  viewport: TileViewport;
  isFiltered: boolean;
  isScreenFocused: boolean;
}

export interface StationSyncState {
  /** Why the latest run ended early, or null. */
  error: unknown;
  isDownloading: boolean;
}

/** Keeps the station cache in step with the server, for the map's viewport first. */
export interface StationSync extends Pick<TileTransfers, 'staleFeeds'> {
  store: StoreApi<StationSyncState>;
  /** Refreshes on a timer, on reconnecting and on a change of countries, until stopped. */
  start(): Unsubscribe;
  /** Resolves when the disk has been read and nothing more is due. */
  setDemand(demand: MapDemand): Promise<void>;
  /** Does whatever is due, and never rejects. */
  refresh(): Promise<void>;
  /** Like `refresh`, but first clears the error. */
  retry(): Promise<void>;
}

const REFRESH_INTERVAL_MS = 30_000;
const MANIFEST_MAX_AGE_MS = 5 * 60_000;

function createStationSync(container: AppContainer): StationSync {
  const {environment, services} = container;
  const cache = getStationCache(container);
  const freshness = getFreshnessStore(container);
  const preferences = getChargingPreferences(container);
  const transfers = createTileTransfers(container);
  const store = createStore<StationSyncState>(() => ({error: null, isDownloading: false}));
  let demand: MapDemand | null = null;
  let activeRun: Promise<void> | null = null;

  function canRequest(): boolean {
    const {isOnline, isForeground} = environment.getState();
    return isOnline && isForeground && demand !== null;
  }

  function findNextStep(requestedTiles: ReadonlySet<TileSummary>): SyncStep | null {
    const {manifest, tiles, storedTiles} = cache.store.getState();
    const {savedCountries, filter} = preferences.getState();
    if (!manifest || !demand) {
      return null;
    }
    return findSyncStep({
      manifestTiles: manifest.tiles,
      tiles,
      storedTiles,
      demand: {...demand, savedCountries, filterCountries: filter.countries ?? []},
      isScreenFocused: demand.isScreenFocused,
      wasRequested: tile => requestedTiles.has(tile),
      getStatusAgeMs: transfers.getStatusAgeMs,
    });
  }

  function runStep(step: SyncStep): Promise<void> {
    store.setState({isDownloading: step.kind === 'download'});
    switch (step.kind) {
      case 'remove':
        return cache.updateTiles([], step.tileIds);
      case 'download':
        return transfers.downloadTiles(step.tiles, step.replacedIds);
      case 'status':
        return transfers.downloadStatuses(step.tiles);
    }
  }

  /** Reads the demand anew before each step, so that a pan overtakes a country's download. */
  async function runSteps(): Promise<void> {
    const requestedTiles = new Set<TileSummary>();
    let hasNewManifest = false;
    await cache.restoreManifest();
    while (canRequest()) {
      const isManifestDue =
        transfers.getManifestAgeMs() >= MANIFEST_MAX_AGE_MS ||
        freshness.getState().isServerUnreachable;
      if (isManifestDue && !hasNewManifest) {
        await transfers.downloadManifest();
        hasNewManifest = true;
      }
      const step = findNextStep(requestedTiles);
      if (!step) {
        return;
      }
      await runStep(step);
      if (step.kind === 'download') {
        step.tiles.forEach(tile => requestedTiles.add(tile));
      }
      await yieldToEventLoop();
    }
  }

  function refresh(): Promise<void> {
    freshness.setState({currentTime: services.clock.getTime()});
    activeRun ??= runSteps().then(() => finishRun(null), finishRun);
    return activeRun;
  }

  function finishRun(error: unknown): void {
    activeRun = null;
    store.setState({error, isDownloading: false});
  }

  return {
    store,
    staleFeeds: transfers.staleFeeds,
    refresh,
    retry() {
      store.setState({error: null});
      return refresh();
    },
    async setDemand(newDemand) {
      demand = newDemand;
      await cache.restoreTiles(tiles => selectNearbyTiles(tiles, newDemand.viewport));
      await Promise.all([refresh(), cache.restoreAll()]);
      // Tiles that the disk gave after the run ended still need their status.
      if (store.getState().error === null) {
        await refresh();
      }
    },
    start() {
      const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
      const subscriptions = [environment.subscribe(refresh), preferences.subscribe(refresh)];
      return () => {
        demand = null;
        clearInterval(timer);
        subscriptions.forEach(unsubscribe => unsubscribe());
      };
    },
  };
}

export const getStationSync = defineSingleton(createStationSync);
