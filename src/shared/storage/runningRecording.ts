import type {RepositoryName} from '@/domain/sync/firestorePaths';
import type {Repositories} from './database';

/** Returns whether the record is a trip that is being recorded, or its moment or charge stop. */
export function belongsToRunningRecording(
  repositories: Repositories,
  name: RepositoryName,
  id: string,
): boolean {
  const tripId =
    name === 'moments' || name === 'chargeStops' ? repositories[name].get(id)?.tripId : id;
  const state = tripId === undefined ? undefined : repositories.trips.get(tripId)?.state;
  return state === 'recording' || state === 'paused';
}
