import {joinMeasurement, measureDistance, type Units} from '@/domain/format/measurements';
import {DISTANCE_BAND_RANGES, type DistanceBand} from '@/domain/sharing/discoverIndex';

/** Returns "Under 5 km", "5–15 km" or "Over 200 km". */
export function formatDistanceBand(band: DistanceBand, units: Units): string {
  const {minM, maxM} = DISTANCE_BAND_RANGES[band];
  const min = measureDistance(minM, units, 0);
  if (maxM === Infinity) {
    return `Over ${joinMeasurement(min)}`;
  }
  const max = joinMeasurement(measureDistance(maxM, units, 0));
  return minM === 0 ? `Under ${max}` : `${min.value}–${max}`;
}
