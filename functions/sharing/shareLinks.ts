import {randomBytes} from 'node:crypto';
import type {Firestore, Query, Transaction} from 'firebase-admin/firestore';
import type {TripReference} from '@/domain/sharing/sharedTrip';
import type {CoreDependencies} from '../coreDependencies';
import {HttpError} from '../http/httpError';
import {getTripPath, parseFinishedTrips} from './storedTrips';
import {findVisibleTrip, type VisibleTrip} from './visibleTrips';

const TOKEN_BYTE_COUNT = 16;
const TOKEN_PATTERN = /^[0-9a-f]{32}$/;

export function queryOwnLinks(firestore: Firestore, ownerId: string): Query {
  return firestore.collection('shareLinks').where('ownerId', '==', ownerId);
}

function queryTripLinks(firestore: Firestore, {ownerId, tripId}: TripReference): Query {
  return queryOwnLinks(firestore, ownerId).where('tripId', '==', tripId);
}

async function isTripPublic(
  firestore: Firestore,
  transaction: Transaction,
  reference: TripReference,
): Promise<boolean> {
  const snapshot = await transaction.get(firestore.doc(getTripPath(reference)));
  return parseFinishedTrips([snapshot]).at(0)?.visibility === 'public';
}

export async function findShareToken(
  firestore: Firestore,
  reference: TripReference,
): Promise<string | null> {
  const {docs} = await queryTripLinks(firestore, reference).get();
  return docs.at(0)?.id ?? null;
}

/** Returns the public trip's share token, creating one if it has none. */
export function createShareLink(
  {firestore}: CoreDependencies,
  {ownerId, tripId}: TripReference,
): Promise<string> {
  return firestore.runTransaction(async transaction => {
    if (!(await isTripPublic(firestore, transaction, {ownerId, tripId}))) {
      throw new HttpError(409, 'trip-not-public', `Trip ${tripId} is not synced as public`);
    }
    const {docs} = await transaction.get(queryTripLinks(firestore, {ownerId, tripId}));
    if (docs.length > 0) {
      return docs[0].id;
    }
    const shareToken = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
    transaction.create(firestore.collection('shareLinks').doc(shareToken), {ownerId, tripId});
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

/** Keeps an old link from working again when the trip is made public a second time. */
export function revokeLinkUnlessPublic(
  firestore: Firestore,
  reference: TripReference,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    if (!(await isTripPublic(firestore, transaction, reference))) {
      const {docs} = await transaction.get(queryTripLinks(firestore, reference));
      docs.forEach(doc => transaction.delete(doc.ref));
    }
  });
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
    ? await findVisibleTrip(firestore, viewerId, link.data() as TripReference)
    : null;
  return visible?.trip.visibility === 'public' ? visible : null;
}
