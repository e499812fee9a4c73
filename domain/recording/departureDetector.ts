import {computeDistanceM, type LatLon} from '../geo/coordinates';

const DEPARTURE_DISTANCE_M = 150;
/** One distant fix may be a spike. */
const CONFIRMING_FIX_COUNT = 3;

/** Returns a function that takes the fixes of a pause, and stays true once the user has left. */
export function createDepartureDetector(): (position: LatLon) => boolean {
  let origin: LatLon | null = null;
  let distantFixCount = 0;
  return position => {
    origin ??= position;
    if (distantFixCount < CONFIRMING_FIX_COUNT) {
      const isDistant = computeDistanceM(origin, position) > DEPARTURE_DISTANCE_M;
      distantFixCount = isDistant ? distantFixCount + 1 : 0;
    }
    return distantFixCount >= CONFIRMING_FIX_COUNT;
  };
}
