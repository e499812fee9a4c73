import type {Bounds} from '../geo/coordinates';
import {projectMercator, type MercatorPoint} from '../geo/mercator';
import type {Station} from './station';

export const MAX_MARKER_COUNT = 150;
/** A cell at this many levels below the zoom is about 64 points wide. */
const CELL_LEVEL_OFFSET = 2;

/** Stations that share one marker. Those that were added as a whole tile appear only in `areas`. */
export interface Cell {
  key: number | string;
  count: number;
  sumX: number;
  sumY: number;
  stations: Station[];
  areas: Bounds[];
}

/** The square cells that cover a viewport. They are fixed to the world, so a pan moves no marker. */
export interface ClusterGrid {
  /** Returns the cell that holds `point`, or null when it is outside the viewport. */
  getCell(point: MercatorPoint): Cell | null;
  listOccupiedCells(): Cell[];
}

export function createClusterGrid(bounds: Bounds, zoom: number): ClusterGrid {
  const topLeft = projectMercator({lat: bounds.north, lon: bounds.west});
  const bottomRight = projectMercator({lat: bounds.south, lon: bounds.east});
  const countCells = (axis: 'x' | 'y', scale: number): number =>
    Math.min(scale, Math.floor(bottomRight[axis] * scale) - Math.floor(topLeft[axis] * scale) + 1);
  // An upper bound that does not depend on the position, so that a pan keeps the cell size.
  const estimateCellCount = (scale: number): number =>
    (Math.ceil((bottomRight.x - topLeft.x) * scale) + 1) *
    (Math.ceil((bottomRight.y - topLeft.y) * scale) + 1);

  let scale = 2 ** Math.max(0, Math.round(zoom) + CELL_LEVEL_OFFSET);
  while (estimateCellCount(scale) > MAX_MARKER_COUNT) {
    scale /= 2;
  }
  const firstColumn = Math.floor(topLeft.x * scale);
  const firstRow = Math.floor(topLeft.y * scale);
  const columnCount = countCells('x', scale);
  const rowCount = countCells('y', scale);
  const cells = Array.from({length: columnCount * rowCount}, (_, index): Cell => {
    const column = (firstColumn + (index % columnCount)) % scale;
    const row = firstRow + Math.floor(index / columnCount);
    return {key: row * scale + column, count: 0, sumX: 0, sumY: 0, stations: [], areas: []};
  });

  return {
    getCell(point) {
      const column = (Math.floor(point.x * scale) - firstColumn + scale) % scale;
      const row = Math.floor(point.y * scale) - firstRow;
      const isInside = column < columnCount && row >= 0 && row < rowCount;
      return isInside ? cells[row * columnCount + column] : null;
    },
    listOccupiedCells: () => cells.filter(cell => cell.count > 0),
  };
}
