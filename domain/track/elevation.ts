import type {RouteSample, Slope} from './track';

const SMOOTHING_POINT_COUNT = 5;
const HYSTERESIS_M = 3;
const MIN_SLOPE_CHANGE_M = 30;
/** A dip shallower than this does not end a climb, nor a rise a descent. */
const SLOPE_REVERSAL_M = 10;

export interface ElevationStep {
  smoothedAltM: number | null;
  /** The change that counts as ascent or descent; 0 within the hysteresis. */
  acceptedChangeM: number;
}

/** Returns a function that takes the elevations of one segment in order. */
export function createElevationTracker(): (altM: number | null) => ElevationStep {
  const window: number[] = [];
  let smoothedAltM: number | null = null;
  let acceptedAltM: number | null = null;

  return altM => {
    if (altM === null) {
      return {smoothedAltM, acceptedChangeM: 0};
    }
    window.push(altM);
    if (window.length > SMOOTHING_POINT_COUNT) {
      window.shift();
    }
    smoothedAltM = window.reduce((sum, value) => sum + value) / window.length;
    // A receiver's first elevation is often far off, so only a mean of five points counts.
    if (window.length < SMOOTHING_POINT_COUNT) {
      return {smoothedAltM, acceptedChangeM: 0};
    }
    acceptedAltM ??= smoothedAltM;
    const changeM = smoothedAltM - acceptedAltM;
    if (Math.abs(changeM) < HYSTERESIS_M) {
      return {smoothedAltM, acceptedChangeM: 0};
    }
    acceptedAltM = smoothedAltM;
    return {smoothedAltM, acceptedChangeM: changeM};
  };
}

type ElevatedSample = RouteSample & {altM: number};

/** Finds the climbs when `direction` is 1, and the descents when it is -1. */
function findSlopesInDirection(samples: ElevatedSample[], direction: 1 | -1): Slope[] {
  const slopes: Slope[] = [];
  let [start] = samples;
  let peak = start;

  function getGainM(from: ElevatedSample, to: ElevatedSample): number {
    return (to.altM - from.altM) * direction;
  }

  function closeSlope(): void {
    const lengthM = peak.distanceM - start.distanceM;
    if (getGainM(start, peak) >= MIN_SLOPE_CHANGE_M && lengthM > 0) {
      const elevationChangeM = peak.altM - start.altM;
      const gradientPct = (100 * elevationChangeM) / lengthM;
      slopes.push({startDistanceM: start.distanceM, lengthM, elevationChangeM, gradientPct});
    }
  }

  for (const sample of samples) {
    if (getGainM(start, sample) <= 0 || getGainM(sample, peak) >= SLOPE_REVERSAL_M) {
      closeSlope();
      start = sample;
      peak = sample;
    } else if (getGainM(peak, sample) > 0) {
      peak = sample;
    }
  }
  closeSlope();
  return slopes;
}

/** Returns the climbs and descents of one segment, in order. */
export function findSlopes(segment: readonly RouteSample[]): Slope[] {
  const samples = segment.filter((sample): sample is ElevatedSample => sample.altM !== null);
  if (samples.length === 0) {
    return [];
  }
  return [...findSlopesInDirection(samples, 1), ...findSlopesInDirection(samples, -1)].sort(
    (first, second) => first.startDistanceM - second.startDistanceM,
  );
}
