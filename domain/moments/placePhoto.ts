import {computeDistanceM, type LatLon} from '../geo/coordinates';
import {decodePreviewRoute} from '../track/previewRoute';
import type {Track} from '../track/track';
import type {Trip} from '../trips/trip';
import type {MomentPlacement} from './moment';
import {getCaptureTime, type PhotoMetadata} from './photoMetadata';

function findMinimum<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  return items.reduce((best, item) => (getCost(item) < getCost(best) ? item : best));
}

/** Returns how long before or after the trip `time` is; 0 during it. */
function computeTimeOutsideMs(time: number, {summary}: Trip): number {
  return Math.max(0, summary.startAt - time, time - summary.endAt);
}

/** Returns the part nearest to `time`. `parts` must not be empty. */
export function findNearestPart(parts: readonly Trip[], time: number): Trip {
  return findMinimum(parts, part => computeTimeOutsideMs(time, part));
}

function computeDistanceToPartM(position: LatLon, {summary}: Trip): number {
  return decodePreviewRoute(summary.previewRoute)
    .flat()
    .reduce((minM, point) => Math.min(minM, computeDistanceM(position, point)), Infinity);
}

/** Returns the part of a journey nearest to the photo in time, else in space, else the first. */
export function findPartForPhoto(parts: readonly Trip[], metadata: PhotoMetadata): Trip {
  return findMinimum(parts, part => {
    const takenAt = getCaptureTime(metadata, part.summary.utcOffsetMinutes);
    if (takenAt !== null) {
      return computeTimeOutsideMs(takenAt, part);
    }
    return metadata.position ? computeDistanceToPartM(metadata.position, part) : 0;
  });
}

/** Returns the track point nearest in time to `takenAt`, or null outside the track's time window. */
export function placeByTime(track: Track, takenAt: number): MomentPlacement | null {
  const points = track.flat();
  if (points.length === 0 || takenAt < points[0].t || takenAt > points[points.length - 1].t) {
    return null;
  }
  const {lat, lon} = findMinimum(points, point => Math.abs(point.t - takenAt));
  return {lat, lon, placedBy: 'time'};
}
