import {
  collection,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type DocumentData,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import {getRecordsPath} from '@/domain/sync/firestorePaths';
import type {StoredRecord} from '@/domain/sync/storedRecord';
import {withFirestoreTimeout} from '@/shared/api/timeouts';
import type {Repository} from '@/shared/storage/repository';
import {getPartitionPrefix} from '@/shared/storage/storedEntry';
import {assertActive, type SyncContext} from '../model/syncSource';

const PAGE_SIZE = 200;
/** `syncedAt` is the time of the request, so a write can become visible somewhat after it. */
const CURSOR_OVERLAP_MS = 60_000;

export function parseRemoteRecord({syncedAt, ...record}: DocumentData): StoredRecord {
  return record as StoredRecord;
}

/** Merges the records written since the last pull. `serverTime` is from before this call. */
export async function pullRecords(
  context: SyncContext,
  repository: Repository,
  serverTime: number,
): Promise<void> {
  const {userId, container} = context;
  const {firestore, storage} = container.services;
  const cursorKey = `${getPartitionPrefix(userId)}pullCursors/${repository.name}`;
  const cursor = Number(await storage.getItem(cursorKey)) || 0;
  const changes = query(
    collection(firestore, getRecordsPath(userId, repository.name)),
    where('syncedAt', '>=', Timestamp.fromMillis(cursor)),
    orderBy('syncedAt'),
    limit(PAGE_SIZE),
  );

  let page: QueryDocumentSnapshot[] = [];
  do {
    assertActive(context);
    const pageQuery = page.length > 0 ? query(changes, startAfter(page.at(-1))) : changes;
    page = (await withFirestoreTimeout(getDocsFromServer(pageQuery))).docs;
    await repository.mergeRemote(
      userId,
      page.map(snapshot => parseRemoteRecord(snapshot.data())),
    );
  } while (page.length === PAGE_SIZE);
  // The merge does nothing after a change of user, so the cursor must not advance either.
  assertActive(context);
  await storage.setItem(cursorKey, String(serverTime - CURSOR_OVERLAP_MS));
}
