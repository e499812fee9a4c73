import {useEffect} from 'react';
import {useRecorder} from '@/entities/recording/model/useRecording';
import {useIsForeground} from '@/shared/container/useAppContainer';
import {useToast} from '@/shared/ui/Toast';

/** Restores an unfinished recording at launch, and stores its points when the app hides or shows. */
export function useRecordingLifecycle(): void {
  const recorder = useRecorder();
  const isForeground = useIsForeground();
  const showToast = useToast();

  useEffect(() => {
    recorder
      .restore()
      .catch(() =>
        showToast({message: "We couldn't open your last recording. Restart Wayvolt to try again."}),
      );
  }, [recorder, showToast]);

  useEffect(() => {
    void recorder.flush();
  }, [recorder, isForeground]);
}
