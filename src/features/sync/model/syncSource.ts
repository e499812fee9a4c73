import type {StoredRecord} from '@/domain/sync/storedRecord';
import type {AppContainer} from '@/shared/container/appContainer';
import type {Identified, Repository} from '@/shared/storage/repository';

/** One pass, bound to the user for whom it began. */
export interface SyncContext {
  container: AppContainer;
  userId: string;
  /** False once the phone is offline, sync is stopped or the user has changed. */
  isActive(): boolean;
}

/** A repository to sync, with the handling of data that its records refer to. */
export interface SyncSource<T extends Identified = Identified> {
  repository: Repository<T>;
  /** Returns the Firestore documents that must exist for as long as this version does. */
  listAttachmentPaths?(userId: string, record: StoredRecord): string[];
  /** Runs before the record is uploaded. */
  uploadAttachments?(context: SyncContext, record: T): Promise<void>;
  /** Runs after the server has the tombstone, with the record's last version. */
  removeAttachments?(context: SyncContext, deletedRecord: T): Promise<void>;
  /** Runs after a pull, to free the local data that the merged records no longer refer to. */
  removeUnusedAttachments?(): Promise<void>;
}

export function assertActive({isActive, userId}: SyncContext): void {
  if (!isActive()) {
    throw new Error(`The sync of user ${userId} was interrupted`);
  }
}
