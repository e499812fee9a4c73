import type {Firestore} from 'firebase-admin/firestore';
import type {TripReference} from '@/domain/sharing/sharedTrip';
import type {StoredTrip} from './storedTrips';

/** The team creates this document in the Firebase console. Only its existence counts. */
export function getTakedownPath({ownerId, tripId}: TripReference): string {
  return `users/${ownerId}/takedowns/${tripId}`;
}

/** A part's takedown covers its journey, which would otherwise show the part again. */
export async function isTakenDown(
  firestore: Firestore,
  {ownerId, trip, parts}: StoredTrip,
): Promise<boolean> {
  const tripIds = new Set([trip, ...parts].map(({id}) => id));
  const documents = [...tripIds].map(tripId => firestore.doc(getTakedownPath({ownerId, tripId})));
  return (await firestore.getAll(...documents)).some(snapshot => snapshot.exists);
}
