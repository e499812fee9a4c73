import type {Route} from '../track/track';
import {getRouteEnds} from './locateOnRoute';

/** Concatenates `routes`, given in time order, with distances running on from each to the next. */
export function joinRoutes(routes: readonly Route[]): Route {
  if (routes.length === 1) {
    return routes[0];
  }
  const joined: Route = {segments: [], stops: [], slopes: []};
  for (const route of routes) {
    const offsetM = getRouteEnds(joined)?.last.distanceM ?? 0;
    for (const segment of route.segments) {
      joined.segments.push(
        segment.map(sample => ({...sample, distanceM: sample.distanceM + offsetM})),
      );
    }
    joined.stops.push(...route.stops);
    joined.slopes.push(
      ...route.slopes.map(slope => ({...slope, startDistanceM: slope.startDistanceM + offsetM})),
    );
  }
  return joined;
}
