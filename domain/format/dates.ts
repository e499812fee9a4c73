import dayjs, {type Dayjs} from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** Returns the wall-clock time at `utcOffsetMinutes`, independent of the phone's time zone. */
export function toLocalTime(time: number, utcOffsetMinutes: number): Dayjs {
  return dayjs.utc(time).add(utcOffsetMinutes, 'minute');
}

export function formatTime(time: number, utcOffsetMinutes: number): string {
  return toLocalTime(time, utcOffsetMinutes).format('HH:mm');
}

/** Returns "6 Sep 2026", "12–14 Sep 2026" or "30 Sep – 2 Oct 2026". */
export function formatDateRange(
  {startAt, endAt, utcOffsetMinutes}: {startAt: number; endAt: number; utcOffsetMinutes: number},
  {hasYear}: {hasYear: boolean} = {hasYear: true},
): string {
  const start = toLocalTime(startAt, utcOffsetMinutes);
  const end = toLocalTime(endAt, utcOffsetMinutes);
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
