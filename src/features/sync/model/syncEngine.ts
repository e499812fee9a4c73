import {countPendingRecords} from '@/entities/account/model/pendingChanges';
import {defineSingleton} from '@/shared/container/appContainer';
import {createRetryQueue, type RetryQueue} from './retryQueue';
import {runAttachmentPass, runRecordPass} from './syncPasses';
import type {SyncContext} from './syncSource';
import {createSyncSources} from './syncSources';

export interface SyncEngine {
  /** Two queues, so that a slow photo never delays an edit such as going private. */
  recordQueue: RetryQueue;
  attachmentQueue: RetryQueue;
  canSync(): boolean;
  /** Retries every item at once, and resolves when each has had its attempt. */
  syncNow(): Promise<void>;
  /** Ends the running passes at their next step. */
  interrupt(): void;
}

export const getSyncEngine = defineSingleton((container): SyncEngine => {
  const {database, environment, services} = container;
  const sources = createSyncSources(container);
  let interruptionCount = 0;

  function canSync(): boolean {
    const {userId} = database.partition.getState();
    return services.auth.currentUser?.uid === userId && environment.getState().isOnline;
  }

  function createContext(): SyncContext {
    const initialInterruptionCount = interruptionCount;
    return {
      container,
      userId: database.partition.getState().userId!,
      isActive: () => interruptionCount === initialInterruptionCount && canSync(),
    };
  }

  function createQueue(runPass: typeof runRecordPass): RetryQueue {
    return createRetryQueue(async attempt => {
      if (canSync()) {
        await runPass(createContext(), sources, attempt);
      }
    }, services.clock.getTime);
  }

  const recordQueue = createQueue(runRecordPass);
  const attachmentQueue = createQueue(runAttachmentPass);
  const interrupt = (): void => void interruptionCount++;
  database.partition.subscribe(interrupt);

  return {
    recordQueue,
    attachmentQueue,
    canSync,
    interrupt,
    async syncNow() {
      recordQueue.resetBackoff();
      attachmentQueue.resetBackoff();
      await recordQueue.run();
      await attachmentQueue.run();
      // An uploaded photo changes its moment, and a removed trip takes its moments along.
      if (countPendingRecords(container.repositories) > 0) {
        await recordQueue.run();
      }
    },
  };
});
