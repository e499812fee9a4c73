import {doc, getDocFromServer} from 'firebase/firestore';
import pLimit from 'p-limit';
import {listTrackChunkPaths} from '@/domain/sync/firestorePaths';
import type {Trip} from '@/domain/trips/trip';
import {withFirestoreTimeout} from '@/shared/api/timeouts';
import type {AppContainer} from '@/shared/container/appContainer';
import {reachCheckpoint, type TaskControl} from '@/shared/lib/taskControl';

const DOWNLOAD_CONCURRENCY = 8;

/** Returns the chunks of a trip that another device uploaded. It stores nothing. */
export async function downloadTrackChunks(
  {services, database, environment}: AppContainer,
  trip: Trip,
  control: TaskControl,
): Promise<string[]> {
  const {userId} = database.partition.getState();
  if (userId === null || !environment.getState().isOnline) {
    throw new Error(`The track of trip ${trip.id} needs a signed-in user and a connection`);
  }
  const paths = listTrackChunkPaths(userId, trip.id, trip.summary);
  let doneCount = 0;
  return pLimit(DOWNLOAD_CONCURRENCY).map(paths, async path => {
    reachCheckpoint(control, doneCount / paths.length);
    const snapshot = await withFirestoreTimeout(getDocFromServer(doc(services.firestore, path)));
    if (!snapshot.exists()) {
      throw new Error(`Track chunk ${path} is not on the server`);
    }
    doneCount++;
    return snapshot.get('data') as string;
  });
}
