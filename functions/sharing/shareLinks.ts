import {randomBytes} from 'node:crypto';
import type {DocumentSnapshot, Firestore, Query, Transaction} from 'firebase-admin/firestore';
import type {TripReference} from '@/domain/sharing/sharedTrip';
import {getClockTime, type FieldClock} from '@/domain/sync/storedRecord';
import type {CoreDependencies} from '../coreDependencies';
import {HttpError} from '../http/httpError';
import {getTripPath, getVisibilityClock, parseFinishedTrips} from './storedTrips';
import {findVisibleTrip, type VisibleTrip} from './visibleTrips';

const TOKEN_BYTE_COUNT = 16;
const TOKEN_PATTERN = /^[0-9a-f]{32}$/;

/** Stored at `shareLinks/{shareToken}`. */
interface ShareLink extends TripReference {
  /** The clock of the trip's `visibility` when the link was created. Version 1.0 stored none. */
  visibilityClock?: FieldClock;
}

export function queryOwnLinks(firestore: Firestore, ownerId: string): Query {
  return firestore.collection('shareLinks').where('ownerId', '==', ownerId);
}

function queryTripLinks(firestore: Firestore, {ownerId, tripId}: TripReference): Query {
  return queryOwnLinks(firestore, ownerId).where('tripId', '==', tripId);
}

/**
 * Every change of visibility ends a link. The clock shows a change that the value cannot: sync
 * uploads a switch to private and back as one write.
 */
function isLinkCurrent(link: DocumentSnapshot, tripVisibilityClock: FieldClock): boolean {
  const {visibilityClock} = link.data() as ShareLink;
  return visibilityClock === undefined
    ? getClockTime(tripVisibilityClock) <= link.createTime!.toMillis()
    : visibilityClock === tripVisibilityClock;
}

/** Returns the clock of the trip's `visibility`, or null unless the trip is public. */
async function loadPublicClock(
  firestore: Firestore,
  transaction: Transaction,
  reference: TripReference,
): Promise<FieldClock | null> {
  const snapshot = await transaction.get(firestore.doc(getTripPath(reference)));
  const isPublic = parseFinishedTrips([snapshot]).at(0)?.visibility === 'public';
  return isPublic ? getVisibilityClock(snapshot) : null;
}

/** Deletes the trip's links that have ended, and returns the token that remains, if any. */
async function deleteEndedLinks(
  firestore: Firestore,
  transaction: Transaction,
  reference: TripReference,
  publicClock: FieldClock | null,
): Promise<string | null> {
  const {docs} = await transaction.get(queryTripLinks(firestore, reference));
  const current = docs.find(link => publicClock !== null && isLinkCurrent(link, publicClock));
  docs.filter(link => link !== current).forEach(link => transaction.delete(link.ref));
  return current?.id ?? null;
}

/** Deletes the trip's link if it has ended. Returns the token of a link that still works. */
export function reconcileShareLink(
  firestore: Firestore,
  reference: TripReference,
): Promise<string | null> {
  return firestore.runTransaction(async transaction => {
    const publicClock = await loadPublicClock(firestore, transaction, reference);
    return deleteEndedLinks(firestore, transaction, reference, publicClock);
  });
}

/** Returns the public trip's share token, creating one if it has none. */
export function createShareLink(
  {firestore}: CoreDependencies,
  {ownerId, tripId}: TripReference,
): Promise<string> {
  const reference = {ownerId, tripId};
  return firestore.runTransaction(async transaction => {
    const publicClock = await loadPublicClock(firestore, transaction, reference);
    if (publicClock === null) {
      throw new HttpError(409, 'trip-not-public', `Trip ${tripId} is not synced as public`);
    }
    const currentToken = await deleteEndedLinks(firestore, transaction, reference, publicClock);
    if (currentToken !== null) {
      return currentToken;
    }
    const shareToken = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
    const link: ShareLink = {...reference, visibilityClock: publicClock};
    transaction.create(firestore.collection('shareLinks').doc(shareToken), link);
    return shareToken;
  });
}

export async function revokeShareLink(
  firestore: Firestore,
  reference: TripReference,
): Promise<void> {
  const {docs} = await queryTripLinks(firestore, reference).get();
  await Promise.all(docs.map(doc => doc.ref.delete()));
}

/** A link works only while its trip is public, also for the owner and the owner's friends. */
export async function findLinkedTrip(
  firestore: Firestore,
  viewerId: string | null,
  shareToken: string,
): Promise<VisibleTrip | null> {
  if (!TOKEN_PATTERN.test(shareToken)) {
    return null;
  }
  const link = await firestore.collection('shareLinks').doc(shareToken).get();
  const visible = link.exists
    ? await findVisibleTrip(firestore, viewerId, link.data() as ShareLink)
    : null;
  return visible?.trip.visibility === 'public' && isLinkCurrent(link, visible.visibilityClock)
    ? visible
    : null;
}
