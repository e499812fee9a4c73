import {countLocalDays, toPeriodTime, type LocalPeriod} from '@/domain/format/dates';

/** Returns "14:05", or "13 Sep, 14:05" on a trip that spans several days. */
export function formatTripTime(time: number, period: LocalPeriod): string {
  return toPeriodTime(time, period).format(countLocalDays(period) > 1 ? 'D MMM, HH:mm' : 'HH:mm');
}
