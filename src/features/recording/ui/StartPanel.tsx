import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {BatteryPromptSheet} from '@/entities/vehicle/ui/BatteryPromptSheet';
import {VehiclePicker} from '@/entities/vehicle/ui/VehiclePicker';
import {Button} from '@/shared/ui/Button';
import {Text} from '@/shared/ui/Text';
import type {LocationAccess} from '../model/useLocationAccess';
import {useStartRecording} from '../model/useStartRecording';
import {ActivityPicker} from './ActivityPicker';
import {LocationNotice} from './LocationNotice';
import {RecordingPanel} from './RecordingPanel';

export function StartPanel({access}: {access: LocationAccess}): ReactElement {
  const starter = useStartRecording(access);
  return (
    <RecordingPanel
      footer={
        <Button
          label="Start"
          icon={Play}
          variant="accent"
          size="large"
          isDisabled={access.problem !== null}
          isBusy={starter.isStarting}
          onPress={starter.requestStart}
        />
      }>
      <Text variant="header" role="heading">
        Record a trip
      </Text>
      {access.problem && <LocationNotice problem={access.problem} />}
      <ActivityPicker value={starter.activity} onChange={starter.selectActivity} />
      {starter.activity === 'driving' && (
        <VehiclePicker vehicleId={starter.vehicleId} onChange={starter.selectVehicle} />
      )}
      <BatteryPromptSheet
        isOpen={starter.isAskingBattery}
        title="Battery at the start"
        onSubmit={starter.start}
        onClose={starter.cancelStart}
      />
    </RecordingPanel>
  );
}
