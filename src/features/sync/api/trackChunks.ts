import {
  collection,
  doc,
  documentId,
  getCountFromServer,
  getDocsFromServer,
  limit,
  query,
  where,
  type CollectionReference,
} from 'firebase/firestore';
import {getTrackChunksPath, listTrackChunkPaths} from '@/domain/sync/firestorePaths';
import type {Trip} from '@/domain/trips/trip';
import {withFirestoreTimeout} from '@/shared/api/timeouts';
import {assertActive, type SyncContext} from '../model/syncSource';
import {commitTransaction} from './commitTransaction';

/** At most 256 KB a request, which a slow mobile connection sends within the timeout. */
const BATCH_CHUNK_COUNT = 8;

function getChunks({container, userId}: SyncContext, tripId: string): CollectionReference {
  return collection(container.services.firestore, getTrackChunksPath(userId, tripId));
}

async function countUploadedChunks(context: SyncContext, {id, summary}: Trip): Promise<number> {
  const prefix = `${summary.trackRevision}_`;
  const revisionChunks = query(
    getChunks(context, id),
    where(documentId(), '>=', prefix),
    where(documentId(), '<', `${prefix}~`),
  );
  return (await withFirestoreTimeout(getCountFromServer(revisionChunks))).data().count;
}

/** Batches are atomic and go in order, so the server's count says where to resume. */
export async function uploadTrackChunks(
  context: SyncContext,
  trip: Trip,
  chunks: string[],
): Promise<void> {
  const {firestore} = context.container.services;
  const paths = listTrackChunkPaths(context.userId, trip.id, trip.summary);
  assertActive(context);
  const uploadedCount = await countUploadedChunks(context, trip);
  for (let start = uploadedCount; start < chunks.length; start += BATCH_CHUNK_COUNT) {
    await commitTransaction(context, async transaction =>
      chunks
        .slice(start, start + BATCH_CHUNK_COUNT)
        .forEach((data, offset) => transaction.set(doc(firestore, paths[start + offset]), {data})),
    );
  }
}

/** Removes the chunks of every revision, such as those of an upload that never finished. */
export async function removeTrackChunks(context: SyncContext, tripId: string): Promise<void> {
  const firstPage = query(getChunks(context, tripId), limit(BATCH_CHUNK_COUNT));
  const {docs} = await withFirestoreTimeout(getDocsFromServer(firstPage));
  if (docs.length > 0) {
    await commitTransaction(context, async transaction =>
      docs.forEach(chunk => transaction.delete(chunk.ref)),
    );
    await removeTrackChunks(context, tripId);
  }
}
