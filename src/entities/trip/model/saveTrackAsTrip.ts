import {suggestTitle} from '@/domain/recording/suggestTitle';
import {summarizeTrackInSteps} from '@/domain/track/summarizeTrack';
import type {Track} from '@/domain/track/track';
import {createTrip, type Trip} from '@/domain/trips/trip';
import type {AppContainer} from '@/shared/container/appContainer';
import {createId} from '@/shared/lib/createId';
import {runStepsAsync} from '@/shared/lib/runStepsAsync';
import {reachCheckpoint, type TaskControl} from '@/shared/lib/taskControl';
import {getTrackStore} from './trackStore';

/** Filters and stores `track` as a new finished trip. Throws `EmptyTrackError`. */
export async function saveTrackAsTrip(
  container: AppContainer,
  track: Track,
  fields: Pick<Trip, 'activity' | 'source'> & Partial<Trip>,
  control: TaskControl = {},
): Promise<Trip> {
  const {summary, chunks, route} = await runStepsAsync(
    container,
    summarizeTrackInSteps(track, fields.activity, createId()),
    control,
  );
  reachCheckpoint(control, 1);
  const trip = createTrip({
    ...fields,
    id: fields.id ?? createId(),
    title: fields.title ?? suggestTitle(fields.activity, summary),
    summary,
  });
  // The track comes first, so that an interruption never leaves a trip without one.
  await getTrackStore(container).writeTrack(trip, chunks, route);
  await container.repositories.trips.create(trip);
  return trip;
}
