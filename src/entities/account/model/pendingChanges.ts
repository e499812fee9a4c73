import {useCallback, useSyncExternalStore} from 'react';
import {formatCount} from '@/domain/format/measurements';
import type {Moment} from '@/domain/moments/moment';
import {useRepositories} from '@/shared/container/useAppContainer';
import type {Repositories} from '@/shared/storage/database';
import type {Repository} from '@/shared/storage/repository';
import {belongsToRunningRecording} from '@/shared/storage/runningRecording';

export interface PendingCounts {
  recordCount: number;
  photoCount: number;
}

export function listRepositories(repositories: Repositories): Repository[] {
  return Object.values(repositories);
}

/** Returns the ids that wait for upload. A running recording is not uploaded until it ends. */
export function listUploadableIds(repositories: Repositories, {name, store}: Repository): string[] {
  return [...store.getState().pendingIds].filter(
    id => !belongsToRunningRecording(repositories, name, id),
  );
}

export function countPendingRecords(repositories: Repositories): number {
  return listRepositories(repositories).flatMap(repository =>
    listUploadableIds(repositories, repository),
  ).length;
}

/** Returns the photos of finished trips that no device has uploaded. */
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

export function usePendingCounts(): PendingCounts {
  const repositories = useRepositories();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = listRepositories(repositories).map(({store}) =>
        store.subscribe(onChange),
      );
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [repositories],
  );
  return {
    recordCount: useSyncExternalStore(subscribe, () => countPendingRecords(repositories)),
    photoCount: useSyncExternalStore(subscribe, () => listPendingPhotos(repositories).length),
  };
}

/** Returns "2 changes and 1 photo", or an empty string when nothing is pending. */
export function formatPendingCounts({recordCount, photoCount}: PendingCounts): string {
  return [
    recordCount > 0 && formatCount(recordCount, 'change'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ]
    .filter(Boolean)
    .join(' and ');
}
