import type {Moment} from '@/domain/moments/moment';
import type {Repositories} from '@/shared/storage/database';
import type {Repository} from '@/shared/storage/repository';
import {belongsToRunningRecording} from '@/shared/storage/runningRecording';

export function listRepositories(repositories: Repositories): Repository[] {
  return Object.values(repositories);
}

export function countPendingRecords(repositories: Repositories): number {
  return listRepositories(repositories).flatMap(({name, store}) =>
    [...store.getState().pendingIds].filter(
      id => !belongsToRunningRecording(repositories, name, id),
    ),
  ).length;
}

/** Returns the photos of finished trips that have not been uploaded, by any device. */
export function listPendingPhotos(repositories: Repositories): Moment[] {
  return repositories.moments
    .list()
    .filter(
      ({tripId, mediaUri, mediaUrl}) =>
        mediaUri !== null &&
        mediaUrl === null &&
        repositories.trips.get(tripId)?.state === 'finished',
    );
}
