import type {Route} from '../track/track';
import {
  getRouteEnds,
  interpolateLinearly,
  locateAtDistance,
  locateAtTime,
  type RouteAxis,
} from './locateOnRoute';

/**
 * Returns `count` values of `field`, evenly spaced along `axis` from the route's first sample to
 * its last. A missing elevation repeats the previous one; the result is empty when all are missing.
 */
export function sampleProfile(
  route: Route,
  field: 'altM' | 'speedMps',
  axis: RouteAxis,
  count: number,
): number[] {
  const ends = getRouteEnds(route);
  if (!ends) {
    return [];
  }
  const locate = axis === 't' ? locateAtTime : locateAtDistance;
  const values = Array.from({length: count}, (_, index) => {
    const fraction = index / Math.max(1, count - 1);
    return (
      locate(route, interpolateLinearly(ends.first[axis], ends.last[axis], fraction))?.[field] ??
      null
    );
  });
  const firstKnown = values.find(value => value !== null);
  if (firstKnown === undefined) {
    return [];
  }
  let previous = firstKnown;
  return values.map(value => {
    previous = value ?? previous;
    return previous;
  });
}
