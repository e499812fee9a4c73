import simplify from 'simplify-js';
import {computeBounds} from '../geo/coordinates';
import {fitPaddedCamera, projectToView, type Camera} from '../geo/mercator';
import {findFirstIndex, interpolateLinearly, locateAtDistance} from '../route/locateOnRoute';
import type {Route, RouteSample} from '../track/track';
import {computeFraction} from './easing';
import {FRAME, type Point} from './videoFormat';

/** A position in the pixels of the overview frame, which shows the whole route. */
export interface PathPoint extends Point {
  /** The share of the animation's travel before this point, from 0 to 1. */
  progress: number;
  /** How the line from the previous point is drawn. */
  line: 'solid' | 'dashed' | 'none';
  /** False where the line looks the same without this point. */
  isVertex: boolean;
  distanceM: number;
  altM: number | null;
  speedMps: number;
  /** Running totals. They are estimates, which the video scales to the trip's own totals. */
  movingTimeS: number;
  ascentM: number;
}

export interface VideoPath {
  overviewCamera: Camera;
  points: PathPoint[];
}

/** Every route is resampled to about this many points, so a frame's cost does not depend on it. */
const PATH_POINT_COUNT = 900;
/** Leaves room for the title above the route and the summary below it. */
const OVERVIEW_PADDING = {top: 610, right: 140, bottom: 790, left: 140};
/** The marker crosses the space between two segments this much faster than it travels. */
const JUMP_SPEED_FACTOR = 3;
const MIN_SPEED_MPS = 0.5;
/** Under half a pixel at the camera's closest. */
const VERTEX_TOLERANCE = 0.15;

function resampleSegment(segment: RouteSample[], stepM: number): RouteSample[] {
  const route: Route = {segments: [segment], stops: [], slopes: []};
  const startM = segment[0].distanceM;
  const endM = segment[segment.length - 1].distanceM;
  const stepCount = Math.max(1, Math.round((endM - startM) / stepM));
  return Array.from({length: stepCount + 1}, (_, index) =>
    locateAtDistance(route, interpolateLinearly(startM, endM, index / stepCount))!,
  );
}

function appendPoint(points: PathPoint[], point: PathPoint): void {
  const previous = points.at(-1);
  if (!previous) {
    points.push(point);
    return;
  }
  const isJump = point.line === 'none';
  const length = Math.hypot(point.x - previous.x, point.y - previous.y);
  const stepM = isJump ? 0 : point.distanceM - previous.distanceM;
  const riseM =
    isJump || point.altM === null || previous.altM === null ? 0 : point.altM - previous.altM;
  points.push({
    ...point,
    progress: previous.progress + length / (isJump ? JUMP_SPEED_FACTOR : 1),
    movingTimeS: previous.movingTimeS + stepM / Math.max(MIN_SPEED_MPS, point.speedMps),
    ascentM: previous.ascentM + Math.max(0, riseM),
  });
}

/** Returns the points that shape the line, with both ends of each solid or dashed run. */
function findVertices(points: PathPoint[]): Set<Point> {
  const runs: PathPoint[][] = [];
  points.forEach((point, index) => {
    if (point.line !== points[index - 1]?.line) {
      runs.push(index > 0 ? [points[index - 1]] : []);
    }
    runs[runs.length - 1].push(point);
  });
  return new Set(runs.flatMap(run => simplify(run, VERTEX_TOLERANCE, true)));
}

/** Returns null when `route` has no length. The framing depends on nothing but `route`. */
export function buildVideoPath(route: Route): VideoPath | null {
  const segments = route.segments.filter(segment => segment.length > 1);
  const lengthM = segments.reduce(
    (sumM, segment) => sumM + segment[segment.length - 1].distanceM - segment[0].distanceM,
    0,
  );
  const bounds = computeBounds(segments.flat());
  if (!bounds || lengthM <= 0) {
    return null;
  }
  const overviewCamera = fitPaddedCamera(bounds, FRAME, OVERVIEW_PADDING);
  const points: PathPoint[] = [];
  for (const segment of segments) {
    resampleSegment(segment, lengthM / PATH_POINT_COUNT).forEach((sample, index) =>
      appendPoint(points, {
        ...projectToView(sample, overviewCamera, FRAME),
        line: index === 0 ? 'none' : sample.isAfterGap ? 'dashed' : 'solid',
        distanceM: sample.distanceM,
        altM: sample.altM,
        speedMps: sample.speedMps,
        isVertex: true,
        progress: 0,
        movingTimeS: 0,
        ascentM: 0,
      }),
    );
  }
  const totalLength = points[points.length - 1].progress;
  const vertices = findVertices(points);
  return {
    overviewCamera,
    points: points.map(point => ({
      ...point,
      isVertex: vertices.has(point),
      progress: computeFraction(point.progress, 0, totalLength),
    })),
  };
}

/** Returns the position where `axis` reaches `value`, and the number of points before it. */
export function locateOnPath(
  {points}: VideoPath,
  axis: 'progress' | 'distanceM',
  value: number,
): {point: PathPoint; passedCount: number} {
  const passedCount = findFirstIndex(points.length - 1, index => points[index][axis] >= value);
  const from = points[Math.max(0, passedCount - 1)];
  const to = points[passedCount];
  const fraction = computeFraction(value, from[axis], to[axis]);
  const point = {
    ...to,
    x: interpolateLinearly(from.x, to.x, fraction),
    y: interpolateLinearly(from.y, to.y, fraction),
    progress: interpolateLinearly(from.progress, to.progress, fraction),
    distanceM: interpolateLinearly(from.distanceM, to.distanceM, fraction),
  };
  return {point, passedCount};
}
