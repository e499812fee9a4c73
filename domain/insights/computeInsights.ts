import {toLocalTime} from '../format/dates';
import {isJourney, sortByStartTime} from '../journeys/journey';
import {ACTIVITIES, type Activity, type Trip} from '../trips/trip';
import {findLongestStreak, sumDistancesByDay, type DistancesByDay} from './activeDays';
import {findPersonalBests, type PersonalBest} from './personalBests';

export interface ActivityInsights {
  activity: Activity;
  distanceM: number;
  bests: PersonalBest[];
}

export interface Insights {
  tripCount: number;
  distanceM: number;
  movingTimeS: number;
  ascentM: number;
  /** The activities that have a trip, longest distance first. */
  activities: ActivityInsights[];
  distancesByDay: DistancesByDay;
  longestStreakDayCount: number;
  /** In order of first visit. */
  countries: string[];
}

/** A journey's parts are counted, so the journey is not. */
function isCounted(trip: Trip): boolean {
  return trip.state === 'finished' && !isJourney(trip);
}

function getLocalYear({summary}: Trip): number {
  return toLocalTime(summary.startAt, summary.utcOffsetMinutes).year();
}

function sumStat(trips: readonly Trip[], name: 'distanceM' | 'movingTimeS' | 'ascentM'): number {
  return trips.reduce((sum, trip) => sum + trip.summary[name], 0);
}

function listCountries(trips: readonly Trip[]): string[] {
  return [...new Set(sortByStartTime(trips).flatMap(trip => trip.summary.countries))];
}

/** Returns the local years in which a trip started, latest first. */
export function listTripYears(trips: readonly Trip[]): number[] {
  return [...new Set(trips.filter(isCounted).map(getLocalYear))].sort(
    (first, second) => second - first,
  );
}

/** Summarises the trips that started in the local `year`, or all for null. It reads no track. */
export function computeInsights(allTrips: readonly Trip[], year: number | null): Insights {
  const countedTrips = allTrips.filter(isCounted);
  const trips = countedTrips.filter(trip => year === null || getLocalYear(trip) === year);
  const distancesByDay = sumDistancesByDay(countedTrips, year);
  const activities = ACTIVITIES.flatMap(activity => {
    const activityTrips = trips.filter(trip => trip.activity === activity);
    const distanceM = sumStat(activityTrips, 'distanceM');
    return activityTrips.length > 0
      ? [{activity, distanceM, bests: findPersonalBests(activityTrips)}]
      : [];
  });
  return {
    tripCount: trips.length,
    distanceM: sumStat(trips, 'distanceM'),
    movingTimeS: sumStat(trips, 'movingTimeS'),
    ascentM: sumStat(trips, 'ascentM'),
    activities: activities.sort((first, second) => second.distanceM - first.distanceM),
    distancesByDay,
    longestStreakDayCount: findLongestStreak(distancesByDay),
    countries: listCountries(trips),
  };
}
