import {computeDistanceM, type Bounds, type LatLon} from '../geo/coordinates';
import {projectMercator, unprojectMercator, WORLD_SIZE_AT_ZOOM_ZERO} from '../geo/mercator';
import {createClusterGrid, MAX_MARKER_COUNT, type Cell, type ClusterGrid} from './clusterGrid';
import type {Station} from './station';
import type {StationSelection} from './stationSelection';
import type {TileSummary} from './tile';
import {getBoundsCenter} from './tileGeometry';

/** One marker. It is a pin when `station` is set. */
export interface StationCluster extends LatLon, Pick<Cell, 'count' | 'stations' | 'areas'> {
  id: string;
  station: Station | null;
}

/** From this zoom on, a cluster lists every station, so that those at one spot can be chosen. */
export const MIN_ITEMIZED_ZOOM = 12;

/** A cell with up to this many stations shows them as pins wherever they have room. */
const MAX_SPLIT_STATION_COUNT = 4;
const MAX_SEPARATING_ZOOM = 18;
/** Stations this close to their cluster's centre overlap even at `MAX_SEPARATING_ZOOM`. */
const SAME_SPOT_RADIUS_M = 15;

/** The part of a marker that no other may cover, in points. A pin stands above its position. */
const PIN_EXTENT = {halfWidth: 40, top: 26, bottom: 0};
const CLUSTER_EXTENT = {halfWidth: 24, top: 24, bottom: 24};

function addArea(grid: ClusterGrid, bounds: Bounds, count: number): void {
  const center = projectMercator(getBoundsCenter(bounds));
  const cell = grid.getCell(center);
  if (cell) {
    cell.count += count;
    cell.sumX += center.x * count;
    cell.sumY += center.y * count;
    cell.areas.push(bounds);
  }
}

function addStations(grid: ClusterGrid, {stations, points, indexes}: StationSelection): void {
  for (let offset = 0; offset < indexes.length; offset++) {
    const point = points[indexes[offset]];
    const cell = grid.getCell(point);
    if (cell) {
      cell.count++;
      cell.sumX += point.x;
      cell.sumY += point.y;
      cell.stations.push(stations[indexes[offset]]);
    }
  }
}

/** A tile no larger than a cluster marker is counted as a whole, which skips its stations. */
function isSmallerThanMarker({south, west, north, east}: Bounds, worldSize: number): boolean {
  const topLeft = projectMercator({lat: north, lon: west});
  const bottomRight = projectMercator({lat: south, lon: east});
  const longerSide = Math.max(bottomRight.x - topLeft.x, bottomRight.y - topLeft.y);
  return longerSide * worldSize <= 2 * CLUSTER_EXTENT.halfWidth;
}

interface MarkerBox {
  cell: Cell;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

function computeMarkerBox(cell: Cell, worldSize: number): MarkerBox {
  const x = (cell.sumX / cell.count) * worldSize;
  const y = (cell.sumY / cell.count) * worldSize;
  const {halfWidth, top, bottom} = cell.count === 1 ? PIN_EXTENT : CLUSTER_EXTENT;
  return {cell, left: x - halfWidth, right: x + halfWidth, top: y - top, bottom: y + bottom};
}

function isOverlapping(a: MarkerBox, b: MarkerBox): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

function mergeCells(a: Cell, b: Cell): Cell {
  return {
    key: a.key,
    count: a.count + b.count,
    sumX: a.sumX + b.sumX,
    sumY: a.sumY + b.sumY,
    stations: a.stations.concat(b.stations),
    areas: a.areas.concat(b.areas),
  };
}

/** Merges neighbouring cells until no marker hides another. */
function mergeOverlappingCells(cells: Cell[], worldSize: number): Cell[] {
  const boxes: MarkerBox[] = [];
  function insertCell(cell: Cell): void {
    const box = computeMarkerBox(cell, worldSize);
    const index = boxes.findIndex(other => isOverlapping(box, other));
    if (index === -1) {
      boxes.push(box);
    } else {
      insertCell(mergeCells(boxes.splice(index, 1)[0].cell, cell));
    }
  }
  cells.forEach(insertCell);
  return boxes.map(({cell}) => cell);
}

function splitSparseCell(cell: Cell): Cell[] {
  if (cell.count > MAX_SPLIT_STATION_COUNT || cell.areas.length > 0) {
    return [cell];
  }
  return cell.stations.map(station => {
    const {x, y} = projectMercator(station);
    return {key: station.id, count: 1, sumX: x, sumY: y, stations: [station], areas: []};
  });
}

function toCluster({key, count, sumX, sumY, stations, areas}: Cell): StationCluster {
  const station = count === 1 ? (stations[0] ?? null) : null;
  const {lat, lon} = station ?? unprojectMercator({x: sumX / count, y: sumY / count});
  return {id: station?.id ?? `cluster:${key}`, lat, lon, count, station, stations, areas};
}

/** Returns at most `MAX_MARKER_COUNT` markers. `unloadedTiles` count as a whole at their centres. */
export function clusterStations(
  selections: readonly StationSelection[],
  unloadedTiles: readonly TileSummary[],
  {bounds, zoom}: {bounds: Bounds; zoom: number},
): StationCluster[] {
  const grid = createClusterGrid(bounds, zoom);
  const worldSize = WORLD_SIZE_AT_ZOOM_ZERO * 2 ** zoom;
  for (const selection of selections) {
    const count = selection.indexes.length;
    if (count > 1 && zoom < MIN_ITEMIZED_ZOOM && isSmallerThanMarker(selection.bounds, worldSize)) {
      addArea(grid, selection.bounds, count);
    } else {
      addStations(grid, selection);
    }
  }
  unloadedTiles.forEach(tile => addArea(grid, tile.bounds, tile.stationCount));
  const cells = grid.listOccupiedCells();
  const detailedCells = mergeOverlappingCells(cells.flatMap(splitSparseCell), worldSize);
  const fitsLimit = detailedCells.length <= MAX_MARKER_COUNT;
  return (fitsLimit ? detailedCells : mergeOverlappingCells(cells, worldSize)).map(toCluster);
}

/** Returns whether zooming in cannot split `cluster`, so that its stations have to be listed. */
export function isInseparable(cluster: StationCluster, zoom: number): boolean {
  return (
    cluster.areas.length === 0 &&
    (zoom >= MAX_SEPARATING_ZOOM ||
      cluster.stations.every(station => computeDistanceM(cluster, station) <= SAME_SPOT_RADIUS_M))
  );
}
