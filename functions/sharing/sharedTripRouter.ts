import {Router, type Response} from 'express';
import {
  discoverRequestSchema,
  feedRequestSchema,
  reportRequestSchema,
  tripCardsRequestSchema,
} from '@/domain/sharing/requests';
import {getCardId} from '@/domain/sharing/sharedTrip';
import type {Dependencies} from '../dependencies';
import {findUserId, requireUserId} from '../http/authenticate';
import {loadCards, loadDiscoverPage, loadFeedPage} from './cardPages';
import {loadLinkedTrip} from './loadLinkedTrip';
import {loadPhoto} from './loadPhoto';
import type {PhotoUrlSigner} from './photoUrls';
import {findLinkedTrip} from './shareLinks';
import {getTakedownPath} from './takedowns';
import {buildSharedTrip, findVisibleTrip, requireFound, type VisibleTrip} from './visibleTrips';

/** The endpoints through which a user or a guest sees other people's trips. */
export function createSharedTripRouter(
  dependencies: Dependencies,
  loadSigner: () => Promise<PhotoUrlSigner>,
): Router {
  const {auth, firestore, clock, logger} = dependencies;
  const router = Router();

  async function sendPhoto(
    response: Response,
    visible: VisibleTrip | null,
    momentId: string,
  ): Promise<void> {
    const jpeg = requireFound(await loadPhoto(dependencies, requireFound(visible), momentId));
    response.type('image/jpeg').set('X-Content-Type-Options', 'nosniff').send(jpeg);
  }

  router.get('/links/:shareToken', async (request, response) => {
    const viewerId = await findUserId(auth, request);
    const shared = await loadLinkedTrip(dependencies, request.params.shareToken, viewerId);
    response.json(requireFound(shared));
  });

  router.get('/links/:shareToken/photos/:momentId', async ({params}, response) => {
    const visible = await findLinkedTrip(firestore, null, params.shareToken);
    await sendPhoto(response, visible, params.momentId);
  });

  router.get('/trips/:ownerId/:tripId', async (request, response) => {
    const viewerId = await findUserId(auth, request);
    const visible = requireFound(await findVisibleTrip(firestore, viewerId, request.params));
    const signer = await loadSigner();
    const shared = await buildSharedTrip(firestore, visible, moment =>
      signer.createUrl(viewerId, {...request.params, momentId: moment.id}),
    );
    response.json(shared);
  });

  router.get('/trips/:ownerId/:tripId/photos/:momentId', async ({params, query}, response) => {
    const viewerId = (await loadSigner()).readViewerId(query.ticket, params);
    await sendPhoto(response, await findVisibleTrip(firestore, viewerId, params), params.momentId);
  });

  router.post('/trips/:ownerId/:tripId/reports', async (request, response) => {
    const reporterId = await requireUserId(auth, request);
    const {reason} = await reportRequestSchema.validate(request.body);
    const {ownerId, tripId} = request.params;
    requireFound(await findVisibleTrip(firestore, reporterId, {ownerId, tripId}));
    await firestore
      .collection('reports')
      .doc(`${getCardId({ownerId, tripId})}~${reporterId}`)
      .set({ownerId, tripId, reporterId, reason, reportedAt: clock.getTime()});
    const takedownPath = getTakedownPath({ownerId, tripId});
    logger.warn('A trip was reported', {ownerId, tripId, reason, takedownPath});
    response.status(204).end();
  });

  router.post('/cards/feed', async (request, response) => {
    const viewerId = await requireUserId(auth, request);
    const {cursor} = await feedRequestSchema.validate(request.body);
    response.json(await loadFeedPage({dependencies, signer: await loadSigner(), viewerId}, cursor));
  });

  router.post('/cards/discover', async (request, response) => {
    const viewerId = await findUserId(auth, request);
    const {cursor, ...filter} = await discoverRequestSchema.validate(request.body);
    const signer = await loadSigner();
    response.json(await loadDiscoverPage({dependencies, signer, viewerId}, filter, cursor));
  });

  router.post('/cards/lookup', async (request, response) => {
    const viewerId = await findUserId(auth, request);
    const {trips} = await tripCardsRequestSchema.validate(request.body);
    const signer = await loadSigner();
    response.json({cards: await loadCards({dependencies, signer, viewerId}, trips)});
  });

  return router;
}
