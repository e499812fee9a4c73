import type {OpeningPeriod} from './station';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export interface OpeningHoursRow {
  days: string;
  hours: string;
}

type TimeRange = Omit<OpeningPeriod, 'weekday'>;

const MINUTES_PER_DAY = 24 * 60;

function parseMinutes(timeOfDay: string): number {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return hours * 60 + minutes;
}

/** A range that ends at or before its start ends on the next day. */
function getEndMinutes({opensAt, closesAt}: TimeRange): number {
  return parseMinutes(closesAt) + (closesAt <= opensAt ? MINUTES_PER_DAY : 0);
}

/** Some operators split a day into ranges, each of which ends a minute before the next. */
function mergeRanges(ranges: TimeRange[]): TimeRange[] {
  const merged: TimeRange[] = [];
  for (const range of ranges.sort((a, b) => parseMinutes(a.opensAt) - parseMinutes(b.opensAt))) {
    const last = merged.at(-1);
    if (!last || parseMinutes(range.opensAt) > getEndMinutes(last) + 1) {
      merged.push({...range});
    } else if (getEndMinutes(range) > getEndMinutes(last)) {
      last.closesAt = range.closesAt;
    }
  }
  return merged;
}

function describeRange(range: TimeRange): string {
  const isWholeDay = range.opensAt === '00:00' && getEndMinutes(range) >= MINUTES_PER_DAY - 1;
  return isWholeDay ? 'Open 24 hours' : `${range.opensAt}–${range.closesAt}`;
}

function describeDay(periods: readonly OpeningPeriod[], weekday: number): string {
  const ranges = mergeRanges(periods.filter(period => period.weekday === weekday));
  return ranges.map(describeRange).join(', ') || 'Closed';
}

/** Returns a row for each run of weekdays with the same hours, from Monday to Sunday. */
export function describeOpeningHours(periods: readonly OpeningPeriod[]): OpeningHoursRow[] {
  const runs: {dayNames: string[]; hours: string}[] = [];
  WEEKDAY_NAMES.forEach((dayName, index) => {
    const hours = describeDay(periods, index + 1);
    const lastRun = runs.at(-1);
    if (lastRun?.hours === hours) {
      lastRun.dayNames.push(dayName);
    } else {
      runs.push({dayNames: [dayName], hours});
    }
  });
  return runs.map(({dayNames, hours}) => ({
    days: dayNames.length > 1 ? `${dayNames[0]}–${dayNames.at(-1)}` : dayNames[0],
    hours,
  }));
}
