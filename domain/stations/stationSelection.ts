import {computeDistanceM, type Bounds, type LatLon} from '../geo/coordinates';
import {projectMercator, type MercatorPoint} from '../geo/mercator';
import type {DecodedTile} from './decodeTile';
import type {Station} from './station';
import {matchesFilter, type StationFilter} from './stationFilter';
import {sortByBoundsDistance} from './tileGeometry';

/** The stations at `indexes` of the parallel arrays `stations` and `points`. */
export interface StationSelection {
  bounds: Bounds;
  stations: readonly Station[];
  points: readonly MercatorPoint[];
  indexes: readonly number[];
}

export function selectFromTile(tile: DecodedTile, filter: StationFilter): StationSelection {
  const {bounds, stations, points, profileIndexes} = tile;
  const matchesByProfile = tile.profiles.map(profile => matchesFilter(profile, filter));
  const indexes: number[] = [];
  for (let index = 0; index < profileIndexes.length; index++) {
    if (matchesByProfile[profileIndexes[index]]) {
      indexes.push(index);
    }
  }
  return {bounds, stations, points, indexes};
}

/** Returns a selection of one station that need not be in a tile, such as a favorite. */
export function selectStation(station: Station): StationSelection {
  const {lat, lon} = station;
  return {
    bounds: {south: lat, north: lat, west: lon, east: lon},
    stations: [station],
    points: [projectMercator(station)],
    indexes: [0],
  };
}

export function countSelectedStations(selections: readonly StationSelection[]): number {
  return selections.reduce((sum, selection) => sum + selection.indexes.length, 0);
}

/** Returns the `maxCount` stations nearest to `origin`, without visiting distant selections. */
export function findNearestStations(
  selections: readonly StationSelection[],
  origin: LatLon,
  maxCount: number,
): Station[] {
  let nearest: {station: Station; distanceM: number}[] = [];
  for (const {item, distanceM} of sortByBoundsDistance(selections, origin)) {
    const maxDistanceM = nearest[maxCount - 1]?.distanceM ?? Infinity;
    if (distanceM > maxDistanceM) {
      break;
    }
    nearest = item.indexes
      .map(index => item.stations[index])
      .map(station => ({station, distanceM: computeDistanceM(origin, station)}))
      .filter(candidate => candidate.distanceM < maxDistanceM)
      .concat(nearest)
      .sort((a, b) => a.distanceM - b.distanceM)
      .slice(0, maxCount);
  }
  return nearest.map(({station}) => station);
}
