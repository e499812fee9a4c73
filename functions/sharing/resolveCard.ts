import type {Firestore} from 'firebase-admin/firestore';
import {momentSchema, type Moment} from '@/domain/moments/moment';
import type {SharedTripCard, TripReference} from '@/domain/sharing/sharedTrip';
import type {CoreDependencies} from '../coreDependencies';
import {rebuildCard, type CardDocument} from './cardIndex';
import type {PhotoUrlSigner} from './photoUrls';
import {isUploadedPhoto, parseRecords, queryPartRecords, type StoredTrip} from './storedTrips';
import {findVisibleTrip} from './visibleTrips';

export interface CardRequest {
  dependencies: CoreDependencies;
  signer: PhotoUrlSigner;
  viewerId: string | null;
  /** Discover sets this, so that it lists no friends-only trip even to a friend. */
  isPublicOnly?: boolean;
}

const COVER_CANDIDATE_COUNT = 2;

async function findCover(firestore: Firestore, stored: StoredTrip): Promise<Moment | undefined> {
  for (const part of stored.parts) {
    const {docs} = await queryPartRecords(firestore, stored.ownerId, 'moments', part.id)
      .where('fields.kind', '==', 'photo')
      .limit(COVER_CANDIDATE_COUNT)
      .get();
    const cover = parseRecords(docs, momentSchema).find(isUploadedPhoto);
    if (cover) {
      return cover;
    }
  }
  return undefined;
}

/**
 * Returns the trip's card if the viewer may see the trip now. `entry` is used only if it was built
 * from the current trip: an older one may show ends that the owner has hidden since.
 */
export async function resolveCard(
  {dependencies, signer, viewerId, isPublicOnly}: CardRequest,
  {ownerId, tripId}: TripReference,
  entry: CardDocument | undefined,
): Promise<SharedTripCard | null> {
  const {firestore, logger} = dependencies;
  const visible = await findVisibleTrip(firestore, viewerId, {ownerId, tripId});
  if (!visible || (isPublicOnly && visible.trip.visibility !== 'public')) {
    return null;
  }
  try {
    const isCurrent = entry?.version === visible.version;
    const card = isCurrent ? entry.card : await rebuildCard(dependencies, visible);
    const cover = await findCover(firestore, visible);
    const coverUri = cover && signer.createUrl(viewerId, {ownerId, tripId, momentId: cover.id});
    return {...card, owner: visible.owner, coverUri: coverUri ?? null};
  } catch (error) {
    // One user's unreadable track must not fail the page for everyone.
    logger.warn('Omitted a trip card', {ownerId, tripId, cause: String(error)});
    return null;
  }
}
