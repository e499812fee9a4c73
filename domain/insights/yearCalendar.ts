import {getFirstDayIndex, toLocalDate, type DistancesByDay} from './activeDays';

const MAX_INTENSITY = 3;
export const DAYS_PER_WEEK = 7;

export interface CalendarDay {
  weekIndex: number;
  /** 0 is Monday. */
  weekdayIndex: number;
  /** 0 without a trip, else from 1 to `MAX_INTENSITY`. */
  intensity: number;
}

export interface YearCalendar {
  days: CalendarDay[];
  weekCount: number;
  months: {label: string; weekIndex: number}[];
}

/** Lays out `year` in weeks. Intensity is by rank, so one long drive does not fade every walk. */
export function buildYearCalendar(year: number, distancesByDay: DistancesByDay): YearCalendar {
  const firstDay = getFirstDayIndex(year);
  const firstDate = toLocalDate(firstDay);
  const leadingDayCount = (firstDate.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const distances = Array.from({length: getFirstDayIndex(year + 1) - firstDay}, (_, offset) =>
    distancesByDay.get(firstDay + offset),
  );
  const sortedDistances = distances
    .filter(distanceM => distanceM !== undefined)
    .sort((first, second) => first - second);

  function getWeekIndex(dayOffset: number): number {
    return Math.floor((leadingDayCount + dayOffset) / DAYS_PER_WEEK);
  }

  function getIntensity(distanceM: number): number {
    const rank = sortedDistances.lastIndexOf(distanceM) + 1;
    return Math.ceil((rank * MAX_INTENSITY) / sortedDistances.length);
  }

  return {
    days: distances.map((distanceM, offset) => ({
      weekIndex: getWeekIndex(offset),
      weekdayIndex: (leadingDayCount + offset) % DAYS_PER_WEEK,
      intensity: distanceM === undefined ? 0 : getIntensity(distanceM),
    })),
    weekCount: getWeekIndex(distances.length - 1) + 1,
    months: Array.from({length: 12}, (_, monthIndex) => {
      const date = firstDate.month(monthIndex);
      return {label: date.format('MMM'), weekIndex: getWeekIndex(date.diff(firstDate, 'day'))};
    }),
  };
}
