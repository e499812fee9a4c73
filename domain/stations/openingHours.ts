import type {OpeningPeriod} from './station';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export interface OpeningHoursRow {
  days: string;
  hours: string;
}

function describeDay(periods: readonly OpeningPeriod[], weekday: number): string {
  const ranges = periods
    .filter(period => period.weekday === weekday)
    .map(({opensAt, closesAt}) => `${opensAt}–${closesAt}`)
    .sort();
  return ranges.join(', ') || 'Closed';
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
