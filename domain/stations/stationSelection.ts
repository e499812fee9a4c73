import {computeDistanceM, type Bounds, type LatLon} from '../geo/coordinates';
import {projectMercator, type MercatorPoint} from '../geo/mercator';
import type {DecodedTile} from './decodeTile';
import type {Station} from './station';
import {
  matchesConnectorKind,
  matchesCountry,
  matchesOperator,
  restrictsConnectorKind,
  type StationFilter,
} from './stationFilter';
import {sortByBoundsDistance} from './tileGeometry';

/** The stations at `indexes` of the parallel arrays `stations` and `points`. */
export interface StationSelection {
  bounds: Bounds;
  stations: readonly Station[];
  points: readonly MercatorPoint[];
  indexes: readonly number[];
}

function selectByConnectors(tile: DecodedTile, filter: StationFilter): readonly number[] {
  const index = filter.isAvailableOnly ? tile.availableConnectorIndex : tile.connectorIndex;
  if (!restrictsConnectorKind(filter)) {
    return index.stationIndexes;
  }
  const kinds = tile.data.connectorKinds;
  const matches = index.stationIndexesByKind.filter(
    (stationIndexes, kindIndex) =>
      stationIndexes.length > 0 && matchesConnectorKind(kinds[kindIndex], filter),
  );
  // `flat` is several times slower than `concat`.
  return [...new Set(Array<number>().concat(...matches))];
}

/** Selects the stations that `matchesFilter` accepts, without visiting the others. */
export function selectFromTile(tile: DecodedTile, filter: StationFilter): StationSelection {
  const {bounds, stations, points} = tile;
  const candidates = matchesCountry(tile.country, filter) ? selectByConnectors(tile, filter) : [];
  if (!filter.operatorNames?.length) {
    return {bounds, stations, points, indexes: candidates};
  }
  const {layouts, records} = tile.data;
  const layoutMatches = layouts.map(layout => matchesOperator(layout.operatorName, filter));
  const indexes = candidates.filter(index => layoutMatches[records[index][5]]);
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
