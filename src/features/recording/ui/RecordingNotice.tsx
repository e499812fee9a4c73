import CirclePause from 'lucide-react-native/icons/circle-pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useRecorder, useRecording} from '@/entities/recording/model/useRecording';
import {Banner} from '@/shared/ui/Banner';
import type {LocationProblem} from '../model/useLocationAccess';
import {LocationNotice} from './LocationNotice';

/** Shows the most urgent problem of the running recording. */
export function RecordingNotice({problem}: {problem: LocationProblem | null}): ReactElement | null {
  const recorder = useRecorder();
  const {hasSaveFailure, isMovingWhilePaused, status} = useRecording(recording => ({
    hasSaveFailure: recording?.hasSaveFailure,
    isMovingWhilePaused: recording?.isMovingWhilePaused,
    status: recording?.status,
  }));

  if (hasSaveFailure) {
    return (
      <Banner
        icon={TriangleAlert}
        color="destructive"
        title="Your trip isn't being saved"
        message="Free up some space. We'll keep trying."
        action={{label: 'Retry', onPress: recorder.flush}}
      />
    );
  }
  if (problem) {
    return <LocationNotice problem={problem} />;
  }
  if (status === 'interrupted') {
    return (
      <Banner
        icon={TriangleAlert}
        title="Recording has stopped"
        message="Your trip so far is safe. Resume to carry on."
      />
    );
  }
  return isMovingWhilePaused ? (
    <Banner icon={CirclePause} title="On the move again?" message="Your trip is still paused." />
  ) : null;
}
