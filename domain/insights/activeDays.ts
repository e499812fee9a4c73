import type {Dayjs} from 'dayjs';
import {toLocalTime} from '../format/dates';
import type {Trip} from '../trips/trip';

/** The distance on each active day. A key counts local days since 1 January 1970. */
export type DistancesByDay = ReadonlyMap<number, number>;

const MS_PER_DAY = 86_400_000;
/** A longer span is a wrong timestamp or a forgotten recording, not a month of travel. */
const MAX_CONTINUOUS_DAY_COUNT = 31;

function toDayIndex(time: number, utcOffsetMinutes: number): number {
  return Math.floor(toLocalTime(time, utcOffsetMinutes).valueOf() / MS_PER_DAY);
}

export function toLocalDate(dayIndex: number): Dayjs {
  return toLocalTime(dayIndex * MS_PER_DAY, 0);
}

export function getFirstDayIndex(year: number): number {
  return Date.UTC(year, 0, 1) / MS_PER_DAY;
}

function listTripDays({summary}: Trip): number[] {
  const firstDay = toDayIndex(summary.startAt, summary.utcOffsetMinutes);
  const lastDay = toDayIndex(summary.endAt, summary.utcOffsetMinutes);
  const dayCount = lastDay - firstDay + 1;
  return dayCount > MAX_CONTINUOUS_DAY_COUNT
    ? [firstDay, lastDay]
    : Array.from({length: dayCount}, (_, offset) => firstDay + offset);
}

/** Shares each trip's distance equally among the days that it spans, and keeps those in `year`. */
export function sumDistancesByDay(trips: readonly Trip[], year: number | null): DistancesByDay {
  const minDay = year === null ? -Infinity : getFirstDayIndex(year);
  const maxDay = year === null ? Infinity : getFirstDayIndex(year + 1) - 1;
  const distances = new Map<number, number>();
  for (const trip of trips) {
    const days = listTripDays(trip);
    for (const day of days.filter(candidate => candidate >= minDay && candidate <= maxDay)) {
      distances.set(day, (distances.get(day) ?? 0) + trip.summary.distanceM / days.length);
    }
  }
  return distances;
}

/** Returns the greatest number of consecutive active days. */
export function findLongestStreak(distancesByDay: DistancesByDay): number {
  let longestStreak = 0;
  for (const firstDay of distancesByDay.keys()) {
    if (!distancesByDay.has(firstDay - 1)) {
      let streak = 1;
      while (distancesByDay.has(firstDay + streak)) {
        streak++;
      }
      longestStreak = Math.max(longestStreak, streak);
    }
  }
  return longestStreak;
}
