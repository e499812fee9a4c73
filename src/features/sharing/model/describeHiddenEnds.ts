import {joinMeasurement, measureProximity, type Units} from '@/domain/format/measurements';
import {HIDDEN_END_LENGTH_M, HIDDEN_RADIUS_M} from '@/domain/sharing/redactTrack';
import {MIN_VISIBLE_ROUTE_LENGTH_M} from '@/domain/sharing/redactTrip';

function formatLength(lengthM: number, units: Units): string {
  return joinMeasurement(measureProximity(lengthM, units));
}

export function describeHiddenEnds(units: Units): string {
  return `Others don't see the first and last ${formatLength(HIDDEN_END_LENGTH_M, units)} or anything within ${formatLength(HIDDEN_RADIUS_M, units)} of either end. Images and videos follow this too.`;
}

/** Tells the owner why nothing of a route of `distanceM` is left for others to see. */
export function describeMissingRoute(distanceM: number, units: Units): string {
  return distanceM < MIN_VISIBLE_ROUTE_LENGTH_M
    ? `Others see no route, because it is shorter than ${formatLength(MIN_VISIBLE_ROUTE_LENGTH_M, units)}.`
    : 'Others see no route, because all of it is close to a start or finish.';
}
