import {useState, type ReactElement} from 'react';
import {useRecorder, useRecording} from '@/entities/recording/model/useRecording';
import {useOpenTab} from '@/shared/navigation/useAppNavigation';
import {useRecorderCommand} from '../model/useRecorderCommand';
import {FinishSheet} from './FinishSheet';

/** Opens at launch when the app was closed during a recording. */
export function RecoverySheet(): ReactElement {
  const recorder = useRecorder();
  const isRecovered = useRecording(recording => recording?.isRecovered ?? false);
  const runCommand = useRecorderCommand();
  const openTab = useOpenTab();
  const [isDismissed, setIsDismissed] = useState(false);

  function resume(): void {
    setIsDismissed(true);
    openTab('Record');
    void runCommand(recorder.resume());
  }

  return (
    <FinishSheet
      isOpen={isRecovered && !isDismissed}
      title="Your trip is safe"
      message="Wayvolt closed before this trip was finished. Carry on with it, or save it as it is."
      continuation={{label: 'Resume', isPrimary: true, onPress: resume}}
      onClose={() => setIsDismissed(true)}
    />
  );
}
