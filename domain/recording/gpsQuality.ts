import {MAX_ACCURACY_M} from '../track/pointFilter';

/** `weak` fixes are too inaccurate to be recorded. */
export type GpsQuality = 'searching' | 'weak' | 'fair' | 'good';

const MAX_GOOD_ACCURACY_M = 12;

/** `fix` is null when there is no recent one. */
export function rateGpsQuality(fix: {accuracyM: number | null} | null): GpsQuality {
  const accuracyM = fix?.accuracyM ?? 0;
  if (!fix || accuracyM < 0) {
    return 'searching';
  }
  if (accuracyM > MAX_ACCURACY_M) {
    return 'weak';
  }
  return accuracyM > MAX_GOOD_ACCURACY_M ? 'fair' : 'good';
}
