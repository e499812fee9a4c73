import type {Firestore} from 'firebase-admin/firestore';
import type {Profile} from '@/domain/accounts/profile';
import type {Moment} from '@/domain/moments/moment';
import {redactTrip} from '@/domain/sharing/redactTrip';
import type {SharedTrip, TripReference} from '@/domain/sharing/sharedTrip';
import {canViewTrip} from '@/domain/sharing/visibility';
import {loadRelation} from '../friends/friendships';
import {loadProfiles} from '../friends/profiles';
import {HttpError} from '../http/httpError';
import {isUploadedPhoto, loadStoredTrip, loadTripContents, type StoredTrip} from './storedTrips';
import {isTakenDown} from './takedowns';

export interface VisibleTrip extends StoredTrip {
  owner: Profile;
}

/**
 * The one access check for trips and photos. It rereads the trip, the friendship and takedowns, so
 * a change applies to the next request. `viewerId` is null for a guest.
 */
export async function findVisibleTrip(
  firestore: Firestore,
  viewerId: string | null,
  reference: TripReference,
): Promise<VisibleTrip | null> {
  const stored = await loadStoredTrip(firestore, reference);
  if (!stored) {
    return null;
  }
  const [[owner], relation, hasTakedown] = await Promise.all([
    loadProfiles(firestore, [stored.ownerId]),
    viewerId === null ? ('none' as const) : loadRelation(firestore, viewerId, stored.ownerId),
    isTakenDown(firestore, stored),
  ]);
  const isAllowed =
    viewerId === stored.ownerId || (!hasTakedown && canViewTrip(stored.trip.visibility, relation));
  return owner && isAllowed ? {...stored, owner} : null;
}

/** Answers an unknown, a deleted and a forbidden resource with the same 404. */
export function requireFound<T>(resource: T | null): T {
  if (resource === null) {
    throw new HttpError(404, 'not-found', 'The trip or photo does not exist or is not shared');
  }
  return resource;
}

export async function buildSharedTrip(
  firestore: Firestore,
  visible: VisibleTrip,
  getPhotoUrl: (moment: Moment) => string,
): Promise<SharedTrip> {
  const view = redactTrip(await loadTripContents(firestore, visible), moment =>
    isUploadedPhoto(moment) ? getPhotoUrl(moment) : null,
  );
  return {view, owner: visible.owner, hasHiddenEnds: visible.trip.hideEnds};
}
