import dayjs, {type Dayjs} from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export interface UtcOffsetChange {
  at: number;
  utcOffsetMinutes: number;
}

/** The time span of a trip or journey, with the UTC offsets that apply during it. */
export interface LocalPeriod {
  startAt: number;
  endAt: number;
  /** Applies until the first change. */
  utcOffsetMinutes: number;
  /** In time order: the start of each journey part whose offset differs from the one before. */
  utcOffsetChanges?: UtcOffsetChange[];
}

/** Returns the wall-clock time at `utcOffsetMinutes`, independent of the phone's time zone. */
export function toLocalTime(time: number, utcOffsetMinutes: number): Dayjs {
  return dayjs.utc(time + utcOffsetMinutes * 60_000);
}

/** Returns the wall-clock time at the UTC offset that `period` has at `time`. */
export function toPeriodTime(time: number, period: LocalPeriod): Dayjs {
  const latestChange = period.utcOffsetChanges?.filter(({at}) => at <= time).at(-1);
  return toLocalTime(time, (latestChange ?? period).utcOffsetMinutes);
}

/** Returns the local dates of the period's ends, earliest first. */
function getEndDates(period: LocalPeriod): Dayjs[] {
  // A journey that crosses the date line eastwards can end on an earlier date than it starts.
  return [period.startAt, period.endAt]
    .map(time => toPeriodTime(time, period).startOf('day'))
    .sort((first, second) => first.diff(second));
}

export function countLocalDays(period: LocalPeriod): number {
  const [start, end] = getEndDates(period);
  return end.diff(start, 'day') + 1;
}

export function formatTime(time: number, utcOffsetMinutes: number): string {
  return toLocalTime(time, utcOffsetMinutes).format('HH:mm');
}

/** Returns "6 Sep 2026", "12–14 Sep 2026" or "30 Sep – 2 Oct 2026". */
export function formatDateRange(
  period: LocalPeriod,
  {hasYear}: {hasYear: boolean} = {hasYear: true},
): string {
  const [start, end] = getEndDates(period);
  const isSameYear = start.isSame(end, 'year');
  const endText = end.format(hasYear || !isSameYear ? 'D MMM YYYY' : 'D MMM');
  if (start.isSame(end, 'day')) {
    return endText;
  }
  if (start.isSame(end, 'month')) {
    return `${start.date()}–${endText}`;
  }
  return `${start.format(isSameYear ? 'D MMM' : 'D MMM YYYY')} – ${endText}`;
}

/** Returns "just now", "5 min ago", "3 h ago" or "2 days ago". */
export function formatAge(ageMs: number): string {
  const minutes = Math.floor(ageMs / 60_000);
  if (minutes < 1) {
    return 'just now';
  }
  if (minutes < 60) {
    return `${minutes} min ago`;
  }
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? `${hours} h ago` : `${Math.floor(hours / 24)} days ago`;
}
