import {joinMeasurement, measureProximity, type Units} from '@/domain/format/measurements';
import {MIN_VISIBLE_ROUTE_LENGTH_M} from '@/domain/sharing/redactTrip';

/** Tells the owner why nothing of a route of `distanceM` is left for others to see. */
export function describeMissingRoute(distanceM: number, units: Units): string {
  const minLength = joinMeasurement(measureProximity(MIN_VISIBLE_ROUTE_LENGTH_M, units));
  return distanceM < MIN_VISIBLE_ROUTE_LENGTH_M
    ? `Others see no route, because it is shorter than ${minLength}.`
    : 'Others see no route, because all of it is close to a start or finish.';
}
