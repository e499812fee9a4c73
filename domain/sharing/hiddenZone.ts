import type {LatLon} from '../geo/coordinates';
import type {Track, TrackPoint} from '../track/track';
import {computeDistanceToLineM, isInHiddenRadius} from './redactTrack';

type Line = [from: TrackPoint, to: TrackPoint];

/** Where and when a redacted trip shows nothing. */
export interface HiddenZone {
  ends: readonly LatLon[];
  removedLines: Line[];
}

/** A photo's own GPS position differs from the track's by up to this much. */
const CORRIDOR_HALF_WIDTH_M = 50;

/** Returns the lines between consecutive points of `track` that `visibleTrack` does not show. */
export function findRemovedLines(track: Track, visibleTrack: Track): Line[] {
  const visiblePoints = new Set(visibleTrack.flat());
  const visibleStarts = new Set(visibleTrack.map(segment => segment[0]));
  const resumePoints = new Set(track.map(segment => segment[0]));
  const points = track.flat();
  const lines: Line[] = [];
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    const isCut = visibleStarts.has(to) && !resumePoints.has(to);
    if (isCut || !visiblePoints.has(from) || !visiblePoints.has(to)) {
      lines.push([from, to]);
    }
  }
  return lines;
}

export function isInHiddenZone(location: LatLon & {t: number}, zone: HiddenZone): boolean {
  return (
    isInHiddenRadius(location, zone.ends) ||
    zone.removedLines.some(
      ([from, to]) =>
        (location.t >= from.t && location.t <= to.t) ||
        computeDistanceToLineM(location, from, to) <= CORRIDOR_HALF_WIDTH_M,
    )
  );
}
