import {buildTripOutline} from '@/domain/sharing/buildTripOutline';
import {buildSearchKeys} from '@/domain/sharing/discoverIndex';
import {redactTrip} from '@/domain/sharing/redactTrip';
import {getCardId} from '@/domain/sharing/sharedTrip';
import {applyChanges, createEmptyRecord} from '@/domain/sync/storedRecord';
import type {Firestore} from 'firebase-admin/firestore';
import type {CardDocument} from '../../functions/sharing/cardIndex';
import {getTripPath} from '../../functions/sharing/storedTrips';
import {buildTrip, START_TIME} from './builders';

const BATCH_SIZE = 250;

function getOwnerId(tripIndex: number, ownerCount: number) {
  return `owner${tripIndex % ownerCount}`;
}

/** Stores the users `owner0` and up, each a friend of `viewerId`. */
export async function storeFriends(firestore: Firestore, viewerId: string, ownerCount: number) {
  const batch = firestore.batch();
  for (let index = 0; index < ownerCount; index++) {
    const userId = getOwnerId(index, ownerCount);
    const userIds = [viewerId, userId].sort();
    batch.set(firestore.doc(`profiles/${userId}`), {userId, displayName: userId, handle: userId});
    batch.set(firestore.doc(`friendships/${userIds.join('~')}`), {
      userIds,
      state: 'accepted',
      requesterId: viewerId,
      blockerIds: [],
    });
  }
  await batch.commit();
}

/**
 * Stores public trips without tracks, and their index entries, in batches: the trigger would take
 * minutes. Trip N starts later than trip N − 3, and three trips share each start time.
 */
export async function storePublicTrips(
  firestore: Firestore,
  range: {from: number; to: number},
  ownerCount: number,
) {
  for (let start = range.from; start < range.to; start += BATCH_SIZE) {
    const [tripBatch, cardBatch] = [firestore.batch(), firestore.batch()];
    const entries = Array.from({length: Math.min(BATCH_SIZE, range.to - start)}, (_, offset) => {
      const index = start + offset;
      const startAt = START_TIME + Math.floor(index / 3) * 60_000;
      const trip = buildTrip({id: `trip${index}`, visibility: 'public', summary: {startAt}});
      const reference = {ownerId: getOwnerId(index, ownerCount), tripId: trip.id};
      const {id, ...fields} = trip;
      tripBatch.set(
        firestore.doc(getTripPath(reference)),
        applyChanges(createEmptyRecord(id), fields, 0, 'test'),
      );
      const contents = {trip, parts: [{trip, track: []}], moments: [], chargeStops: []};
      const card = buildTripOutline(redactTrip(contents, () => null));
      return {...reference, startAt, card, searchKeys: buildSearchKeys(card)};
    });
    const results = await tripBatch.commit();
    entries.forEach((entry, offset) => {
      const document: CardDocument = {...entry, version: results[offset].writeTime.valueOf()};
      cardBatch.set(firestore.doc(`tripCards/${getCardId(entry)}`), document);
    });
    await cardBatch.commit();
  }
}
