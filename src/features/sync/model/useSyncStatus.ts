import {useStore} from 'zustand';
import {useIsSessionExpired} from '@/entities/account/model/authStore';
import {usePendingCounts, type PendingCounts} from '@/entities/account/model/pendingChanges';
import {useSetting} from '@/entities/settings/model/settingsStore';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {getSyncEngine} from './syncEngine';

export type SyncPhase =
  'sessionExpired' | 'offline' | 'syncing' | 'failed' | 'waitingForWifi' | 'pending' | 'synced';

export interface SyncStatus extends PendingCounts {
  phase: SyncPhase;
  syncNow: () => Promise<void>;
}

export function useSyncStatus(): SyncStatus {
  const container = useAppContainer();
  const {recordQueue, attachmentQueue, syncNow} = getSyncEngine(container);
  const queues = [useStore(recordQueue.status), useStore(attachmentQueue.status)];
  const {isOnline, isWifi} = useStore(container.environment);
  const isSessionExpired = useIsSessionExpired();
  const needsWifi = useSetting('uploadsPhotosOnWifiOnly');
  const counts = usePendingCounts();

  function getPhase(): SyncPhase {
    if (isSessionExpired) {
      return 'sessionExpired';
    }
    if (!isOnline) {
      return 'offline';
    }
    if (queues.some(queue => queue.isRunning)) {
      return 'syncing';
    }
    if (queues.some(queue => queue.failedCount > 0)) {
      return 'failed';
    }
    if (counts.photoCount > 0 && needsWifi && !isWifi) {
      return 'waitingForWifi';
    }
    return counts.recordCount + counts.photoCount > 0 ? 'pending' : 'synced';
  }

  return {...counts, phase: getPhase(), syncNow};
}
