import {summarizeTrackInSteps} from '@/domain/track/summarizeTrack';
import type {Track} from '@/domain/track/track';
import type {Trip, TripSummary} from '@/domain/trips/trip';
import type {AppContainer} from '@/shared/container/appContainer';
import {createId} from '@/shared/lib/createId';
import {runStepsAsync} from '@/shared/lib/runStepsAsync';
import {reachCheckpoint, type TaskControl} from '@/shared/lib/taskControl';
import {getTrackStore} from './trackStore';

interface ReplaceTrackOptions extends TaskControl {
  /** Returns further changes to the trip, which are stored together with `summary`. */
  prepareChanges?: (summary: TripSummary) => Partial<Trip> | Promise<Partial<Trip>>;
}

/**
 * Stores `track` as a new revision of `trip`, with its figures for `trip.activity`. An abort or an
 * interruption leaves the old revision in use. Throws `EmptyTrackError`.
 */
export async function replaceTrack(
  container: AppContainer,
  trip: Trip,
  track: Track,
  {prepareChanges, ...control}: ReplaceTrackOptions = {},
): Promise<void> {
  const {summary, chunks, route} = await runStepsAsync(
    container,
    summarizeTrackInSteps(track, trip.activity, createId()),
    control,
  );
  reachCheckpoint(control, 1);
  await getTrackStore(container).commitRevision({...trip, summary}, chunks, route, async () => {
    await container.repositories.trips.update(trip.id, {
      ...(await prepareChanges?.(summary)),
      activity: trip.activity,
      summary,
    });
  });
}
