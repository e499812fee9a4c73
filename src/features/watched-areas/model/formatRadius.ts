import {joinMeasurement, measureDistance, type Units} from '@/domain/format/measurements';

/** A radius is a whole number of kilometres, which needs a decimal only in miles. */
export function formatRadius(radiusKm: number, units: Units): string {
  return joinMeasurement(measureDistance(radiusKm * 1000, units, units === 'metric' ? 0 : 1));
}
