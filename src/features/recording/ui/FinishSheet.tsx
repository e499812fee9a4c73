import type {ReactElement} from 'react';
import {View} from 'react-native';
import {BatteryPromptSheet} from '@/entities/vehicle/ui/BatteryPromptSheet';
import {Button} from '@/shared/ui/Button';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {Text} from '@/shared/ui/Text';
import {useFinishRecording} from '../model/useFinishRecording';
import {RecordedSoFar} from './RecordedSoFar';

interface FinishSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  /** The choice that keeps the recording, and whether it is the main one. */
  continuation: {label: string; isPrimary: boolean; onPress: () => void};
  onClose: () => void;
}

/** Offers to finish, continue or discard the running recording. */
export function FinishSheet(props: FinishSheetProps): ReactElement {
  const {isOpen, title, message, continuation, onClose} = props;
  const finisher = useFinishRecording();
  const finishAction = {
    label: 'Finish',
    onPress: finisher.requestFinish,
    isBusy: finisher.isSaving,
  };
  const continueAction = {
    label: continuation.label,
    onPress: continuation.onPress,
    isDisabled: finisher.isSaving,
  };
  const [primary, secondary] = continuation.isPrimary
    ? [continueAction, finishAction]
    : [finishAction, continueAction];

  return (
    <>
      <Sheet
        isOpen={isOpen && !finisher.isAskingBattery}
        title={title}
        onClose={onClose}
        footer={
          <>
            <Button {...primary} />
            <View className="flex-row gap-2">
              <Button {...secondary} variant="secondary" className="grow" />
              <Button
                label="Discard"
                variant="destructive"
                className="grow"
                isDisabled={finisher.isSaving}
                onPress={finisher.discard}
              />
            </View>
          </>
        }>
        <Text color="foregroundMuted">{message}</Text>
        <RecordedSoFar />
      </Sheet>
      <BatteryPromptSheet
        isOpen={finisher.isAskingBattery}
        title="Battery at the end"
        onSubmit={finisher.finish}
        onClose={finisher.cancelFinish}
      />
    </>
  );
}
