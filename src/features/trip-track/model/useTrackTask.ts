import {useState} from 'react';
import {EmptyTrackError} from '@/domain/track/summarizeTrack';
import {yieldToEventLoop} from '@/shared/lib/yieldToEventLoop';
import {useToast} from '@/shared/ui/Toast';

interface TrackTask {
  isBusy: boolean;
  /** Runs `task` unless one is running, reports a failure, and resolves with success. */
  runTask(task: () => Promise<void>): Promise<boolean>;
}

export function useTrackTask(): TrackTask {
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);

  async function runTask(task: () => Promise<void>): Promise<boolean> {
    if (isBusy) {
      return false;
    }
    setIsBusy(true);
    try {
      await yieldToEventLoop();
      await task();
      return true;
    } catch (error) {
      showToast({
        message:
          error instanceof EmptyTrackError
            ? 'That would leave no route. Keep a longer part of the trip.'
            : "That didn't work, and your trip is unchanged. Check your connection and free space.",
      });
      return false;
    } finally {
      setIsBusy(false);
    }
  }

  return {isBusy, runTask};
}
