import {runSteps, type Steps} from '../collections/steps';
import {
  computeDistanceM,
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
  unwrapLongitude,
  type LatLon,
} from '../geo/coordinates';
import {writeTrack, type Track, type TrackPoint} from '../track/track';

export const HIDDEN_END_LENGTH_M = 400;
export const HIDDEN_RADIUS_M = 200;

/** Thumbnails round coordinates to about 1 m, which must not move a point into the radius. */
const ROUNDING_MARGIN_M = 2;
/** Shorter steps are GPS jitter, which would use up the hidden length without any travel. */
const MIN_STEP_M = 15;
const BAND_MARGIN_M = 500;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the real start and end of `track`; none for an empty track. */
export function findTrackEnds(track: Track): TrackPoint[] {
  const segments = track.filter(segment => segment.length > 0);
  return segments.length === 0 ? [] : [segments[0][0], segments.at(-1)!.at(-1)!];
}

export function isInHiddenRadius(position: LatLon, ends: readonly LatLon[]): boolean {
  const radiusM = HIDDEN_RADIUS_M + ROUNDING_MARGIN_M;
  // The latitude difference rules out nearly every point without trigonometry.
  return ends.some(
    end =>
      Math.abs(position.lat - end.lat) * METERS_PER_DEGREE <= radiusM &&
      computeDistanceM(position, end) <= radiusM,
  );
}

/** Returns the distance from `position` to the straight line between `from` and `to`. */
function computeDistanceToLineM(position: LatLon, from: LatLon, to: LatLon): number {
  const lonScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
  const fromX = (unwrapLongitude(from.lon, position.lon) - position.lon) * lonScale;
  const fromY = from.lat - position.lat;
  const stepX = (unwrapLongitude(to.lon, from.lon) - from.lon) * lonScale;
  const stepY = to.lat - from.lat;
  const projection = -(fromX * stepX + fromY * stepY) / (stepX * stepX + stepY * stepY || 1);
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(fromX + fraction * stepX, fromY + fraction * stepY) * METERS_PER_DEGREE;
}

export function isNearLine(
  position: LatLon,
  from: LatLon,
  to: LatLon,
  maxDistanceM: number,
): boolean {
  // The latitudes rule out nearly every line without trigonometry.
  const margin = maxDistanceM / METERS_PER_DEGREE;
  const isNorthOfLine = position.lat > from.lat + margin && position.lat > to.lat + margin;
  const isSouthOfLine = position.lat < from.lat - margin && position.lat < to.lat - margin;
  return (
    !isNorthOfLine && !isSouthOfLine && computeDistanceToLineM(position, from, to) <= maxDistanceM
  );
}

/** Returns `track` from the first point that is `HIDDEN_END_LENGTH_M` of travel from its start. */
function removeStart(track: Track): Track {
  let travelledM = 0;
  for (const [segmentIndex, segment] of track.entries()) {
    let lastCounted = segment[0];
    for (const [pointIndex, point] of segment.entries()) {
      const stepM = computeDistanceM(lastCounted, point);
      if (travelledM + stepM >= HIDDEN_END_LENGTH_M) {
        return [segment.slice(pointIndex), ...track.slice(segmentIndex + 1)];
      }
      if (stepM >= Math.max(MIN_STEP_M, point.accuracyM ?? 0)) {
        travelledM += stepM;
        lastCounted = point;
      }
    }
  }
  return [];
}

function reverseTrack(track: Track): Track {
  return track.map(segment => [...segment].reverse()).reverse();
}

/**
 * Returns a function that lists the `ends` that can hide part of a line. It keeps its result while
 * the lines stay in one band of latitude, so that a journey does not test every end at every point.
 */
function createEndFilter(ends: readonly LatLon[]): (from: LatLon, to: LatLon) => LatLon[] {
  const bandMargin = BAND_MARGIN_M / METERS_PER_DEGREE;
  const radius = (HIDDEN_RADIUS_M + ROUNDING_MARGIN_M) / METERS_PER_DEGREE;
  let south = Infinity;
  let north = -Infinity;
  let bandEnds: LatLon[] = [];
  return (from, to) => {
    const minLat = Math.min(from.lat, to.lat) - radius;
    const maxLat = Math.max(from.lat, to.lat) + radius;
    if (minLat <= south || maxLat >= north) {
      south = minLat - bandMargin;
      north = maxLat + bandMargin;
      bandEnds = ends.filter(end => end.lat >= south && end.lat <= north);
    }
    return bandEnds;
  };
}

/** Removes the points within the hidden radius, and every line that passes through it. */
function* splitAroundEnds(track: Track, ends: readonly LatLon[]): Steps<Track> {
  const pieces: Track = [];
  const listCloseEnds = createEndFilter(ends);
  let previous: TrackPoint | null = null;
  yield* writeTrack(track, {
    addPoint(point) {
      const closeEnds = listCloseEnds(previous ?? point, point);
      if (isInHiddenRadius(point, closeEnds)) {
        previous = null;
        return;
      }
      const from = previous;
      if (!from || closeEnds.some(end => isNearLine(end, from, point, HIDDEN_RADIUS_M))) {
        pieces.push([]);
      }
      pieces[pieces.length - 1].push(point);
      previous = point;
    },
    endSegment() {
      previous = null;
    },
  });
  return pieces;
}

/**
 * Returns the points of the filtered `track` that others may see: none in its first or last 400 m,
 * and none within 200 m of `ends`. A journey passes the ends of all its parts.
 */
export function* redactTrackInSteps(track: Track, ends: readonly LatLon[]): Steps<Track> {
  const trimmed = reverseTrack(removeStart(reverseTrack(removeStart(track))));
  const pieces = yield* splitAroundEnds(trimmed, ends);
  return pieces.filter(segment => segment.length > 1);
}

export function redactTrack(track: Track, ends: readonly LatLon[] = findTrackEnds(track)): Track {
  return runSteps(redactTrackInSteps(track, ends));
}
