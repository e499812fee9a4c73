import {useCallback, useEffect, useRef, useState} from 'react';
import {EmptyTrackError} from '@/domain/track/summarizeTrack';
import type {TaskControl} from '@/shared/lib/taskControl';
import {yieldToEventLoop} from '@/shared/lib/yieldToEventLoop';
import type {TaskProgressProps} from '@/shared/ui/TaskProgress';
import {useToast} from '@/shared/ui/Toast';

interface TrackTask {
  /** Null unless a task is running. */
  progress: TaskProgressProps | null;
  /** Runs `task` with its progress under `label`, reports a failure, and resolves with success. */
  runTask(label: string, task: (control: TaskControl) => Promise<void>): Promise<boolean>;
}

function describeFailure(error: unknown): string {
  return error instanceof EmptyTrackError
    ? 'That would leave no route. Keep a longer part of the trip.'
    : "That didn't work, and your trip is unchanged. Check your connection and free space.";
}

/** Leaving the screen or closing the menu cancels the task, as its Cancel button does. */
export function useTrackTask(): TrackTask {
  const showToast = useToast();
  const [progress, setProgress] = useState<Omit<TaskProgressProps, 'onCancel'> | null>(null);
  /** Null once the task has begun to store its result, which cannot be cancelled. */
  const controller = useRef<AbortController>(null);

  const cancelTask = useCallback(() => {
    if (controller.current) {
      controller.current.abort();
      controller.current = null;
      setProgress(null);
      showToast({message: 'Cancelled. Your trip is unchanged.'});
    }
  }, [showToast]);
  useEffect(() => cancelTask, [cancelTask]);

  const runTask: TrackTask['runTask'] = async (label, task) => {
    if (controller.current) {
      return false;
    }
    const ownController = new AbortController();
    const {signal} = ownController;
    controller.current = ownController;
    const onProgress = (fraction: number): void => {
      if (fraction === 1) {
        controller.current = null;
      }
      setProgress({label, fraction});
    };
    onProgress(0);
    try {
      await yieldToEventLoop();
      await task({signal, onProgress});
      return true;
    } catch (error) {
      if (!signal.aborted) {
        showToast({message: describeFailure(error)});
      }
      return false;
    } finally {
      // After an abort, the state may already belong to the next task.
      if (!signal.aborted) {
        controller.current = null;
        setProgress(null);
        // Stops the downloads that are still queued after one has failed.
        ownController.abort();
      }
    }
  };

  return {progress: progress && {...progress, onCancel: cancelTask}, runTask};
}
