import {
  computeDistanceM,
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
  type LatLon,
} from '@/domain/geo/coordinates';
import {interpolateLinearly} from '@/domain/route/locateOnRoute';
import type {Track, TrackPoint} from '@/domain/track/track';
import {createSeededRandom} from './seededRandom';

export interface Waypoint extends LatLon {
  /** Defaults to 420 m. */
  altM?: number;
  /** Seconds to stand here. */
  stopS?: number;
}

export interface TrackOptions {
  waypoints: Waypoint[];
  startAt: number;
  /** The mean speed while moving. */
  speedMps: number;
  seed?: number;
  /** Seconds between points; defaults to 1. Above 30, every interval is a signal gap. */
  intervalS?: number;
  /** The exact number of points; overrides `intervalS`. */
  pointCount?: number;
  /** How far the path bends between waypoints, from 0 (straight) to 1. Defaults to 0.5. */
  curvature?: number;
  /** The largest position error on each axis while standing; defaults to 2 m. */
  stopJitterM?: number;
  hasDeviceSpeed?: boolean;
}

const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
const DEFAULT_ALT_M = 420;
const VERTICES_PER_LEG = 160;
const BEND_COUNTS = [1, 2, 3, 5, 9, 16];
const SPEED_VARIATION = 0.18;

interface Vertex extends LatLon {
  altM: number;
  elapsedS: number;
}

export function offsetPosition(origin: LatLon, northM: number, eastM: number): LatLon {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lon: origin.lon + eastM / (METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}

/** Returns a smooth random function that is 0 at the fractions 0 and 1, and about ±1 between. */
function createWave(getRandom: () => number): (fraction: number) => number {
  const amplitudes = BEND_COUNTS.map(count => (getRandom() * 2 - 1) / count ** 0.9);
  return fraction =>
    BEND_COUNTS.reduce(
      (sum, count, index) => sum + amplitudes[index] * Math.sin(Math.PI * count * fraction),
      0,
    );
}

function buildPath(options: TrackOptions, getRandom: () => number): Vertex[] {
  const {waypoints, speedMps, curvature = 0.5} = options;
  const path: Vertex[] = [{altM: DEFAULT_ALT_M, ...waypoints[0], elapsedS: 0}];
  waypoints.forEach((from, index) => {
    const arrival = path[path.length - 1];
    if (from.stopS) {
      path.push({...arrival, elapsedS: arrival.elapsedS + from.stopS});
    }
    const to: Waypoint | undefined = waypoints[index + 1];
    const [bend, relief, pace] = [0, 1, 2].map(() => createWave(getRandom));
    const lonScale = Math.cos(from.lat * RADIANS_PER_DEGREE);
    for (let step = 1; to && step <= VERTICES_PER_LEG; step++) {
      const fraction = step / VERTICES_PER_LEG;
      const offset = 0.25 * curvature * bend(fraction);
      const reliefM = curvature * Math.min(80, computeDistanceM(from, to) / 100) * relief(fraction);
      const position = {
        lat:
          interpolateLinearly(from.lat, to.lat, fraction) - offset * (to.lon - from.lon) * lonScale,
        lon:
          interpolateLinearly(from.lon, to.lon, fraction) +
          (offset * (to.lat - from.lat)) / lonScale,
      };
      const previous = path[path.length - 1];
      const stepSpeedMps = speedMps * (1 + SPEED_VARIATION * pace(fraction));
      path.push({
        ...position,
        altM: interpolateLinearly(arrival.altM, to.altM ?? DEFAULT_ALT_M, fraction) + reliefM,
        elapsedS: previous.elapsedS + computeDistanceM(previous, position) / stepSpeedMps,
      });
    }
  });
  return path;
}

/** Returns a one-segment track through two or more waypoints. The same seed gives the same track. */
export function generateTrack(options: TrackOptions): Track {
  const {startAt, seed = 1, intervalS = 1, stopJitterM = 2, hasDeviceSpeed = true} = options;
  const getRandom = createSeededRandom(seed);
  const getNoise = (amplitude: number): number => (getRandom() * 2 - 1) * amplitude;
  const path = buildPath(options, getRandom);
  const durationS = path[path.length - 1].elapsedS;
  const pointCount = options.pointCount ?? Math.round(durationS / intervalS) + 1;
  const stepS = options.pointCount ? durationS / (pointCount - 1) : intervalS;
  const drift = {northM: 0, eastM: 0, upM: 0};
  let vertexIndex = 1;

  const points = Array.from({length: pointCount}, (_, index): TrackPoint => {
    const elapsedS = Math.min(durationS, index * stepS);
    while (vertexIndex < path.length - 1 && path[vertexIndex].elapsedS < elapsedS) {
      vertexIndex++;
    }
    const [from, to] = [path[vertexIndex - 1], path[vertexIndex]];
    const fraction = (elapsedS - from.elapsedS) / (to.elapsedS - from.elapsedS);
    const speedMps = computeDistanceM(from, to) / (to.elapsedS - from.elapsedS);
    const jitterM = speedMps === 0 ? stopJitterM : 0;
    // A receiver's error wanders slowly instead of changing at random with each fix.
    drift.northM = 0.98 * drift.northM + getNoise(0.25);
    drift.eastM = 0.98 * drift.eastM + getNoise(0.25);
    drift.upM = 0.98 * drift.upM + getNoise(0.15);
    return {
      t: Math.round(startAt + index * stepS * 1000),
      ...offsetPosition(
        {
          lat: interpolateLinearly(from.lat, to.lat, fraction),
          lon: interpolateLinearly(from.lon, to.lon, fraction),
        },
        drift.northM + getNoise(jitterM),
        drift.eastM + getNoise(jitterM),
      ),
      altM: interpolateLinearly(from.altM, to.altM, fraction) + drift.upM,
      speedMps: hasDeviceSpeed ? speedMps * (1 + getNoise(0.02)) : null,
      accuracyM: 5 + getNoise(1),
    };
  });
  return [points];
}
