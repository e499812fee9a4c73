import {unwrapLongitude, type Bounds} from '../geo/coordinates';
import {
  projectMercator,
  projectToView,
  unprojectMercator,
  WORLD_SIZE_AT_ZOOM_ZERO,
  type Camera,
} from '../geo/mercator';
import {interpolateLinearly} from '../route/locateOnRoute';
import {clampToRange} from './easing';
import {FRAME, SNAPSHOT_VIEW_SIZE, type Point, type Rect} from './videoFormat';
import {locateOnPath, type VideoPath} from './videoPath';

/** A stretch of the travel during which the camera stays inside one map snapshot. */
export interface CameraSection {
  startProgress: number;
  area: Rect;
}

/** Rectangles are in the pixels of the overview frame. */
export interface CameraPlan {
  /** What the following camera shows, at evenly spaced values of progress. */
  viewports: Rect[];
  sections: CameraSection[];
}

const KEYFRAME_COUNT = 241;
const SMOOTHING_RADIUS = 22;
/** Magnifications of the overview, tried in order. The last one fits in a single section. */
const MAGNIFICATIONS = [3.2, 2.7, 2.3, 2, 1.7, 1.45, 1.15];
const MAX_SECTION_COUNT = 6;
/** A section's size relative to the viewport. */
const SECTION_SCALE = 1.45;
/** Where the camera aims to hold the marker, and the part of the frame that it must stay in. */
const MARKER_ANCHOR: Point = {x: 540, y: 940};
const MARKER_AREA: Rect = {x: 90, y: 480, width: 900, height: 860};

function smoothPoints(points: Point[]): Point[] {
  const windowSize = 2 * SMOOTHING_RADIUS + 1;
  return points.map((_, center) => {
    const mean = {x: 0, y: 0};
    for (let offset = -SMOOTHING_RADIUS; offset <= SMOOTHING_RADIUS; offset += 1) {
      const point = points[clampToRange(center + offset, 0, points.length - 1)];
      mean.x += point.x / windowSize;
      mean.y += point.y / windowSize;
    }
    return mean;
  });
}

function frameTarget(target: Point, magnification: number): Rect {
  const width = FRAME.width / magnification;
  const height = FRAME.height / magnification;
  return {
    x: clampToRange(target.x - MARKER_ANCHOR.x / magnification, 0, FRAME.width - width),
    y: clampToRange(target.y - MARKER_ANCHOR.y / magnification, 0, FRAME.height - height),
    width,
    height,
  };
}

/** Returns where `point` appears in a frame that shows `viewport`. */
export function projectToFrame(point: Point, viewport: Rect): Point {
  const scale = FRAME.width / viewport.width;
  return {x: (point.x - viewport.x) * scale, y: (point.y - viewport.y) * scale};
}

function isInside({x, y}: Point, rect: Rect): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

function uniteRects(a: Rect, b: Rect): Rect {
  const x = Math.min(a.x, b.x);
  const y = Math.min(a.y, b.y);
  const right = Math.max(a.x + a.width, b.x + b.width);
  return {x, y, width: right - x, height: Math.max(a.y + a.height, b.y + b.height) - y};
}

/** Returns `rect` resized about its centre. */
export function resizeRect(rect: Rect, width: number, height: number): Rect {
  return {
    x: rect.x + (rect.width - width) / 2,
    y: rect.y + (rect.height - height) / 2,
    width,
    height,
  };
}

export function interpolateRects(from: Rect, to: Rect, fraction: number): Rect {
  return {
    x: interpolateLinearly(from.x, to.x, fraction),
    y: interpolateLinearly(from.y, to.y, fraction),
    width: interpolateLinearly(from.width, to.width, fraction),
    height: interpolateLinearly(from.height, to.height, fraction),
  };
}

function splitIntoSections(viewports: Rect[]): CameraSection[] {
  const width = viewports[0].width * SECTION_SCALE;
  const height = viewports[0].height * SECTION_SCALE;
  const sections = [{startProgress: 0, area: viewports[0]}];
  viewports.slice(1).forEach((viewport, previousIndex) => {
    const section = sections[sections.length - 1];
    const area = uniteRects(section.area, viewport);
    if (area.width <= width && area.height <= height) {
      section.area = area;
    } else {
      sections.push({
        startProgress: previousIndex / (KEYFRAME_COUNT - 1),
        area: uniteRects(viewports[previousIndex], viewport),
      });
    }
  });
  return sections.map(section => ({...section, area: resizeRect(section.area, width, height)}));
}

/** Returns the closest camera that keeps the marker in view with few enough map snapshots. */
export function planCamera(path: VideoPath): CameraPlan {
  const positions = Array.from(
    {length: KEYFRAME_COUNT},
    (_, index) => locateOnPath(path, 'progress', index / (KEYFRAME_COUNT - 1)).point,
  );
  const targets = smoothPoints(smoothPoints(positions));
  const plans = MAGNIFICATIONS.map(magnification => {
    const viewports = targets.map(target => frameTarget(target, magnification));
    return {viewports, sections: splitIntoSections(viewports)};
  });
  const closestPlan = plans.find(
    ({viewports, sections}) =>
      sections.length <= MAX_SECTION_COUNT &&
      positions.every((point, index) =>
        isInside(projectToFrame(point, viewports[index]), MARKER_AREA),
      ),
  );
  return closestPlan ?? plans[plans.length - 1];
}

export function getFollowingViewport({viewports}: CameraPlan, progress: number): Rect {
  const position = progress * (viewports.length - 1);
  const index = Math.min(Math.floor(position), viewports.length - 2);
  return interpolateRects(viewports[index], viewports[index + 1], position - index);
}

/** Returns the map cameras to take snapshots at: the overview's, then each section's. */
export function listSnapshotCameras({overviewCamera}: VideoPath, plan: CameraPlan): Camera[] {
  const worldSize = WORLD_SIZE_AT_ZOOM_ZERO * 2 ** overviewCamera.zoom;
  const origin = projectMercator(overviewCamera.center);
  return [FRAME, ...plan.sections.map(section => section.area)].map(area => {
    const {lat, lon} = unprojectMercator({
      x: origin.x + (area.x + (area.width - FRAME.width) / 2) / worldSize,
      y: origin.y + (area.y + (area.height - FRAME.height) / 2) / worldSize,
    });
    return {
      center: {lat, lon: unwrapLongitude(lon, 0)},
      zoom: overviewCamera.zoom + Math.log2(SNAPSHOT_VIEW_SIZE.width / area.width),
    };
  });
}

/** Returns the part of the overview frame that a snapshot of `bounds` covers. */
export function projectBounds({overviewCamera}: VideoPath, bounds: Bounds): Rect {
  const lon = (bounds.west + bounds.east) / 2;
  const top = projectToView({lat: bounds.north, lon}, overviewCamera, FRAME);
  const bottom = projectToView({lat: bounds.south, lon}, overviewCamera, FRAME);
  const worldSize = WORLD_SIZE_AT_ZOOM_ZERO * 2 ** overviewCamera.zoom;
  const width = ((bounds.east - bounds.west) / 360) * worldSize;
  return {x: top.x - width / 2, y: top.y, width, height: bottom.y - top.y};
}
