import {FRAME, SAFE_AREA, type Point} from '@/domain/video/videoFormat';
import type {VideoStat} from '@/domain/video/videoStats';
import {drawText, measureText, type TextBlock} from '@/shared/graphics/drawText';
import {drawBox, drawLines} from '@/shared/graphics/painter';
import {CLIP_INTERSECT} from '@/shared/graphics/skiaEnums';
import {drawBolt} from './drawPins';
import {BLACK, type FrameContext} from './frameContext';

const RUNNING_STATS_Y = 1380;
const LABEL_HEIGHT = 38;
const COLUMN_GAP = 36;
const SUMMARY = {x: SAFE_AREA.x, y: 1204, width: SAFE_AREA.width, height: 312};
const SUMMARY_PADDING = 44;
const SUMMARY_RISE = 40;
const LOGO_SIZE = 52;
const PROFILE = {x: SAFE_AREA.x, y: 1604, width: SAFE_AREA.width, height: 110};

interface StatRow extends Point {
  width: number;
  opacity: number;
}

function buildValue(context: FrameContext, {value, unit}: VideoStat, size: number): TextBlock {
  const {foreground, foregroundMuted} = context.palette;
  return {
    spans: [
      {text: value, size, weight: 'black', color: foreground},
      {text: ` ${unit}`, size: size * 0.46, weight: 'medium', color: foregroundMuted},
    ],
    width: FRAME.width,
  };
}

function drawStatRow(context: FrameContext, stats: VideoStat[], row: StatRow, size: number): void {
  const {foreground: color} = context.palette;
  const {opacity} = row;
  const width = row.width / stats.length;
  stats.forEach((stat, index) => {
    const x = row.x + index * width;
    const text = stat.label.toUpperCase();
    drawText(
      context,
      {x, y: row.y},
      {
        spans: [{text, size: 28, weight: 'bold', color, letterSpacing: 2}],
        width,
        opacity: 0.75 * opacity,
      },
    );
    drawText(context, {x, y: row.y + LABEL_HEIGHT}, {...buildValue(context, stat, size), opacity});
  });
}

/** Returns the font size, at most `maxSize`, at which each final figure fits its column. */
function fitValueSize(context: FrameContext, rowWidth: number, maxSize: number): number {
  const {summaryStats} = context.storyboard;
  const columnWidth = rowWidth / summaryStats.length - COLUMN_GAP;
  const widths = summaryStats.map(
    stat => measureText(context, buildValue(context, stat, maxSize)).width,
  );
  return Math.floor(maxSize * Math.min(1, columnWidth / Math.max(...widths)));
}

export function drawRunningStats(context: FrameContext): void {
  const {stats, travelOpacity: opacity} = context.scene;
  if (opacity > 0 && stats.length > 0) {
    const row = {x: SAFE_AREA.x, y: RUNNING_STATS_Y, width: SAFE_AREA.width, opacity};
    drawStatRow(context, stats, row, fitValueSize(context, row.width, 80));
  }
}

function drawSignature(context: FrameContext, {x, y}: Point): void {
  const {palette} = context;
  const logo = {x, y, width: LOGO_SIZE, height: LOGO_SIZE};
  drawBox(context, logo, 16, {color: palette.accent});
  drawBolt(context, {x: x + LOGO_SIZE / 2, y: y + LOGO_SIZE / 2}, 14, palette.headerBackground);
  drawText(
    context,
    {x: x + LOGO_SIZE + 18, y: y + 4},
    {spans: [{text: 'Wayvolt', size: 38, weight: 'black', color: palette.foreground}], width: 300},
  );
}

export function drawSummary(context: FrameContext): void {
  const {canvas, skia, scene, storyboard, palette} = context;
  if (scene.summaryOpacity <= 0) {
    return;
  }
  const layerPaint = skia.Paint();
  layerPaint.setAlphaf(scene.summaryOpacity);
  // Native Skia reads a plain object that is passed as the layer's bounds after freeing it.
  const layerBounds = skia.XYWHRect(0, SUMMARY.y - 80, FRAME.width, SUMMARY.height + 200);
  canvas.saveLayer(layerPaint, layerBounds);
  layerPaint.dispose();
  canvas.translate(0, -SUMMARY_RISE * (1 - scene.summaryOpacity));

  const x = SUMMARY.x + SUMMARY_PADDING;
  const width = SUMMARY.width - 2 * SUMMARY_PADDING;
  const signatureY = SUMMARY.y + SUMMARY.height - LOGO_SIZE - 30;
  if (storyboard.summaryStats.length > 0) {
    drawBox(context, {...SUMMARY, y: SUMMARY.y + 10}, 48, {
      color: BLACK,
      opacity: 0.2,
      blurSigma: 18,
    });
    drawBox(context, SUMMARY, 48, {color: palette.card});
    drawBox(context, {x, y: signatureY - 28, width, height: 2}, 0, {color: palette.divider});
    const row = {x, y: SUMMARY.y + 42, width, opacity: 1};
    drawStatRow(context, storyboard.summaryStats, row, fitValueSize(context, width, 84));
  }
  drawSignature(context, {x, y: signatureY});
  canvas.restore();
}

/** Draws the elevation profile, filled as far as the marker has travelled. */
export function drawProfile(context: FrameContext): void {
  const {canvas, scene, storyboard, palette} = context;
  const opacity = 1 - scene.routePreviewOpacity;
  if (storyboard.profile.length === 0 || opacity <= 0) {
    return;
  }
  const bottom = PROFILE.y + PROFILE.height;
  const line = storyboard.profile.map((elevation, index, {length}) => ({
    x: PROFILE.x + (index / (length - 1)) * PROFILE.width,
    y: bottom - 12 - elevation * (PROFILE.height - 12),
  }));
  const area = [{x: PROFILE.x, y: bottom}, ...line, {x: PROFILE.x + PROFILE.width, y: bottom}];
  drawLines(context, [area], {color: palette.foreground, opacity: 0.12 * opacity});
  canvas.save();
  const passedWidth = PROFILE.width * scene.marker.progress;
  canvas.clipRect({...FRAME, x: PROFILE.x, width: passedWidth}, CLIP_INTERSECT, true);
  drawLines(context, [area], {color: palette.routeLine, opacity: 0.3 * opacity});
  drawLines(context, [line], {color: palette.routeLine, opacity, strokeWidth: 5});
  canvas.restore();
}
