import {useEffect, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {formatCount} from '@/domain/format/measurements';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useToast} from '@/shared/ui/Toast';
import {AccountHost} from './hosts/AccountHost';
import {AlertHost} from './hosts/AlertHost';
import {RecordingHost} from './hosts/RecordingHost';

function useQuarantineNotice(): void {
  const count = useStore(useAppContainer().database.quarantine.store, state => state.count);
  const showToast = useToast();
  useEffect(() => {
    if (count > 0) {
      showToast({
        message: `We couldn't read ${formatCount(count, 'saved item')}. The data was set aside, not deleted.`,
      });
    }
  }, [count, showToast]);
}

/** Runs the work, and shows the prompts, that belong to no single screen. */
export function BackgroundTasks(): ReactElement {
  useQuarantineNotice();
  return (
    <>
      <RecordingHost />
      <AccountHost />
      <AlertHost />
    </>
  );
}
