import {findFirstIndex} from '../route/locateOnRoute';
import {getFollowingViewport, interpolateRects, resizeRect} from './cameraPlan';
import {computeFraction, easeBetween, easeInAndOut} from './easing';
import type {Storyboard, VideoChargeStop, VideoMoment} from './storyboard';
import {FRAME, type Rect} from './videoFormat';
import {locateOnPath, type PathPoint} from './videoPath';
import {measureRunningStat, type VideoStat} from './videoStats';
import {findArrivalTimeS, getProgress} from './videoTimeline';

export interface MapLayer {
  /** An index into the result of `listSnapshotCameras`. */
  snapshotIndex: number;
  opacity: number;
}

/** One frame. Positions are in the pixels of the overview frame; opacities and scales are 0 to 1. */
export interface Scene {
  viewport: Rect;
  /** From the bottom layer to the top one. */
  mapLayers: MapLayer[];
  marker: PathPoint;
  /** The number of path points that the line has passed. */
  passedCount: number;
  /** The phase of the marker's halo. */
  pulse: number;
  /** The opacity of the whole route, which the opening shows before the line draws itself. */
  routePreviewOpacity: number;
  titleOpacity: number;
  /** The opacity of the compact title and the running stats. */
  travelOpacity: number;
  summaryOpacity: number;
  stats: VideoStat[];
  pinnedMoments: VideoMoment[];
  card: {moment: VideoMoment; scale: number; elapsedFraction: number} | null;
  chargeStops: {chargeStop: VideoChargeStop; scale: number; labelOpacity: number}[];
}

const ZOOM_S = 1.3;
const FADE_S = 0.4;
const CHARGE_LABEL_S = 2.2;
const PULSE_S = 1.5;
/** The opening drifts from the whole overview to this part of it, and the closing drifts back. */
const DRIFT_VIEWPORT = resizeRect(FRAME, FRAME.width * 0.95, FRAME.height * 0.95);
/** How far the camera has zoomed in when a section's sharper snapshot starts to fade in. */
const SECTION_FADE_START = 0.7;

function listMapLayers(
  {camera: {sections}, timeline}: Storyboard,
  timeS: number,
  progress: number,
  closeness: number,
): MapLayer[] {
  const snapshotIndex = findFirstIndex(
    sections.length,
    index => sections[index].startProgress > progress,
  );
  const opacity = computeFraction(closeness, SECTION_FADE_START, 1);
  const enteredS = findArrivalTimeS(timeline, sections[snapshotIndex - 1].startProgress);
  const previousOpacity =
    snapshotIndex > 1 ? 1 - easeBetween(timeS, enteredS, enteredS + FADE_S) : 0;
  return [
    {snapshotIndex: 0, opacity: opacity < 1 ? 1 : 0},
    {snapshotIndex, opacity},
    {snapshotIndex: snapshotIndex - 1, opacity: previousOpacity * opacity},
  ].filter(layer => layer.opacity > 0);
}

function listChargeStops({chargeStops, timeline}: Storyboard, timeS: number): Scene['chargeStops'] {
  return chargeStops
    .map((chargeStop, index) => {
      const {arrivalS} = chargeStop;
      const nextArrivalS = chargeStops.at(index + 1)?.arrivalS ?? Infinity;
      const latestEndS = Math.min(nextArrivalS, timeline.travelEndS) + FADE_S;
      const labelEndS = Math.min(arrivalS + CHARGE_LABEL_S, latestEndS);
      return {
        chargeStop,
        scale: easeBetween(timeS, arrivalS - FADE_S, arrivalS),
        labelOpacity: easeInAndOut(timeS, arrivalS, labelEndS, FADE_S),
      };
    })
    .filter(({scale}) => scale > 0);
}

/** Returns the frame at `timeS`. The preview and the export both draw this. */
export function computeScene(storyboard: Storyboard, timeS: number): Scene {
  const {timeline, path, camera, moments, statNames} = storyboard;
  const {durationS, travelStartS, travelEndS} = timeline;
  const progress = getProgress(timeline, timeS);
  const {point: marker, passedCount} = locateOnPath(path, 'progress', progress);

  const zoomStartS = travelStartS - ZOOM_S;
  const zoomEndS = travelEndS + ZOOM_S;
  const closeness = easeInAndOut(timeS, zoomStartS, zoomEndS, ZOOM_S);
  const drift =
    computeFraction(timeS, 0, travelStartS) - computeFraction(timeS, travelEndS, durationS);
  const overview = interpolateRects(FRAME, DRIFT_VIEWPORT, drift);
  const moment = moments.find(({startS, endS}) => timeS >= startS && timeS < endS);

  return {
    viewport: interpolateRects(overview, getFollowingViewport(camera, progress), closeness),
    mapLayers: listMapLayers(storyboard, timeS, progress, closeness),
    marker,
    passedCount,
    pulse: (timeS % PULSE_S) / PULSE_S,
    routePreviewOpacity: 1 - easeBetween(timeS, zoomStartS, travelStartS),
    titleOpacity: 1 - easeInAndOut(timeS, zoomStartS + FADE_S, zoomEndS - FADE_S, FADE_S),
    travelOpacity: easeInAndOut(timeS, travelStartS - FADE_S, travelEndS + FADE_S, FADE_S),
    summaryOpacity: easeBetween(timeS, zoomEndS - 2 * FADE_S, zoomEndS),
    stats: statNames.map(name => measureRunningStat(name, storyboard, marker)),
    pinnedMoments: moments.filter(({endS}) => timeS >= endS - FADE_S),
    card: moment
      ? {
          moment,
          scale: easeInAndOut(timeS, moment.startS, moment.endS, FADE_S),
          elapsedFraction: computeFraction(timeS, moment.startS, moment.endS),
        }
      : null,
    chargeStops: listChargeStops(storyboard, timeS),
  };
}
