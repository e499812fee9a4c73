import {
  isHealthDataAvailable,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
  type WorkoutRouteLocation,
} from '@kingstinct/react-native-healthkit';
import {Platform} from 'react-native';
import type {TrackPoint} from '@/domain/track/track';
import type {HealthSource, Workout} from '@/shared/services/recordingServices';

const WORKOUT_TYPES: [Workout['activity'], WorkoutActivityType][] = [
  ['walking', WorkoutActivityType.walking],
  ['running', WorkoutActivityType.running],
  ['hiking', WorkoutActivityType.hiking],
];
const NO_LIMIT = 0;

function toTrackPoint(location: WorkoutRouteLocation): TrackPoint {
  return {
    t: location.date.getTime(),
    lat: location.latitude,
    lon: location.longitude,
    // Core Location marks an invalid altitude with a negative accuracy.
    altM: location.verticalAccuracy < 0 ? null : location.altitude,
    speedMps: location.speed,
    accuracyM: location.horizontalAccuracy,
  };
}

async function queryWorkouts(
  activity: Workout['activity'],
  workoutActivityType: WorkoutActivityType,
): Promise<Workout[]> {
  const samples = await queryWorkoutSamples({limit: NO_LIMIT, filter: {workoutActivityType}});
  return samples.map(sample => ({
    activity,
    startAt: sample.startDate.getTime(),
    endAt: sample.endDate.getTime(),
    readRoutes: async () =>
      (await sample.getWorkoutRoutes()).map(route => route.locations.map(toTrackPoint)),
  }));
}

export const healthSource: HealthSource = {
  // The library logs a warning when it is called on Android.
  isAvailable: () => Platform.OS === 'ios' && isHealthDataAvailable(),
  async listWorkouts() {
    await requestAuthorization({
      toRead: ['HKWorkoutTypeIdentifier', 'HKWorkoutRouteTypeIdentifier'],
    });
    const lists = await Promise.all(WORKOUT_TYPES.map(types => queryWorkouts(...types)));
    return lists.flat();
  },
};
