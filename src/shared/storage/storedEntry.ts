import type {RepositoryName} from '@/domain/sync/firestorePaths';
import type {StoredRecord} from '@/domain/sync/storedRecord';

/** A record as it is kept on the phone. The pending entries are the sync queue. */
export interface StoredEntry extends StoredRecord {
  isPending: boolean;
  /** A tombstone's last fields, kept until sync has removed the record's photo or track. */
  deletedFields?: StoredRecord['fields'];
}

export function getPartitionPrefix(userId: string | null): string {
  return userId === null ? 'guest/' : `user/${userId}/`;
}

export function getEntryKey(userId: string | null, name: RepositoryName, id: string): string {
  return `${getPartitionPrefix(userId)}${name}/${id}`;
}

export function toStoredRecord({isPending, deletedFields, ...record}: StoredEntry): StoredRecord {
  return record;
}
