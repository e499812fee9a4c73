import {useQuery, type UseQueryOptions} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import type {Station} from '@/domain/stations/station';
import type {AppContainer} from '@/shared/container/appContainer';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {fetchStation} from '../api/stationApi';
import {getFavoriteSnapshots, refreshFavoriteSnapshot} from './favorites';
import {findCachedStation, getStationCache} from './stationCache';
import {useIsStatusStale} from './useIsStatusStale';
import {useStationCache} from './useStationCache';

const REFRESH_INTERVAL_MS = 30_000;

export interface StationResult {
  /** Null while loading, and when neither the server nor the phone has the station. */
  station: Station | null;
  isStale: boolean;
  /** Whether the feed no longer lists the station. */
  isRemoved: boolean;
  isLoading: boolean;
  /** Whether the server's first answer since mounting is on its way. */
  isAwaitingStatus: boolean;
  error: Error | null;
  retry: () => void;
}

export function buildStationQuery(
  container: AppContainer,
  stationId: string,
): UseQueryOptions<Station | null> {
  return {
    queryKey: ['station', stationId],
    async queryFn() {
      const station = await fetchStation(container, stationId);
      if (station) {
        refreshFavoriteSnapshot(container, station);
      }
      return station;
    },
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: Infinity,
  };
}

export function pickNewestStation(candidates: (Station | null | undefined)[]): Station | null {
  return candidates.reduce<Station | null>(
    (newest, station) =>
      station && (!newest || station.updatedAt > newest.updatedAt) ? station : newest,
    null,
  );
}

/** Returns the newest known state of a station, and refreshes it while the caller is mounted. */
export function useStation(stationId: string): StationResult {
  const container = useAppContainer();
  const query = useQuery(buildStationQuery(container, stationId));
  const cachedStation = useStationCache(state => findCachedStation(state.tiles, stationId));
  const isRestored = useStationCache(state => state.isRestored);
  const snapshot = useStore(getFavoriteSnapshots(container), ({stations}) =>
    stations.find(station => station.id === stationId),
  );
  const isStatusStale = useIsStatusStale();

  useEffect(() => void getStationCache(container).restoreAll(), [container]);

  const station = pickNewestStation([query.data, cachedStation, snapshot]);
  const isRemoved = query.data === null;
  return {
    station,
    isRemoved,
    isStale: !station || isRemoved || isStatusStale(station),
    isLoading: !station && (query.isLoading || !isRestored),
    isAwaitingStatus: query.isFetching && !query.isFetchedAfterMount,
    error: query.error,
    retry: () => void query.refetch(),
  };
}
