import {MAX_TRACK_POINT_COUNT} from '@/domain/limits';
import {findDuplicateTrip} from '@/domain/recording/findDuplicateTrip';
import {EmptyTrackError} from '@/domain/track/summarizeTrack';
import {sortSegments} from '@/domain/track/track';
import {saveTrackAsTrip} from '@/entities/trip/model/saveTrackAsTrip';
import type {AppContainer} from '@/shared/container/appContainer';
import {yieldToEventLoop} from '@/shared/lib/yieldToEventLoop';
import type {Workout} from '@/shared/services/recordingServices';

export type WorkoutOutcome = 'imported' | 'duplicate' | 'no-route' | 'too-long' | 'failed';

async function importWorkout(container: AppContainer, workout: Workout): Promise<WorkoutOutcome> {
  if (findDuplicateTrip(container.repositories.trips.list(), workout)) {
    return 'duplicate';
  }
  try {
    const track = sortSegments(await workout.readRoutes());
    if (track.flat().length > MAX_TRACK_POINT_COUNT) {
      return 'too-long';
    }
    await saveTrackAsTrip(container, track, {activity: workout.activity, source: 'health'});
    return 'imported';
  } catch (error) {
    return error instanceof EmptyTrackError ? 'no-route' : 'failed';
  }
}

/** Imports the newest workouts first. One failure does not affect the others, nor does an abort. */
export async function importWorkouts(
  container: AppContainer,
  signal: AbortSignal,
  onProgress: (doneCount: number, totalCount: number) => void,
): Promise<WorkoutOutcome[]> {
  const workouts = await container.services.healthSource.listWorkouts();
  const outcomes: WorkoutOutcome[] = [];
  for (const workout of [...workouts].sort((first, second) => second.startAt - first.startAt)) {
    if (signal.aborted) {
      break;
    }
    onProgress(outcomes.length, workouts.length);
    await yieldToEventLoop();
    outcomes.push(await importWorkout(container, workout));
  }
  return outcomes;
}
