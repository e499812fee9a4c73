import {Router, type Request} from 'express';
import {documentIdSchema} from '@/domain/sharing/requests';
import type {TripReference} from '@/domain/sharing/sharedTrip';
import {getRecordsPath} from '@/domain/sync/firestorePaths';
import {listFinishedTrips} from '@/domain/trips/listFinishedTrips';
import {loadOrCreateProfile} from '../accounts/profileStore';
import type {CoreDependencies} from '../coreDependencies';
import {requireUserId} from '../http/authenticate';
import {HttpError} from '../http/httpError';
import type {PhotoUrlSigner} from './photoUrls';
import {createShareLink, reconcileShareLink, revokeShareLink} from './shareLinks';
import {loadStoredTrip, parseFinishedTrips} from './storedTrips';
import {isTakenDown} from './takedowns';
import {buildSharedTrip, requireFound} from './visibleTrips';

/** The endpoints for the signed-in user's own trips and their share links. */
export function createOwnTripRouter(
  dependencies: CoreDependencies,
  loadSigner: () => Promise<PhotoUrlSigner>,
): Router {
  const {auth, firestore, publicBaseUrl} = dependencies;
  const router = Router();

  async function requireOwnReference(request: Request): Promise<TripReference> {
    const ownerId = await requireUserId(auth, request);
    return {
      ownerId,
      tripId: await documentIdSchema.label('tripId').validate(request.params.tripId),
    };
  }

  function formatLink(shareToken: string | null): {url: string | null} {
    return {url: shareToken && `${publicBaseUrl}/t/${shareToken}`};
  }

  router.get('/my/trips', async (request, response) => {
    const ownerId = await requireUserId(auth, request);
    const {docs} = await firestore.collection(getRecordsPath(ownerId, 'trips')).get();
    response.json({trips: listFinishedTrips(parseFinishedTrips(docs))});
  });

  router.get('/my/trips/:tripId', async (request, response) => {
    const reference = await requireOwnReference(request);
    const stored = requireFound(await loadStoredTrip(firestore, reference));
    const owner = await loadOrCreateProfile(dependencies, reference.ownerId);
    const withEnds = {...stored, owner, trip: {...stored.trip, hideEnds: false}};
    const signer = await loadSigner();
    const shared = await buildSharedTrip(firestore, withEnds, moment =>
      signer.createUrl(reference.ownerId, {...reference, momentId: moment.id}),
    );
    response.json(shared);
  });

  router
    .route('/my/trips/:tripId/link')
    .get(async (request, response) => {
      const reference = await requireOwnReference(request);
      response.json(formatLink(await reconcileShareLink(firestore, reference)));
    })
    .post(async (request, response) => {
      const reference = await requireOwnReference(request);
      const stored = await loadStoredTrip(firestore, reference);
      if (stored && (await isTakenDown(firestore, stored))) {
        throw new HttpError(403, 'trip-taken-down', `Trip ${reference.tripId} has a takedown`);
      }
      response.json(formatLink(await createShareLink(dependencies, reference)));
    })
    .delete(async (request, response) => {
      await revokeShareLink(firestore, await requireOwnReference(request));
      response.json(formatLink(null));
    });

  return router;
}
