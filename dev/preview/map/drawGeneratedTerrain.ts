import type {Palette} from '@/shared/theme/palettes';

export interface Tile {
  x: number;
  y: number;
  zoom: number;
}

export const TILE_SIZE = 256;
const STEPS_PER_CELL = 6;
const GRID_SKEW = 0.3;

/** Returns a number from 0 to 1 that depends only on its arguments. */
function computeNoise(first: number, second: number, seed: number): number {
  const value =
    Math.sin((first % 9973) * 12.9898 + (second % 9973) * 78.233 + seed * 37.719) * 43758.5453;
  return value - Math.floor(value);
}

/** Calls `visit` for each cell of `cellSize` in and around `tile`, with its position in the tile. */
function visitCells(
  tile: Tile,
  cellSize: number,
  visit: (column: number, row: number) => void,
): void {
  const [left, top] = [tile.x * TILE_SIZE, tile.y * TILE_SIZE];
  for (
    let column = Math.floor(left / cellSize) - 2;
    (column - 2) * cellSize < left + TILE_SIZE;
    column++
  ) {
    for (let row = Math.floor(top / cellSize) - 2; (row - 2) * cellSize < top + TILE_SIZE; row++) {
      visit(column, row);
    }
  }
}

function createAreaPath(tile: Tile, cellSize: number, density: number, seed: number): Path2D {
  const path = new Path2D();
  visitCells(tile, cellSize, (column, row) => {
    if (computeNoise(column, row, seed) < density) {
      const x = (column + computeNoise(column, row, seed + 1)) * cellSize - tile.x * TILE_SIZE;
      const y = (row + computeNoise(column, row, seed + 2)) * cellSize - tile.y * TILE_SIZE;
      const phase = computeNoise(column, row, seed + 3) * 6;
      for (let step = 0; step < 48; step++) {
        const angle = (step * Math.PI) / 24;
        const radius =
          cellSize *
          (0.3 + 0.09 * Math.sin(2 * angle + phase) + 0.05 * Math.sin(5 * angle + 3 * phase));
        path[step === 0 ? 'moveTo' : 'lineTo'](
          x + radius * Math.cos(angle),
          y + radius * Math.sin(angle),
        );
      }
    }
  });
  return path;
}

/** Joins randomly displaced grid nodes to a `density` share of their neighbours. */
function createRoadPath(tile: Tile, cellSize: number, density: number, seed: number): Path2D {
  function getNode(column: number, row: number): [number, number] {
    const x = column + GRID_SKEW * (computeNoise(column, row, seed) + 2 * Math.sin(row / 2));
    const y = row + GRID_SKEW * (computeNoise(column, row, seed + 1) + 2 * Math.sin(column / 3));
    return [x * cellSize - tile.x * TILE_SIZE, y * cellSize - tile.y * TILE_SIZE];
  }
  const path = new Path2D();
  visitCells(tile, cellSize, (column, row) => {
    const [x, y] = getNode(column, row);
    [getNode(column + 1, row), getNode(column, row + 1)].forEach(([endX, endY], direction) => {
      const noise = computeNoise(column, row, seed + 2 + direction);
      if (noise < density) {
        const bend = ((noise / density - 0.5) * cellSize) / STEPS_PER_CELL;
        path.moveTo(x, y);
        path.quadraticCurveTo((x + endX) / 2 + bend, (y + endY) / 2 + bend, endX, endY);
      }
    });
  });
  return path;
}

/** Draws invented parks, ponds and streets, which continue across tiles of one zoom. */
export function drawGeneratedTerrain(
  context: OffscreenCanvasRenderingContext2D,
  tile: Tile,
  palette: Palette,
): void {
  context.fillStyle = palette.mapPark;
  context.fill(createAreaPath(tile, 170, 0.55, tile.zoom));
  if (tile.zoom < 6) {
    return;
  }
  const isClose = tile.zoom >= 11;
  const roadLayers = [
    {cellSize: 34, density: isClose ? 0.72 : 0, width: 1.4, color: palette.mapStreet},
    {cellSize: 130, density: 0.85, width: isClose ? 3.5 : 1.4, color: palette.mapStreet},
    {cellSize: 460, density: 0.8, width: isClose ? 5 : 2, color: palette.mapHighway},
  ];
  context.lineCap = 'round';
  for (const {cellSize, density, width, color} of roadLayers) {
    context.strokeStyle = color;
    context.lineWidth = width;
    context.stroke(createRoadPath(tile, cellSize, density, tile.zoom + cellSize));
  }
  context.fillStyle = palette.mapWater;
  context.fill(createAreaPath(tile, 120, isClose ? 0.04 : 0, tile.zoom + 50));
}
