import {useQueries, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {Station} from '@/domain/stations/station';
import {getFavoriteSnapshots} from '@/entities/station/model/favorites';
import {findCachedStation} from '@/entities/station/model/stationCache';
import {buildStationQuery, pickNewestStation} from '@/entities/station/model/useStation';
import {useStationCache} from '@/entities/station/model/useStationCache';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useRecords} from '@/shared/storage/useRecords';

export interface FavoriteStations {
  stations: Station[];
  /** Favorites synced from another phone, of which this one knows only the id. */
  unknownIds: string[];
}

function getQueryData(results: UseQueryResult<Station | null>[]): (Station | null | undefined)[] {
  return results.map(result => result.data);
}

/** A favorite without a snapshot is fetched once. One outside the cache refreshes while `isShown`. */
export function useFavoriteStations(isShown: boolean): FavoriteStations {
  const container = useAppContainer();
  const records = useRecords(container.repositories.favoriteStations);
  const snapshots = useStore(getFavoriteSnapshots(container), state => state.stations);
  const tiles = useStationCache(state => state.tiles);
  const favorites = useMemo(
    () =>
      [...new Set(records.map(record => record.stationId))].map(id => ({
        id,
        cached: isShown ? findCachedStation(tiles, id) : undefined,
        snapshot: snapshots.find(station => station.id === id),
      })),
    [isShown, records, snapshots, tiles],
  );
  const fetchedStations = useQueries({
    queries: favorites.map(({id, cached, snapshot}) => ({
      ...buildStationQuery(container, id),
      enabled: !snapshot || (isShown && !cached),
      ...(isShown ? {} : {refetchInterval: false as const}),
    })),
    combine: getQueryData,
  });

  return useMemo(() => {
    const stations = favorites.map(({cached, snapshot}, index) =>
      pickNewestStation([fetchedStations[index], cached, snapshot]),
    );
    return {
      stations: stations.filter(station => station !== null),
      unknownIds: favorites.filter((_, index) => !stations[index]).map(({id}) => id),
    };
  }, [favorites, fetchedStations]);
}
