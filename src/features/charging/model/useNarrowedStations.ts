import {useEffect, useMemo} from 'react';
import {useStore} from 'zustand';
import {computeDistanceM, type LatLon} from '@/domain/geo/coordinates';
import {createSearchIndex} from '@/domain/stations/search/searchIndex';
import type {Station} from '@/domain/stations/station';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {getStationSearch} from './stationSearch';
import type {StationMatcher} from './useStationMatcher';

interface Narrowing {
  query: string;
  /** Null unless the Favorites chip is on. */
  favorites: Station[] | null;
  origin: LatLon;
  matcher: StationMatcher;
}

/** Favorites get an index of their own, because they need not be in any cached tile. */
function narrowFavorites(favorites: Station[], query: string, origin: LatLon): Station[] {
  if (query === '') {
    return [...favorites].sort((a, b) => computeDistanceM(origin, a) - computeDistanceM(origin, b));
  }
  const index = createSearchIndex();
  index.setGroup('favorites', favorites);
  return index.search(query, origin, (_groupId, stationIndex) => favorites[stationIndex]);
}

/** Returns the search results or the favorites, or null while the user browses every station. */
export function useNarrowedStations({query, favorites, origin, matcher}: Narrowing): {
  stations: Station[] | null;
  isSearching: boolean;
} {
  const stationSearch = getStationSearch(useAppContainer());
  const usesIndex = query !== '' && favorites === null;
  const search = useStore(stationSearch.store, state => (usesIndex ? state.search : null));
  const isSearching = useStore(stationSearch.store, state => usesIndex && state.isIndexing);
  useEffect(() => stationSearch.start(), [stationSearch]);

  const stations = useMemo(
    () =>
      favorites
        ? narrowFavorites(favorites, query, origin)
        : (search?.(query, origin, matcher.matchesStation) ?? null),
    [favorites, matcher, origin, query, search],
  );
  return {stations, isSearching};
}
