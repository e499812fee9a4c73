import {projectToFrame} from '@/domain/video/cameraPlan';
import type {Point} from '@/domain/video/videoFormat';
import type {PathPoint} from '@/domain/video/videoPath';
import {drawCircle, drawLines} from '@/shared/graphics/painter';
import {BLACK, WHITE, type FrameContext} from './frameContext';

const LINE_WIDTH = 12;
const CASING_WIDTH = 22;
const DOT_RADIUS = 22;
const DOT_BORDER_WIDTH = 7;

/** Returns the frame positions of each run of `points` that is joined by `line`. */
function collectLines(
  {scene}: FrameContext,
  points: readonly PathPoint[],
  line: PathPoint['line'],
): Point[][] {
  const lines: Point[][] = [];
  for (let index = 1; index < points.length; index += 1) {
    if (points[index].line === line) {
      if (points[index - 1].line !== line) {
        lines.push([projectToFrame(points[index - 1], scene.viewport)]);
      }
      lines[lines.length - 1].push(projectToFrame(points[index], scene.viewport));
    }
  }
  return lines;
}

function drawPath(context: FrameContext, points: readonly PathPoint[], opacity: number): void {
  const {routeLine: color, background} = context.palette;
  drawLines(
    context,
    collectLines(context, points, 'solid'),
    {color: background, opacity: 0.75 * opacity, strokeWidth: CASING_WIDTH},
    {color, opacity, strokeWidth: LINE_WIDTH},
  );
  drawLines(context, collectLines(context, points, 'dashed'), {
    color,
    opacity,
    strokeWidth: LINE_WIDTH - 3,
    dashIntervals: [6, 18],
  });
}

export function drawDot(context: FrameContext, center: Point, color: string, radius: number): void {
  const shadowCenter = {x: center.x, y: center.y + 4};
  drawCircle(context, shadowCenter, radius + 2, {color: BLACK, opacity: 0.3, blurSigma: 6});
  drawCircle(context, center, radius, {color: WHITE});
  drawCircle(context, center, Math.max(0, radius - DOT_BORDER_WIDTH), {color});
}

export function drawRoute(context: FrameContext): void {
  const {scene, storyboard, palette} = context;
  const {points} = storyboard.path;
  const listVertices = (pointCount: number): PathPoint[] =>
    points.slice(0, pointCount).filter(({isVertex}) => isVertex);
  if (scene.routePreviewOpacity > 0) {
    drawPath(context, listVertices(points.length), scene.routePreviewOpacity);
  }
  drawPath(context, [...listVertices(scene.passedCount), scene.marker], 1);
  drawDot(
    context,
    projectToFrame(points[0], scene.viewport),
    palette.statusAvailable,
    DOT_RADIUS - 3,
  );
}

export function drawMarker(context: FrameContext): void {
  const {scene, palette} = context;
  const center = projectToFrame(scene.marker, scene.viewport);
  const scale = 1 - scene.routePreviewOpacity;
  drawCircle(context, center, DOT_RADIUS + 56 * scene.pulse, {
    color: palette.routeLine,
    opacity: 0.45 * (1 - scene.pulse) * scale,
  });
  drawDot(context, center, palette.routeLine, DOT_RADIUS * scale);
}
