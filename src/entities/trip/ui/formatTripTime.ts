import {formatTime, toLocalTime} from '@/domain/format/dates';
import type {TripView} from '@/domain/trips/tripView';

/** Returns "14:05", or "13 Sep, 14:05" on a trip that spans several days. */
export function formatTripTime(time: number, {startAt, endAt, utcOffsetMinutes}: TripView): string {
  const start = toLocalTime(startAt, utcOffsetMinutes);
  return start.isSame(toLocalTime(endAt, utcOffsetMinutes), 'day')
    ? formatTime(time, utcOffsetMinutes)
    : toLocalTime(time, utcOffsetMinutes).format('D MMM, HH:mm');
}
