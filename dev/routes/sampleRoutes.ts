import type {Track} from '@/domain/track/track';
import type {Workout} from '@/shared/services/recordingServices';
import {generateTrack, offsetPosition, type TrackOptions} from './generateTrack';

const ZURICH_STATION = {lat: 47.3769, lon: 8.5417, altM: 408};
const HOUR_MS = 3_600_000;

type SampleRoute = Omit<TrackOptions, 'startAt'>;

/** Each starts where the simulated phone is. */
export const SAMPLE_ROUTES = {
  'Ride to Baden': {
    speedMps: 6.5,
    waypoints: [
      ZURICH_STATION,
      {lat: 47.3925, lon: 8.5075, altM: 402},
      {lat: 47.4085, lon: 8.4405, altM: 455, stopS: 180},
      {lat: 47.4733, lon: 8.3081, altM: 385},
    ],
  },
  'Drive to Bern': {
    speedMps: 27,
    waypoints: [
      ZURICH_STATION,
      {lat: 47.4388, lon: 8.3475, altM: 410},
      {lat: 47.3215, lon: 7.9105, altM: 430, stopS: 900},
      {lat: 46.948, lon: 7.4474, altM: 540},
    ],
  },
  'Hike up the Uetliberg': {
    speedMps: 1.2,
    waypoints: [
      ZURICH_STATION,
      {lat: 47.3668, lon: 8.5085, altM: 450, stopS: 240},
      {lat: 47.3496, lon: 8.4913, altM: 869},
    ],
  },
  '1 km walk with a stop': {
    speedMps: 1.4,
    curvature: 0,
    stopJitterM: 4,
    waypoints: [
      ZURICH_STATION,
      {...offsetPosition(ZURICH_STATION, 0, -500), stopS: 600},
      offsetPosition(ZURICH_STATION, -500, -500),
    ],
  },
} satisfies Record<string, SampleRoute>;

export type SampleRouteName = keyof typeof SAMPLE_ROUTES;

export function generateSampleRoute(name: SampleRouteName, startAt: number = 0): Track {
  return generateTrack({...SAMPLE_ROUTES[name], startAt});
}

/** Returns a hike, a walk and a treadmill run, which has no route. */
export function createSampleWorkouts(): Workout[] {
  const createWorkout = (
    activity: Workout['activity'],
    startTime: string,
    routeName?: SampleRouteName,
  ): Workout => {
    const startAt = Date.parse(startTime);
    const readRoutes = async (): Promise<Track> =>
      routeName ? generateSampleRoute(routeName, startAt) : [];
    return {activity, startAt, endAt: startAt + 2 * HOUR_MS, readRoutes};
  };
  return [
    createWorkout('hiking', '2026-05-09T07:30:00Z', 'Hike up the Uetliberg'),
    createWorkout('walking', '2026-05-12T16:10:00Z', '1 km walk with a stop'),
    createWorkout('running', '2026-05-14T17:00:00Z'),
  ];
}
