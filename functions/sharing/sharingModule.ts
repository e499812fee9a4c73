import {Router} from 'express';
import {documentIdSchema} from '@/domain/sharing/requests';
import type {CoreDependencies} from '../coreDependencies';
import type {Dependencies} from '../dependencies';
import {createFriendRouter} from '../friends/friendRouter';
import {queryFriendships} from '../friends/friendships';
import {getCardCollection, updateCardIndex} from './cardIndex';
import {createOwnTripRouter} from './ownTripRouter';
import {createSignerLoader} from './photoUrls';
import {createSharedTripRouter} from './sharedTripRouter';
import {queryOwnLinks, reconcileShareLink} from './shareLinks';
import {getTripPath} from './storedTrips';

export function createSharingRouter(dependencies: Dependencies): Router {
  const loadSigner = createSignerLoader(dependencies);
  return Router()
    .use(['/links', '/trips', '/cards', '/my', '/friends'], (_request, response, next) => {
      response.set('Cache-Control', 'no-store');
      next();
    })
    .use(createSharedTripRouter(dependencies, loadSigner))
    .use(createOwnTripRouter(dependencies, loadSigner))
    .use(createFriendRouter(dependencies));
}

/** Removes the user's links, friendships, index entries and reports. */
export async function deleteSharingData(
  {firestore}: CoreDependencies,
  userId: string,
): Promise<void> {
  const queries = [
    queryOwnLinks(firestore, userId),
    queryFriendships(firestore, userId),
    getCardCollection(firestore).where('ownerId', '==', userId),
    firestore.collection('reports').where('ownerId', '==', userId),
    firestore.collection('reports').where('reporterId', '==', userId),
  ];
  const results = await Promise.all(queries.map(query => query.select().get()));
  await Promise.all(results.flatMap(({docs}) => docs.map(doc => doc.ref.delete())));
}

/** Brings the link and the index entries of a written trip, and of its journey, up to date. */
export async function handleTripWrite(
  dependencies: CoreDependencies,
  {userId: ownerId, tripId}: {userId: string; tripId: string},
): Promise<void> {
  const {firestore} = dependencies;
  if (!documentIdSchema.isValidSync(tripId)) {
    return;
  }
  await reconcileShareLink(firestore, {ownerId, tripId});
  await updateCardIndex(dependencies, {ownerId, tripId});
  const snapshot = await firestore.doc(getTripPath({ownerId, tripId})).get();
  const journeyId = snapshot.get('fields.parentJourneyId');
  if (journeyId && documentIdSchema.isValidSync(journeyId)) {
    await updateCardIndex(dependencies, {ownerId, tripId: journeyId});
  }
}
