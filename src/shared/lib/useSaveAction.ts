import {useCallback} from 'react';
import {useToast} from '@/shared/ui/Toast';

export const SAVE_FAILURE_MESSAGE =
  "We couldn't save that. Check your phone's free space and try again.";

/** Returns a function that awaits a local write, reports a failure, and resolves with success. */
export function useSaveAction(): (write: Promise<unknown>) => Promise<boolean> {
  const showToast = useToast();
  return useCallback(
    async write => {
      try {
        await write;
        return true;
      } catch {
        showToast({message: SAVE_FAILURE_MESSAGE});
        return false;
      }
    },
    [showToast],
  );
}
