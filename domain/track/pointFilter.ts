import {runSteps, type Steps} from '../collections/steps';
import {quantizePoint} from './chunkCodec';
import {
  createSpikeFilter,
  ELEVATION_SPIKE_RULE,
  POSITION_SPIKE_RULE,
  TIME_SPIKE_RULE,
} from './spikeFilter';
import {writeTrack, type PointSink, type Track, type TrackPoint} from './track';

export const MAX_ACCURACY_M = 30;
const MAX_TIME = Date.UTC(2200, 0, 1);
const MAX_ABSOLUTE_ALTITUDE_M = 100_000;
const MAX_SPEED_MPS = 10_000;

function isUsable({t, lat, lon, accuracyM}: TrackPoint): boolean {
  // Receivers without a fix report 0, 0.
  const hasPosition = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  const isAccurate = accuracyM === null || (accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M);
  return hasPosition && isAccurate && t >= 0 && t <= MAX_TIME;
}

/** Rounding 0.54 m/s down to the stored 0.5 would turn slow walking into standing. */
function roundSpeedUp(speedMps: number): number {
  return Math.ceil(Math.round(speedMps * 1000) / 100) / 10;
}

/** Returns `point` as it is stored, or null when its position, accuracy or time is unusable. */
export function normalizePoint(point: TrackPoint): TrackPoint | null {
  if (!isUsable(point)) {
    return null;
  }
  const {altM, speedMps} = point;
  return quantizePoint({
    ...point,
    altM: altM !== null && Math.abs(altM) <= MAX_ABSOLUTE_ALTITUDE_M ? altM : null,
    speedMps:
      speedMps !== null && speedMps >= 0 && speedMps <= MAX_SPEED_MPS
        ? roundSpeedUp(speedMps)
        : null,
  });
}

function createTimeOrderFilter(output: PointSink): PointSink {
  let previousTime = -Infinity;
  return {
    addPoint(point) {
      if (point.t > previousTime) {
        previousTime = point.t;
        output.addPoint(point);
      }
    },
    endSegment: output.endSegment,
  };
}

/** Passes on the points that the track rules keep, at the stored precision. */
export function createPointFilter(output: PointSink): PointSink {
  const elevationFilter = createSpikeFilter(ELEVATION_SPIKE_RULE, output);
  const positionFilter = createSpikeFilter(POSITION_SPIKE_RULE, elevationFilter);
  const timeFilter = createSpikeFilter(TIME_SPIKE_RULE, createTimeOrderFilter(positionFilter));
  return {
    addPoint(point) {
      const normalized = normalizePoint(point);
      if (normalized) {
        timeFilter.addPoint(normalized);
      }
    },
    endSegment: timeFilter.endSegment,
  };
}

/** Returns the points of `track` that the rules keep, without empty segments. */
export function* filterTrackInSteps(track: Track): Steps<Track> {
  const filtered: Track = [[]];
  yield* writeTrack(
    track,
    createPointFilter({
      addPoint: point => filtered[filtered.length - 1].push(point),
      endSegment: () => filtered.push([]),
    }),
  );
  return filtered.filter(segment => segment.length > 0);
}

export function filterTrack(track: Track): Track {
  return runSteps(filterTrackInSteps(track));
}
