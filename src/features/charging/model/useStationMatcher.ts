import {useMemo} from 'react';
import type {DecodedTile} from '@/domain/stations/decodeTile';
import type {Station} from '@/domain/stations/station';
import {
  matchesFilter,
  suspendAvailability,
  type StationFilter,
} from '@/domain/stations/stationFilter';
import {selectFromTile, type StationSelection} from '@/domain/stations/stationSelection';
import {useIsStatusStale} from '@/entities/station/model/useIsStatusStale';

export interface StationMatcher {
  matchesStation(station: Station): boolean;
  selectMatches(tile: DecodedTile): StationSelection;
}

/** Remembers each tile's selection, so that a pan filters only the tiles that come into view. */
function createMatcher(filter: StationFilter): StationMatcher {
  const selections = new WeakMap<DecodedTile, StationSelection>();
  return {
    matchesStation: station => matchesFilter(station, filter),
    selectMatches(tile) {
      const selection = selections.get(tile) ?? selectFromTile(tile, filter);
      selections.set(tile, selection);
      return selection;
    },
  };
}

/** Applies `filter`, with "Available only" suspended wherever the status is stale. */
export function useStationMatcher(filter: StationFilter): StationMatcher {
  const isStale = useIsStatusStale();
  const [liveMatcher, staleMatcher] = useMemo(
    () => [createMatcher(filter), createMatcher(suspendAvailability(filter))],
    [filter],
  );
  return useMemo(() => {
    const getMatcher = (station: Station): StationMatcher =>
      filter.isAvailableOnly && isStale(station) ? staleMatcher : liveMatcher;
    return {
      matchesStation: station => getMatcher(station).matchesStation(station),
      selectMatches: tile => getMatcher(tile.stations[0]).selectMatches(tile),
    };
  }, [filter, isStale, liveMatcher, staleMatcher]);
}
