import {getAuthStore} from '@/entities/account/model/authStore';
import {listRepositories, listUploadableIds} from '@/entities/account/model/pendingChanges';
import {getSettingsStore} from '@/entities/settings/model/settingsStore';
import type {AppContainer} from '@/shared/container/appContainer';
import type {Unsubscribe} from '@/shared/services/coreServices';
import type {RetryQueue} from './retryQueue';
import {getSyncEngine} from './syncEngine';

const DEBOUNCE_MS = 300;
const PULL_INTERVAL_MS = 300_000;

interface QueueTimer {
  /** Runs the queue after `delayMs`, unless it is due earlier already. */
  schedule(delayMs: number): void;
  cancel(): void;
}

function createQueueTimer(queue: RetryQueue): QueueTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;

  function cancel(): void {
    clearTimeout(timer);
    dueAt = Infinity;
  }

  return {
    cancel,
    schedule(delayMs) {
      if (Date.now() + delayMs < dueAt) {
        cancel();
        dueAt = Date.now() + delayMs;
        timer = setTimeout(() => {
          cancel();
          void queue.run();
        }, delayMs);
      }
    },
  };
}

function subscribeToPassEnd({status}: RetryQueue, listener: () => void): Unsubscribe {
  return status.subscribe(({isRunning}) => isRunning || listener());
}

/** Syncs whenever there is a reason to, until the returned function is called. */
export function startSync(container: AppContainer): Unsubscribe {
  const {database, environment, repositories} = container;
  const {recordQueue, attachmentQueue, canSync, interrupt} = getSyncEngine(container);
  const recordTimer = createQueueTimer(recordQueue);
  const attachmentTimer = createQueueTimer(attachmentQueue);

  function restartQueues(): void {
    if (canSync()) {
      recordQueue.resetBackoff();
      attachmentQueue.resetBackoff();
      recordTimer.schedule(0);
    }
  }

  const subscriptions = [
    environment.subscribe(restartQueues),
    database.partition.subscribe(restartQueues),
    getAuthStore(container).subscribe(restartQueues),
    getSettingsStore(container).subscribe(() => canSync() && attachmentTimer.schedule(0)),
    ...listRepositories(repositories).map(repository =>
      repository.store.subscribe(({pendingIds}, previous) => {
        const isAcknowledgement = pendingIds.size < previous.pendingIds.size;
        if (
          canSync() &&
          !isAcknowledgement &&
          listUploadableIds(repositories, repository).length > 0
        ) {
          recordTimer.schedule(DEBOUNCE_MS);
        }
      }),
    ),
    subscribeToPassEnd(recordQueue, () => {
      if (canSync()) {
        attachmentTimer.schedule(0);
        const idleDelayMs = environment.getState().isForeground ? PULL_INTERVAL_MS : Infinity;
        recordTimer.schedule(recordQueue.getRetryDelayMs() ?? idleDelayMs);
      }
    }),
    subscribeToPassEnd(attachmentQueue, () =>
      attachmentTimer.schedule(attachmentQueue.getRetryDelayMs() ?? Infinity),
    ),
  ];
  restartQueues();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    recordTimer.cancel();
    attachmentTimer.cancel();
    interrupt();
  };
}
