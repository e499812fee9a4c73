import {Router, type Request} from 'express';
import {documentIdSchema} from '@/domain/sharing/requests';
import type {TripReference} from '@/domain/sharing/sharedTrip';
import {getRecordsPath} from '@/domain/sync/firestorePaths';
import {listFinishedTrips} from '@/domain/trips/listFinishedTrips';
import type {CoreDependencies} from '../coreDependencies';
import {requireUserId} from '../http/authenticate';
import type {PhotoUrlSigner} from './photoUrls';
import {createShareLink, findShareToken, revokeShareLink} from './shareLinks';
import {parseFinishedTrips} from './storedTrips';
import {buildSharedTrip, findVisibleTrip, requireFound} from './visibleTrips';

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
    const own = requireFound(await findVisibleTrip(firestore, reference.ownerId, reference));
    const withEnds = {...own, trip: {...own.trip, hideEnds: false}};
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
      response.json(formatLink(await findShareToken(firestore, reference)));
    })
    .post(async (request, response) => {
      const reference = await requireOwnReference(request);
      response.json(formatLink(await createShareLink(dependencies, reference)));
    })
    .delete(async (request, response) => {
      await revokeShareLink(firestore, await requireOwnReference(request));
      response.json(formatLink(null));
    });

  return router;
}
