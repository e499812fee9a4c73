import type {Steps} from '../collections/steps';
import type {LatLon} from '../geo/coordinates';

export interface TrackPoint extends LatLon {
  /** Milliseconds since the Unix epoch, as are all times of a trip. */
  t: number;
  altM: number | null;
  /** The device's speed; null when it gave none. */
  speedMps: number | null;
  accuracyM: number | null;
}

/** Segments in time order. A manual pause starts a new segment. */
export type Track = TrackPoint[][];

export interface Stop extends LatLon {
  startAt: number;
  endAt: number;
}

/** A continuous climb or descent. */
export interface Slope {
  startDistanceM: number;
  lengthM: number;
  /** Negative for a descent. */
  elevationChangeM: number;
  gradientPct: number;
}

export interface RouteSample extends LatLon {
  t: number;
  /** Distance travelled since the start of the route. */
  distanceM: number;
  /** Smoothed elevation. */
  altM: number | null;
  speedMps: number;
  /** True when a signal gap precedes this sample; that line is drawn dashed. */
  isAfterGap: boolean;
}

/** What maps, charts, replay and video draw: a track reduced to a few thousand samples. */
export interface Route {
  segments: RouteSample[][];
  stops: Stop[];
  slopes: Slope[];
}

/** One stage of the pipeline that filters and analyses a track, live or stored. */
export interface PointSink {
  addPoint(point: TrackPoint): void;
  endSegment(): void;
}

export const STEP_POINT_COUNT = 2_500;

export function countPoints(lines: readonly (readonly unknown[])[]): number {
  return lines.reduce((sum, line) => sum + line.length, 0);
}

export function* writeTrack(track: Track, sink: PointSink): Steps<void> {
  const totalCount = countPoints(track);
  let doneCount = 0;
  for (const segment of track) {
    for (const point of segment) {
      if (doneCount > 0 && doneCount % STEP_POINT_COUNT === 0) {
        yield doneCount / totalCount;
      }
      sink.addPoint(point);
      doneCount++;
    }
    sink.endSegment();
  }
}

/** Returns the segments that have a timed point, ordered by the first of those. */
export function sortSegments(segments: Track): Track {
  return segments
    .map(segment => ({segment, startAt: segment.find(point => point.t >= 0)?.t ?? NaN}))
    .filter(({startAt}) => !Number.isNaN(startAt))
    .sort((first, second) => first.startAt - second.startAt)
    .map(({segment}) => segment);
}
