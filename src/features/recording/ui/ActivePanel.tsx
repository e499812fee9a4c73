import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Recording} from '@/entities/recording/model/recorderState';
import {useRecorder} from '@/entities/recording/model/useRecording';
import {Button} from '@/shared/ui/Button';
import type {LivePosition} from '../model/useLivePosition';
import type {LocationAccess} from '../model/useLocationAccess';
import {useRecorderCommand} from '../model/useRecorderCommand';
import {LiveStats} from './LiveStats';
import {RecordingNotice} from './RecordingNotice';
import {RecordingPanel} from './RecordingPanel';
import {TripAdditions} from './TripAdditions';

interface ActivePanelProps extends Pick<Recording, 'tripId' | 'status' | 'hasVehicle'> {
  access: LocationAccess;
  livePosition: LivePosition;
  onStop: () => void;
}

export function ActivePanel(props: ActivePanelProps): ReactElement {
  const {tripId, status, hasVehicle, access, livePosition, onStop} = props;
  const recorder = useRecorder();
  const runCommand = useRecorderCommand();

  async function resume(): Promise<void> {
    if (await access.request()) {
      await runCommand(recorder.resume());
    }
  }

  const mainAction =
    status === 'recording'
      ? {label: 'Pause', icon: Pause, onPress: () => runCommand(recorder.pause())}
      : {label: 'Resume', icon: Play, onPress: resume, isDisabled: access.problem !== null};

  return (
    <RecordingPanel
      footer={
        <>
          <TripAdditions tripId={tripId} canCharge={hasVehicle} position={livePosition.position} />
          <View className="flex-row gap-2.5">
            <Button {...mainAction} variant="accent" size="large" className="flex-[3]" />
            <Button
              label="Stop"
              icon={Square}
              variant="destructive"
              size="large"
              className="flex-[2]"
              onPress={onStop}
            />
          </View>
        </>
      }>
      <RecordingNotice problem={access.problem} />
      <LiveStats hasSignal={livePosition.quality === 'good' || livePosition.quality === 'fair'} />
    </RecordingPanel>
  );
}
