import {momentSchema} from '@/domain/moments/moment';
import {documentIdSchema} from '@/domain/sharing/requests';
import {getRecordsPath} from '@/domain/sync/firestorePaths';
import type {Dependencies} from '../dependencies';
import {isUploadedPhoto, parseRecords} from './storedTrips';
import {stripJpegMetadata} from './stripJpegMetadata';
import type {VisibleTrip} from './visibleTrips';

/** Returns the JPEG of `momentId`, or null unless it is an uploaded photo of this very trip. */
export async function loadPhoto(
  {firestore, mediaBucket}: Dependencies,
  {ownerId, parts}: VisibleTrip,
  momentId: string,
): Promise<Buffer | null> {
  if (!documentIdSchema.isValidSync(momentId)) {
    return null;
  }
  const snapshot = await firestore.doc(`${getRecordsPath(ownerId, 'moments')}/${momentId}`).get();
  const [moment] = parseRecords([snapshot], momentSchema);
  if (!moment || !isUploadedPhoto(moment) || !parts.some(part => part.id === moment.tripId)) {
    return null;
  }
  const bytes = await mediaBucket.read(ownerId, moment);
  // The app uploads no metadata, but the bucket accepts whatever a client sends.
  return bytes && stripJpegMetadata(bytes);
}
