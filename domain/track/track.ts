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

export function writeTrack(track: Track, sink: PointSink): void {
  for (const segment of track) {
    segment.forEach(point => sink.addPoint(point));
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
