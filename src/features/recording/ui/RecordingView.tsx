import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useRecording} from '@/entities/recording/model/useRecording';
import {FocusedStatusBar} from '@/shared/ui/FocusedStatusBar';
import {useLivePosition} from '../model/useLivePosition';
import {useLocationAccess} from '../model/useLocationAccess';
import {ActivePanel} from './ActivePanel';
import {FinishSheet} from './FinishSheet';
import {RecordingMap} from './RecordingMap';
import {RecordingTopBar} from './RecordingTopBar';
import {StartPanel} from './StartPanel';

export function RecordingView(): ReactElement {
  const access = useLocationAccess();
  const livePosition = useLivePosition(access.isGranted);
  const active = useRecording(
    recording =>
      recording && {
        tripId: recording.tripId,
        status: recording.status,
        hasVehicle: recording.hasVehicle,
      },
  );
  const [stoppingTripId, setStoppingTripId] = useState<string | null>(null);
  const cancelStop = (): void => setStoppingTripId(null);

  return (
    <View className="flex-1 overflow-hidden bg-mapLand">
      <FocusedStatusBar />
      <RecordingMap position={livePosition.position} />
      <RecordingTopBar quality={livePosition.quality} />
      {active ? (
        <ActivePanel
          {...active}
          access={access}
          livePosition={livePosition}
          onStop={() => setStoppingTripId(active.tripId)}
        />
      ) : (
        <StartPanel access={access} />
      )}
      <FinishSheet
        isOpen={stoppingTripId === active?.tripId}
        title="Finish this trip?"
        message="It will be saved to your journal."
        continuation={{label: 'Keep going', isPrimary: false, onPress: cancelStop}}
        onClose={cancelStop}
      />
    </View>
  );
}
