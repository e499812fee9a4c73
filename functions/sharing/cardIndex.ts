import type {CollectionReference, Firestore, Timestamp} from 'firebase-admin/firestore';
import {buildTripOutline} from '@/domain/sharing/buildTripOutline';
import {buildSearchKeys} from '@/domain/sharing/discoverIndex';
import {redactTrip} from '@/domain/sharing/redactTrip';
import {getCardId, type TripOutline, type TripReference} from '@/domain/sharing/sharedTrip';
import type {CoreDependencies} from '../coreDependencies';
import {getTripPath, loadPartTracks, loadStoredTrip, type StoredTrip} from './storedTrips';

/** The index entry of a friends-only or public trip. It grants no access by itself. */
export interface CardDocument extends TripReference {
  /** The `StoredTrip.version` that `card` was built from. */
  version: string;
  startAt: number;
  /** Empty unless the trip is public. */
  searchKeys: string[];
  card: TripOutline;
}

export function getCardCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('tripCards');
}

async function buildCardDocument(
  {firestore, clock}: CoreDependencies,
  stored: StoredTrip,
): Promise<CardDocument> {
  const {ownerId, trip, version} = stored;
  const parts = await loadPartTracks(firestore, stored);
  const card = buildTripOutline(
    redactTrip({trip, parts, moments: [], chargeStops: []}, () => null),
  );
  return {
    ownerId,
    tripId: trip.id,
    version,
    // A trip dated in the future would otherwise stay at the top of every list.
    startAt: Math.min(card.startAt, clock.getTime()),
    searchKeys: trip.visibility === 'public' ? buildSearchKeys(card) : [],
    card,
  };
}

/** Writes `entry`, or deletes it when null, unless the trip has changed since `tripUpdateTime`. */
function saveCardDocument(
  firestore: Firestore,
  reference: TripReference,
  tripUpdateTime: Timestamp | undefined,
  entry: CardDocument | null,
): Promise<void> {
  const cardDocument = getCardCollection(firestore).doc(getCardId(reference));
  return firestore.runTransaction(async transaction => {
    const {updateTime} = await transaction.get(firestore.doc(getTripPath(reference)));
    // Triggers run in any order. After a newer write, that write's trigger decides.
    if (updateTime?.valueOf() !== tripUpdateTime?.valueOf()) {
      return;
    }
    if (entry) {
      transaction.set(cardDocument, entry);
    } else {
      transaction.delete(cardDocument);
    }
  });
}

/** Builds the card of `stored`, and indexes it unless the trip is private. */
export async function rebuildCard(
  dependencies: CoreDependencies,
  stored: StoredTrip,
): Promise<TripOutline> {
  const entry = await buildCardDocument(dependencies, stored);
  const isShared = stored.trip.visibility !== 'private';
  await saveCardDocument(dependencies.firestore, entry, stored.updateTime, isShared ? entry : null);
  return entry.card;
}

/** Writes or deletes the trip's index entry to match the trip as it is now. */
export async function updateCardIndex(
  dependencies: CoreDependencies,
  reference: TripReference,
): Promise<void> {
  const {firestore} = dependencies;
  const {updateTime} = await firestore.doc(getTripPath(reference)).get();
  const stored = await loadStoredTrip(firestore, reference);
  if (stored && stored.trip.visibility !== 'private') {
    await rebuildCard(dependencies, stored);
  } else {
    await saveCardDocument(firestore, reference, updateTime, null);
  }
}
