import {interpolateLinearly} from '@/domain/route/locateOnRoute';
import {projectToFrame} from '@/domain/video/cameraPlan';
import {FRAME, type Point} from '@/domain/video/videoFormat';
import {drawGradient, drawImage, drawLines} from '@/shared/graphics/painter';
import {applyOpacity} from '@/shared/theme/palettes';
import type {FrameContext} from './frameContext';

const HILLS = [
  {x: 190, y: 520, phase: 0.6, ringCount: 9},
  {x: 930, y: 1010, phase: 2.4, ringCount: 9},
  {x: 220, y: 1560, phase: 4.1, ringCount: 9},
  {x: 960, y: 130, phase: 5.2, ringCount: 7},
  {x: 1040, y: 1840, phase: 1.5, ringCount: 7},
];
const RING_SPACING = 42;
const RING_POINT_COUNT = 72;

/** Decorative contour lines in the overview frame, which make the camera's movement visible. */
const CONTOURS: Point[][] = HILLS.flatMap(({x, y, phase, ringCount}) =>
  Array.from({length: ringCount}, (_, ringIndex) =>
    Array.from({length: RING_POINT_COUNT + 1}, (_point, pointIndex) => {
      const angle = (pointIndex / RING_POINT_COUNT) * 2 * Math.PI;
      const ripple =
        0.1 * Math.sin(2 * angle + phase) + 0.06 * Math.sin(3 * angle + phase + ringIndex / 3);
      const radius = (ringIndex + 1) * RING_SPACING * (1 + ripple);
      return {x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle)};
    }),
  ),
);

function drawPlainBackground(context: FrameContext): void {
  const {scene, palette, mapStyle} = context;
  const colors = {
    standard: [palette.mapLand, palette.mapPark, palette.mapWater],
    satellite: [palette.mapWater, palette.mapPark, palette.mapWater],
    dark: [palette.mapLand, palette.mapWater, palette.mapLand],
  }[mapStyle];
  drawGradient(context, FRAME, colors);
  drawLines(
    context,
    CONTOURS.map(ring => ring.map(point => projectToFrame(point, scene.viewport))),
    {color: palette.primaryAction, opacity: 0.16, strokeWidth: 2.5},
  );
}

export function drawBackground(context: FrameContext): void {
  const {canvas, skia, scene, palette, mapImages} = context;
  if (mapImages.length === 0) {
    drawPlainBackground(context);
    return;
  }
  canvas.drawColor(skia.Color(palette.mapLand));
  const scale = FRAME.width / scene.viewport.width;
  for (const {snapshotIndex, opacity} of scene.mapLayers) {
    const {image, area} = mapImages[snapshotIndex];
    const position = projectToFrame(area, scene.viewport);
    const rect = {...position, width: area.width * scale, height: area.height * scale};
    drawImage(context, image, rect, {opacity});
  }
}

/** From the edge of the frame inwards. */
const SCRIM_OPACITIES = [0.55, 0.64, 0.74, 0.82, 0.82, 0.72, 0.44, 0.13, 0];
const SCRIM_HEIGHTS = {short: 580, tall: 740};

/** Fades the map behind the title and the stats, so that they read on any imagery. */
export function drawScrims(context: FrameContext, strength: number): void {
  if (strength <= 0) {
    return;
  }
  const {palette, scene} = context;
  const colors = SCRIM_OPACITIES.map(opacity =>
    applyOpacity(palette.background, opacity * strength),
  );
  const {short, tall} = SCRIM_HEIGHTS;
  const topHeight = interpolateLinearly(short, tall, scene.titleOpacity);
  drawGradient(context, {...FRAME, height: topHeight}, colors);
  const bottomHeight = interpolateLinearly(tall, short, scene.titleOpacity);
  const bottom = {...FRAME, y: FRAME.height - bottomHeight, height: bottomHeight};
  drawGradient(context, bottom, colors.reverse());
}
