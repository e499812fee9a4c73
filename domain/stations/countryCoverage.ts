import {getCountryName} from '../format/countries';
import {MAX_SAVED_BYTE_COUNT, sumTiles} from './planTiles';
import type {TileSummary} from './tile';

export interface CountryCoverage {
  country: string;
  stationCount: number;
  byteCount: number;
  /** How many of the country's stations are in the given local tiles. */
  localStationCount: number;
}

/** Returns each country of the manifest, from the one with the most stations. */
export function listCountryCoverage(
  manifestTiles: readonly TileSummary[],
  localTiles: ReadonlyMap<string, TileSummary>,
): CountryCoverage[] {
  return [...new Set(manifestTiles.map(tile => tile.country))]
    .map(country => {
      const tiles = manifestTiles.filter(tile => tile.country === country);
      return {
        country,
        stationCount: sumTiles(tiles, 'stationCount'),
        byteCount: sumTiles(tiles, 'byteCount'),
        localStationCount: sumTiles(
          tiles.filter(tile => localTiles.has(tile.id)),
          'stationCount',
        ),
      };
    })
    .sort((a, b) => b.stationCount - a.stationCount);
}

/** Returns "A", "A and B" or "A, B and C". */
export function joinNames(names: readonly string[]): string {
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');
}

/** Returns "Switzerland and part of Germany", or an empty string when no tile is local. */
export function describeLocalCoverage(coverages: readonly CountryCoverage[]): string {
  const names = coverages
    .filter(({localStationCount}) => localStationCount > 0)
    .map(({country, stationCount, localStationCount}) => ({
      name: getCountryName(country),
      isPartial: localStationCount < stationCount,
    }));
  const partialNames = names.filter(({isPartial}) => isPartial).map(({name}) => name);
  return joinNames([
    ...names.filter(({isPartial}) => !isPartial).map(({name}) => name),
    ...partialNames.map((name, index) => (index === 0 ? `part of ${name}` : name)),
  ]);
}

export function fitsSavedBudget(
  manifestTiles: readonly TileSummary[],
  countries: readonly string[],
): boolean {
  const tiles = manifestTiles.filter(tile => countries.includes(tile.country));
  return sumTiles(tiles, 'byteCount') <= MAX_SAVED_BYTE_COUNT;
}
