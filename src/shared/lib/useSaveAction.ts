import {useCallback} from 'react';
import {useToast} from '@/shared/ui/Toast';

/** Returns a function that awaits a local write, reports a failure, and resolves with success. */
export function useSaveAction(): (write: Promise<unknown>) => Promise<boolean> {
  const showToast = useToast();
  return useCallback(
    async write => {
      try {
        await write;
        return true;
      } catch {
        showToast({message: "We couldn't save that. Check your phone's free space and try again."});
        return false;
      }
    },
    [showToast],
  );
}
