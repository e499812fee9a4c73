import {signOut} from 'firebase/auth';
import {getTripDirectory} from '@/domain/trips/tripFiles';
import {listRepositories} from '@/entities/account/model/pendingChanges';
import {getProfileStore} from '@/entities/account/model/profileStore';
import {unregisterPushDevice} from '@/entities/push/model/pushRegistration';
import {getTrackStore} from '@/entities/trip/model/trackStore';
import type {AppContainer} from '@/shared/container/appContainer';
import {belongsToRunningRecording} from '@/shared/storage/runningRecording';

const DELETION_TIMEOUT_MS = 60_000;

/** Returns whether the guest has saved anything besides a running recording. */
export function hasGuestData({database, repositories}: AppContainer): boolean {
  return (
    database.partition.getState().userId === null &&
    listRepositories(repositories).some(repository =>
      repository
        .list()
        .some(({id}) => !belongsToRunningRecording(repositories, repository.name, id)),
    )
  );
}

/** Ends a Firebase session that an interrupted sign-in or a reinstall left in the keychain. */
export async function discardOrphanedSession({services, database}: AppContainer): Promise<void> {
  await services.auth.authStateReady();
  const firebaseUser = services.auth.currentUser;
  if (firebaseUser && firebaseUser.uid !== database.partition.getState().userId) {
    await signOut(services.auth);
  }
}

async function closePartition(container: AppContainer): Promise<void> {
  await container.database.switchPartition(null);
  await signOut(container.services.auth);
  await getProfileStore(container).save({profile: null});
}

/** The user's records, unsynced ones included, stay on the phone for their return. */
export async function signOutUser(container: AppContainer): Promise<void> {
  await unregisterPushDevice(container);
  await closePartition(container);
}

/** Deletes the account on the server, then the user's data on this phone. */
export async function deleteAccount(container: AppContainer): Promise<void> {
  const {api, database, repositories, services} = container;
  const {userId} = database.partition.getState();
  if (userId === null) {
    throw new Error('deleteAccount requires a signed-in user');
  }
  await api.delete('/account', {timeout: DELETION_TIMEOUT_MS});
  const finishedTrips = repositories.trips.list().filter(trip => trip.state === 'finished');
  await closePartition(container);
  await database.erasePartition(userId);
  for (const {id} of finishedTrips) {
    await getTrackStore(container).removeTrack(id);
    await services.files.remove(getTripDirectory(id));
  }
}
