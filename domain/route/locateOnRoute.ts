import {RADIANS_PER_DEGREE, unwrapLongitude, type LatLon} from '../geo/coordinates';
import type {Route, RouteSample} from '../track/track';

/** A sample field that never decreases along a route. */
export type RouteAxis = 't' | 'distanceM';

/** Returns the first index in `[0, length)` that satisfies the monotonic `predicate`, or `length`. */
export function findFirstIndex(length: number, predicate: (index: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

export function interpolateLinearly(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

function interpolateSamples(from: RouteSample, to: RouteSample, fraction: number): RouteSample {
  if (fraction <= 0) {
    return from;
  }
  if (fraction >= 1) {
    return to;
  }
  return {
    lat: interpolateLinearly(from.lat, to.lat, fraction),
    lon: unwrapLongitude(
      interpolateLinearly(from.lon, unwrapLongitude(to.lon, from.lon), fraction),
      0,
    ),
    t: interpolateLinearly(from.t, to.t, fraction),
    distanceM: interpolateLinearly(from.distanceM, to.distanceM, fraction),
    altM:
      from.altM === null || to.altM === null
        ? (from.altM ?? to.altM)
        : interpolateLinearly(from.altM, to.altM, fraction),
    speedMps: interpolateLinearly(from.speedMps, to.speedMps, fraction),
    isAfterGap: to.isAfterGap,
  };
}

function locateOnAxis(route: Route, axis: RouteAxis, value: number): RouteSample | null {
  let previousEnd: RouteSample | null = null;
  for (const segment of route.segments.filter(samples => samples.length > 0)) {
    if (value < segment[0][axis]) {
      return previousEnd ? {...previousEnd, [axis]: value, speedMps: 0} : segment[0];
    }
    previousEnd = segment[segment.length - 1];
    if (value <= previousEnd[axis]) {
      const index = findFirstIndex(segment.length, candidate => segment[candidate][axis] >= value);
      const from = segment[Math.max(0, index - 1)];
      const to = segment[index];
      const span = to[axis] - from[axis];
      return span === 0 ? to : interpolateSamples(from, to, (value - from[axis]) / span);
    }
  }
  return previousEnd;
}

/**
 * Returns the position at time `t`, clamped to the route's ends; null for an empty route. During a
 * pause it is the end of the preceding segment, at speed 0.
 */
export function locateAtTime(route: Route, t: number): RouteSample | null {
  return locateOnAxis(route, 't', t);
}

/** Returns the first position at `distanceM`, clamped to the route's ends; null for an empty route. */
export function locateAtDistance(route: Route, distanceM: number): RouteSample | null {
  return locateOnAxis(route, 'distanceM', distanceM);
}

/** Returns the position on the route's line nearest to `position`; null for an empty route. */
export function locateNearest(route: Route, position: LatLon): RouteSample | null {
  // An equirectangular plane centred on `position` ranks nearby candidates correctly.
  const lonScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
  let nearest: RouteSample | null = null;
  let nearestSquaredDistance = Infinity;
  for (const segment of route.segments) {
    for (let index = 0; index < segment.length; index += 1) {
      const from = segment[Math.max(0, index - 1)];
      const to = segment[index];
      const fromX = (unwrapLongitude(from.lon, position.lon) - position.lon) * lonScale;
      const fromY = from.lat - position.lat;
      const deltaX = (unwrapLongitude(to.lon, from.lon) - from.lon) * lonScale;
      const deltaY = to.lat - from.lat;
      const squaredLength = deltaX * deltaX + deltaY * deltaY;
      const projection = squaredLength > 0 ? -(fromX * deltaX + fromY * deltaY) / squaredLength : 0;
      const fraction = Math.max(0, Math.min(1, projection));
      const squaredDistance = (fromX + deltaX * fraction) ** 2 + (fromY + deltaY * fraction) ** 2;
      if (squaredDistance < nearestSquaredDistance) {
        nearestSquaredDistance = squaredDistance;
        nearest = interpolateSamples(from, to, fraction);
      }
    }
  }
  return nearest;
}

/** Returns the first and last sample; null for an empty route. */
export function getRouteEnds(route: Route): {first: RouteSample; last: RouteSample} | null {
  const first = locateAtTime(route, -Infinity);
  const last = locateAtTime(route, Infinity);
  return first && last && {first, last};
}
