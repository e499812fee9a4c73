import {toLocalTime} from '../format/dates';
import type {Activity, TripSummary} from '../trips/trip';

const ACTIVITY_NOUNS: Record<Activity, string> = {
  driving: 'drive',
  cycling: 'ride',
  running: 'run',
  walking: 'walk',
  hiking: 'hike',
};

function getDayPeriod(hour: number): string {
  if (hour < 5 || hour >= 22) {
    return 'Night';
  }
  if (hour < 12) {
    return 'Morning';
  }
  return hour < 18 ? 'Afternoon' : 'Evening';
}

/** Returns a title such as "Morning ride". */
export function suggestTitle(
  activity: Activity,
  {startAt, utcOffsetMinutes}: Pick<TripSummary, 'startAt' | 'utcOffsetMinutes'>,
): string {
  const hour = toLocalTime(startAt, utcOffsetMinutes).hour();
  return `${getDayPeriod(hour)} ${ACTIVITY_NOUNS[activity]}`;
}
