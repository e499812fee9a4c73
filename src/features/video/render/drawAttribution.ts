import {FRAME, SAFE_AREA, SNAPSHOT_VIEW_SIZE} from '@/domain/video/videoFormat';
import {drawText} from '@/shared/graphics/drawText';
import {drawGradient, drawImage} from '@/shared/graphics/painter';
import {CLIP_INTERSECT} from '@/shared/graphics/skiaEnums';
import {MAP_ATTRIBUTION_HEIGHT} from '@/shared/services/mapTypes';
import {applyOpacity} from '@/shared/theme/palettes';
import type {FrameContext} from './frameContext';

const STRIP_HEIGHT = (MAP_ATTRIBUTION_HEIGHT * FRAME.height) / SNAPSHOT_VIEW_SIZE.height;
const FADE_HEIGHT = 50;
/** The moving map fades out above this line, and the fixed strip fades in below it. */
const SEAM_Y = FRAME.height - STRIP_HEIGHT - FADE_HEIGHT;
/** Google's minimum of 12 points, on a screen that is 390 points wide. */
const TEXT_SIZE = 34;
const TEXT_HEIGHT = 40;

/** The moving camera crops the provider's logo and notices, so the snapshot's bottom stays fixed. */
function drawAttributionStrip(context: FrameContext): void {
  const {canvas, scene, mapImages, palette} = context;
  canvas.save();
  canvas.clipRect({...FRAME, y: SEAM_Y}, CLIP_INTERSECT, false);
  for (const {snapshotIndex, opacity} of scene.mapLayers) {
    drawImage(context, mapImages[snapshotIndex].image, FRAME, {opacity});
  }
  canvas.restore();
  drawGradient(
    context,
    {...FRAME, y: SEAM_Y - FADE_HEIGHT, height: 2 * FADE_HEIGHT},
    [0, 1, 0].map(opacity => applyOpacity(palette.background, opacity)),
  );
}

/** Story apps cover the strip, so the provider is also named inside the safe area. */
function drawAttributionText(context: FrameContext): void {
  const {mapAttribution: text, palette} = context;
  drawText(
    context,
    {x: SAFE_AREA.x, y: SAFE_AREA.y + SAFE_AREA.height - TEXT_HEIGHT},
    {
      spans: [{text, size: TEXT_SIZE, weight: 'medium', color: palette.foreground}],
      width: SAFE_AREA.width,
      align: 'right',
    },
  );
}

export function drawAttribution(context: FrameContext): void {
  if (context.mapImages.length > 0) {
    drawAttributionStrip(context);
    drawAttributionText(context);
  }
}
