import {
  formatMoney,
  formatNumber,
  type Units,
  joinMeasurement,
  measureDistance,
} from '../format/measurements';
import {MIN_ESTIMATE_DISTANCE_M, type CurrencyTotal} from './consumption';

/** Returns "80", "80.5", or "?" for a missing reading. */
export function formatReading(reading: number | null): string {
  return reading === null ? '?' : formatNumber(reading, Number.isInteger(reading) ? 0 : 1);
}

/** Returns "€24.10" or "€24.10 + CHF 7.60". */
export function formatCosts(costs: readonly CurrencyTotal[]): string {
  const paidCosts = costs.filter(({amount}) => amount > 0);
  return paidCosts.map(({amount, currency}) => formatMoney(amount, currency)).join(' + ') || '–';
}

export function formatMinEstimateDistance(units: Units): string {
  return joinMeasurement(
    measureDistance(MIN_ESTIMATE_DISTANCE_M, units, units === 'metric' ? 0 : 1),
  );
}
