import {Router} from 'express';
import {FieldValue, type DocumentReference, type Firestore} from 'firebase-admin/firestore';
import {MAX_PHOTO_BYTE_COUNT, MAX_PHOTOS_PER_TRIP} from '@/domain/limits';
import {
  getMediaTripId,
  mediaRequestSchema,
  PHOTO_CONTENT_TYPE,
  uploadRequestSchema,
} from '@/domain/media/media';
import {getRecordsPath} from '@/domain/sync/firestorePaths';
import type {Dependencies} from '../dependencies';
import {requireUserId} from '../http/authenticate';
import {HttpError} from '../http/httpError';

function getQuotaDocument(
  firestore: Firestore,
  userId: string,
  mediaUri: string,
): DocumentReference {
  return firestore.doc(`users/${userId}/photoQuotas/${getMediaTripId(mediaUri)}`);
}

/** Counts the photo against its trip's limit, once however often the upload is repeated. */
async function reserveQuota(firestore: Firestore, userId: string, mediaUri: string): Promise<void> {
  const tripId = getMediaTripId(mediaUri);
  const trip = await firestore.doc(`${getRecordsPath(userId, 'trips')}/${tripId}`).get();
  if (!trip.exists || trip.get('isDeleted')) {
    throw new HttpError(404, 'trip-not-found', `The user has no trip with id ${tripId}`);
  }
  const quotaDocument = getQuotaDocument(firestore, userId, mediaUri);
  await firestore.runTransaction(async transaction => {
    const reserved: string[] = (await transaction.get(quotaDocument)).get('mediaUris') ?? [];
    if (reserved.includes(mediaUri)) {
      return;
    }
    if (reserved.length >= MAX_PHOTOS_PER_TRIP) {
      throw new HttpError(409, 'photo-limit', `Trip ${tripId} has ${MAX_PHOTOS_PER_TRIP} photos`);
    }
    transaction.set(quotaDocument, {mediaUris: [...reserved, mediaUri]});
  });
}

export function createMediaRouter({auth, firestore, mediaBucket}: Dependencies): Router {
  const router = Router();

  router.post('/media/uploads', async (request, response) => {
    const userId = await requireUserId(auth, request);
    const {mediaUri, contentType, byteCount} = await uploadRequestSchema.validate(request.body);
    if (contentType !== PHOTO_CONTENT_TYPE) {
      const message = `contentType must be ${PHOTO_CONTENT_TYPE}, received ${contentType}`;
      throw new HttpError(415, 'photo-type', message);
    }
    if (byteCount > MAX_PHOTO_BYTE_COUNT) {
      const message = `byteCount must be at most ${MAX_PHOTO_BYTE_COUNT}, received ${byteCount}`;
      throw new HttpError(413, 'photo-size', message);
    }
    await reserveQuota(firestore, userId, mediaUri);
    response.json({uploadUrl: await mediaBucket.createUploadUrl(userId, mediaUri, byteCount)});
  });

  router.post('/media/downloads', async (request, response) => {
    const userId = await requireUserId(auth, request);
    const {mediaUri} = await mediaRequestSchema.validate(request.body);
    response.json({downloadUrl: await mediaBucket.createDownloadUrl(userId, mediaUri)});
  });

  router.post('/media/removals', async (request, response) => {
    const userId = await requireUserId(auth, request);
    const {mediaUri} = await mediaRequestSchema.validate(request.body);
    await mediaBucket.remove(userId, mediaUri);
    await getQuotaDocument(firestore, userId, mediaUri).set(
      {mediaUris: FieldValue.arrayRemove(mediaUri)},
      {merge: true},
    );
    response.status(204).end();
  });

  return router;
}
