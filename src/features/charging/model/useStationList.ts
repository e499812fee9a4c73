import {useMemo, useState} from 'react';
import {formatCount} from '@/domain/format/measurements';
import {MAX_RESULT_COUNT} from '@/domain/stations/search/searchIndex';
import type {Station} from '@/domain/stations/station';
import {countSelectedStations, findNearestStations} from '@/domain/stations/stationSelection';
import {useCachedMatches, useCoverageText} from './useCachedMatches';
import type {StationResults} from './useStationResults';

const PAGE_SIZE = 60;

export interface StationListModel {
  title: string;
  caption: string;
  stations: Station[];
  /** Favorites of which only the id is known. */
  unknownIds: string[];
  loadNextPage(): void;
}

/** Returns "3 favorites" or "12 results", or null while the user browses every station. */
export function describeNarrowedCount(results: StationResults): string | null {
  const count = results.narrowedStations?.length;
  if (count === undefined) {
    return null;
  }
  if (results.query === '') {
    return formatCount(count + results.favorites.unknownIds.length, 'favorite');
  }
  return count === MAX_RESULT_COUNT ? `Top ${count} results` : formatCount(count, 'result');
}

export function useStationList(results: StationResults): StationListModel {
  const {narrowedStations, origin, query, isFavoritesOnly} = results;
  const [pageCount, setPageCount] = useState(1);
  const selections = useCachedMatches(results.matcher, narrowedStations === null);
  const coverageText = useCoverageText();
  const stations = useMemo(
    () => narrowedStations ?? findNearestStations(selections, origin, pageCount * PAGE_SIZE),
    [narrowedStations, origin, pageCount, selections],
  );
  const totalCount = countSelectedStations(selections);
  const order = results.isOriginUser ? 'Nearest first' : "Nearest to the map's centre first";
  const scope = isFavoritesOnly ? 'Filters don’t apply' : `In ${coverageText}`;

  return {
    title: describeNarrowedCount(results) ?? formatCount(totalCount, 'station'),
    caption: query === '' ? `${order} · ${scope}` : scope,
    stations,
    unknownIds: isFavoritesOnly && query === '' ? results.favorites.unknownIds : [],
    loadNextPage() {
      if (stations.length < totalCount) {
        setPageCount(pageCount + 1);
      }
    },
  };
}
