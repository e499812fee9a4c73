import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {getRecorder, type Recorder} from './recorder';
import type {Recording} from './recorderState';

export function useRecorder(): Recorder {
  return getRecorder(useAppContainer());
}

/** The recording changes with every fix, so select no more than the component shows. */
export function useRecording<T>(select: (recording: Recording | null) => T): T {
  return useStore(
    useRecorder().store,
    useShallow(state => select(state.recording)),
  );
}
