import {useMemo} from 'react';
import {describeLocalCoverage, listCountryCoverage} from '@/domain/stations/countryCoverage';
import type {StationSelection} from '@/domain/stations/stationSelection';
import {useStationCache} from '@/entities/station/model/useStationCache';
import type {StationMatcher} from './useStationMatcher';

/** Returns the matches in the whole cache; none unless `isEnabled`, since it visits every tile. */
export function useCachedMatches(matcher: StationMatcher, isEnabled: boolean): StationSelection[] {
  const tiles = useStationCache(state => (isEnabled ? state.tiles : null));
  return useMemo(
    () => (tiles ? [...tiles.values()].map(matcher.selectMatches) : []),
    [matcher, tiles],
  );
}

/** Returns the countries that search and the list cover, as a phrase. */
export function useCoverageText(): string {
  const manifestTiles = useStationCache(state => state.manifest?.tiles);
  const tiles = useStationCache(state => state.tiles);
  return useMemo(
    () => describeLocalCoverage(listCountryCoverage(manifestTiles ?? [], tiles)),
    [manifestTiles, tiles],
  );
}
