import type {MapStyle} from '@/shared/services/mapTypes';
import {darkPalette, lightPalette, type Palette} from '@/shared/theme/palettes';
import {drawGeneratedTerrain, TILE_SIZE, type Tile} from './drawGeneratedTerrain';
import {countries, lakes, rivers, towns, type Outline} from './geography';

const PALETTES: Record<MapStyle, Palette> = {
  standard: lightPalette,
  dark: darkPalette,
  satellite: {
    ...darkPalette,
    mapLand: '#56613F',
    mapPark: '#33492D',
    mapWater: '#12344A',
    mapStreet: '#7C8068',
    mapHighway: '#A39D84',
    foregroundMuted: '#FFFFFF',
  },
};

const PIXEL_RATIO = 2;
const LABEL_CELL_SIZE = 128;
// The coast is accurate to a few kilometres. Widening the land keeps coastal routes ashore.
const COAST_WIDTH_IN_WORLDS = 1 / 8_000;

function createPath(outlines: Outline[], {x, y, zoom}: Tile): Path2D {
  const scale = 2 ** zoom;
  const margin = COAST_WIDTH_IN_WORLDS * scale;
  const path = new Path2D();
  for (const {points, min, max} of outlines) {
    const isOutside =
      max.x * scale < x - margin ||
      min.x * scale > x + 1 + margin ||
      max.y * scale < y - margin ||
      min.y * scale > y + 1 + margin;
    if (!isOutside) {
      points.forEach((point, index) => {
        const wrapsAround = index > 0 && Math.abs(point.x - points[index - 1].x) > 0.5;
        const method = index === 0 || wrapsAround ? 'moveTo' : 'lineTo';
        path[method]((point.x * scale - x) * TILE_SIZE, (point.y * scale - y) * TILE_SIZE);
      });
    }
  }
  return path;
}

/** Labels the largest town of each cell, unless the label would collide or leave the tile. */
function drawTowns(context: OffscreenCanvasRenderingContext2D, tile: Tile, palette: Palette): void {
  const scale = 2 ** tile.zoom;
  const labels: {x: number; y: number}[] = [];
  context.font = '500 12px Roboto, sans-serif';
  context.textAlign = 'center';
  context.lineWidth = 3;
  context.strokeStyle = palette.mapLand;
  context.fillStyle = palette.foregroundMuted;
  for (const town of towns.slice(0, 4 * scale * scale)) {
    const x = (town.x * scale - tile.x) * TILE_SIZE;
    const y = (town.y * scale - tile.y) * TILE_SIZE;
    const isInside = x >= 0 && x < TILE_SIZE && y >= 0 && y < TILE_SIZE;
    if (isInside && labels.every(label => Math.hypot(label.x - x, label.y - y) > LABEL_CELL_SIZE)) {
      labels.push({x, y});
      const inset = context.measureText(town.name).width / 2 + 4;
      const position = [
        Math.max(inset, Math.min(TILE_SIZE - inset, x)),
        Math.max(16, Math.min(TILE_SIZE - 6, y)),
      ] as const;
      context.strokeText(town.name, ...position);
      context.fillText(town.name, ...position);
    }
  }
}

export function drawTile(tile: Tile, mapStyle: MapStyle): ImageBitmap {
  const palette = PALETTES[mapStyle];
  const canvas = new OffscreenCanvas(TILE_SIZE * PIXEL_RATIO, TILE_SIZE * PIXEL_RATIO);
  const context = canvas.getContext('2d', {willReadFrequently: true})!;
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.lineJoin = 'round';

  const land = createPath(countries, tile);
  context.fillStyle = context.strokeStyle = palette.mapLand;
  context.lineWidth = COAST_WIDTH_IN_WORLDS * 2 ** tile.zoom * TILE_SIZE;
  context.fill(land);
  context.stroke(land);

  context.globalCompositeOperation = 'source-atop';
  drawGeneratedTerrain(context, tile, palette);
  context.fillStyle = context.strokeStyle = palette.mapWater;
  context.lineWidth = Math.max(1, tile.zoom - 6);
  context.stroke(createPath(rivers, tile));
  context.fill(createPath(lakes, tile));
  context.strokeStyle = `${palette.foregroundMuted}55`;
  context.lineWidth = 1;
  context.stroke(land);

  context.globalCompositeOperation = 'destination-over';
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  context.globalCompositeOperation = 'source-over';
  drawTowns(context, tile, palette);
  return canvas.transferToImageBitmap();
}
