import countryToCurrency from 'country-to-currency';
import type {Trip} from '../trips/trip';
import type {ChargeStop} from './chargeStop';

const CURRENCIES_BY_COUNTRY: Record<string, string> = countryToCurrency;
const FALLBACK_CURRENCY = 'EUR';
const MS_PER_MINUTE = 60_000;

/** Returns the currency of the trip's latest charge, else of its country, else of any charge. */
export function guessChargeCurrency(trip: Trip, chargeStops: readonly ChargeStop[]): string {
  const latestFirst = [...chargeStops].sort((first, second) => second.at - first.at);
  return (
    latestFirst.find(({tripId}) => tripId === trip.id)?.currency ??
    CURRENCIES_BY_COUNTRY[trip.summary.countries[0]] ??
    latestFirst.at(0)?.currency ??
    FALLBACK_CURRENCY
  );
}

/** Returns `now` while the trip is recording, else its midpoint, so that the charge counts. */
export function guessChargeTime({state, summary}: Trip, now: number): number {
  return state === 'finished' ? Math.round((summary.startAt + summary.endAt) / 2) : now;
}

/** Returns the part that is under way or last ended at `time`. `parts` are in time order. */
export function findPartAtTime(parts: readonly Trip[], time: number): Trip {
  return parts.filter(part => part.summary.startAt <= time).at(-1) ?? parts[0];
}

/**
 * `pickedTime` comes from a picker that showed `pickerOffsetMinutes`. Returns the time at which the
 * picked wall-clock reading occurs in the part that it falls in. `parts` are in time order.
 */
export function resolvePickedTime(
  parts: readonly Trip[],
  pickedTime: number,
  pickerOffsetMinutes: number,
): number {
  const getTimeInPart = ({summary}: Trip): number =>
    pickedTime + (pickerOffsetMinutes - summary.utcOffsetMinutes) * MS_PER_MINUTE;
  const startedParts = parts.filter(part => part.summary.startAt <= getTimeInPart(part));
  return getTimeInPart(startedParts.at(-1) ?? parts[0]);
}
