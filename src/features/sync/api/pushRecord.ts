import {doc, serverTimestamp, type Transaction} from 'firebase/firestore';
import {getRecordsPath} from '@/domain/sync/firestorePaths';
import {
  hasNewerChanges,
  limitClocks,
  mergeRecords,
  createEmptyRecord,
  type StoredRecord,
} from '@/domain/sync/storedRecord';
import type {SyncContext, SyncSource} from '../model/syncSource';
import {commitTransaction} from './commitTransaction';
import {parseRemoteRecord} from './pullRecords';

/** Leaves the server with exactly the attachments of `merged`, or fails the transaction. */
async function reconcileAttachments(
  transaction: Transaction,
  {container, userId}: SyncContext,
  source: SyncSource,
  versions: Record<'local' | 'remote' | 'merged', StoredRecord | null>,
): Promise<void> {
  const {firestore} = container.services;
  const [localPaths, remotePaths, mergedPaths] = [
    versions.local,
    versions.remote,
    versions.merged,
  ].map(record => (record && source.listAttachmentPaths?.(userId, record)) ?? []);

  // Another device can have removed them since this one checked.
  const lastPath = mergedPaths.at(-1);
  if (lastPath && !remotePaths.includes(lastPath)) {
    if (!(await transaction.get(doc(firestore, lastPath))).exists()) {
      throw new Error(`Attachment ${lastPath} is not on the server`);
    }
  }
  for (const path of new Set([...localPaths, ...remotePaths])) {
    if (!mergedPaths.includes(path)) {
      transaction.delete(doc(firestore, path));
    }
  }
}

/** Merges `local` into the server's version and returns the result. Repeating it changes nothing. */
function mergeOnServer(
  context: SyncContext,
  source: SyncSource,
  local: StoredRecord,
): Promise<StoredRecord> {
  const {database, services} = context.container;
  const recordsPath = getRecordsPath(context.userId, source.repository.name);
  const document = doc(services.firestore, recordsPath, local.id);

  return commitTransaction(context, async transaction => {
    const data = (await transaction.get(document)).data();
    const remote = data ? parseRemoteRecord(data) : null;
    const base = remote ?? createEmptyRecord(local.id);
    if (base.schemaVersion !== local.schemaVersion) {
      throw new RangeError(
        `Record ${local.id} has unsupported schemaVersion ${base.schemaVersion}`,
      );
    }
    const merged = mergeRecords(
      base,
      limitClocks(local, base, database.getTime(), database.deviceId),
    );
    await reconcileAttachments(transaction, context, source, {local, remote, merged});
    if (hasNewerChanges(merged, base)) {
      transaction.set(document, {...merged, syncedAt: serverTimestamp()});
    }
    return merged;
  });
}

/** Uploads the current version of a pending record, after its attachments. */
export async function pushRecord(
  context: SyncContext,
  source: SyncSource,
  id: string,
): Promise<void> {
  const {repository} = source;
  const record = repository.get(id);
  if (record) {
    await source.uploadAttachments?.(context, record);
  }
  // Read after the slow upload, so that a trip made private meanwhile is never published.
  const local = repository.getPending(id);
  if (local) {
    const merged = await mergeOnServer(context, source, local);
    await repository.acknowledgeUpload(context.userId, local, merged);
  }
}
