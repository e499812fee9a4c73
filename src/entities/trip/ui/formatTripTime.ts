import {countLocalDays, toPeriodTime, type LocalPeriod} from '@/domain/format/dates';

/** Returns "14:05", or "13 Sep, 14:05" unless the whole trip lies on that day. */
export function formatTripTime(time: number, period: LocalPeriod): string {
  const localTime = toPeriodTime(time, period);
  const isOnlyDay =
    countLocalDays(period) === 1 && localTime.isSame(toPeriodTime(period.startAt, period), 'day');
  return localTime.format(isOnlyDay ? 'HH:mm' : 'D MMM, HH:mm');
}
