import {countLocalDays, type LocalPeriod} from '../format/dates';
import {formatCount} from '../format/measurements';

/** Returns "Journey · 3 days", or "Journey · 2 trips" when it all happened on one day. */
export function describeJourney(period: LocalPeriod, partCount: number): string {
  const dayCount = countLocalDays(period);
  return `Journey · ${dayCount > 1 ? formatCount(dayCount, 'day') : formatCount(partCount, 'trip')}`;
}
