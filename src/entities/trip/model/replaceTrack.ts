import pLimit from 'p-limit';
import {summarizeTrackInSteps} from '@/domain/track/summarizeTrack';
import type {Track} from '@/domain/track/track';
import type {Trip, TripSummary} from '@/domain/trips/trip';
import {defineSingleton, type AppContainer} from '@/shared/container/appContainer';
import {createId} from '@/shared/lib/createId';
import {runStepsAsync} from '@/shared/lib/runStepsAsync';
import {getTrackStore} from './trackStore';

/** A commit removes every other revision, which must not include that of a concurrent commit. */
const getCommitLock = defineSingleton(() => pLimit(1));

/**
 * Stores `track` as a new revision of `trip`, with its figures for `trip.activity` and the changes
 * from `prepareChanges`. An interruption leaves the old revision in use. Throws `EmptyTrackError`.
 */
export async function replaceTrack(
  container: AppContainer,
  trip: Trip,
  track: Track,
  prepareChanges: (summary: TripSummary) => Partial<Trip> | Promise<Partial<Trip>> = () => ({}),
): Promise<void> {
  const trackStore = getTrackStore(container);
  const {summary, chunks, route} = await runStepsAsync(
    container,
    summarizeTrackInSteps(track, trip.activity, createId()),
  );
  await getCommitLock(container)(async () => {
    await trackStore.writeTrack({...trip, summary}, chunks, route);
    await container.repositories.trips.update(trip.id, {
      ...(await prepareChanges(summary)),
      activity: trip.activity,
      summary,
    });
    await trackStore.removeTrack(trip.id, summary.trackRevision);
  });
}
