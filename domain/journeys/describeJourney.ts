import {toLocalTime} from '../format/dates';
import {formatCount} from '../format/measurements';
import type {TripSummary} from '../trips/trip';

/** Returns "Journey · 3 days", or "Journey · 2 trips" when it all happened on one day. */
export function describeJourney(
  {startAt, endAt, utcOffsetMinutes}: TripSummary,
  partCount: number,
): string {
  const firstDay = toLocalTime(startAt, utcOffsetMinutes).startOf('day');
  const dayCount = toLocalTime(endAt, utcOffsetMinutes).diff(firstDay, 'day') + 1;
  return `Journey · ${dayCount > 1 ? formatCount(dayCount, 'day') : formatCount(partCount, 'trip')}`;
}
