import type {Steps} from '../collections/steps';
import type {LatLon} from '../geo/coordinates';
import {writeTrack, type Track, type TrackPoint} from '../track/track';
import {isInHiddenRadius, isNearLine} from './redactTrack';

type Line = [from: TrackPoint, to: TrackPoint];

/** Where and when a redacted trip shows nothing. */
export interface HiddenZone {
  ends: readonly LatLon[];
  removedLines: Line[];
}

/** A photo's own GPS position differs from the track's by up to this much. */
const CORRIDOR_HALF_WIDTH_M = 50;

/** Returns the lines between consecutive points of `track` that `visibleTrack` does not show. */
export function* findRemovedLinesInSteps(track: Track, visibleTrack: Track): Steps<Line[]> {
  const visiblePoints = new Set(visibleTrack.flat());
  const visibleStarts = new Set(visibleTrack.map(segment => segment[0]));
  const resumePoints = new Set(track.map(segment => segment[0]));
  const lines: Line[] = [];
  let from: TrackPoint | null = null;
  yield* writeTrack(track, {
    addPoint(to) {
      const isCut = visibleStarts.has(to) && !resumePoints.has(to);
      if (from && (isCut || !visiblePoints.has(from) || !visiblePoints.has(to))) {
        lines.push([from, to]);
      }
      from = to;
    },
    // The line across a pause counts too.
    endSegment() {},
  });
  return lines;
}

export function isInHiddenZone(location: LatLon & {t: number}, zone: HiddenZone): boolean {
  return (
    isInHiddenRadius(location, zone.ends) ||
    zone.removedLines.some(
      ([from, to]) =>
        (location.t >= from.t && location.t <= to.t) ||
        isNearLine(location, from, to, CORRIDOR_HALF_WIDTH_M),
    )
  );
}
