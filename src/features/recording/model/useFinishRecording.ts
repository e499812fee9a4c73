import {useState} from 'react';
import {useRecorder, useRecording} from '@/entities/recording/model/useRecording';
import {useServices} from '@/shared/container/useAppContainer';
import {useSaveAction} from '@/shared/lib/useSaveAction';
import {yieldToEventLoop} from '@/shared/lib/yieldToEventLoop';
import {useAppNavigation, useOpenTab} from '@/shared/navigation/useAppNavigation';
import {useConfirm, type Confirmation} from '@/shared/ui/sheet/useConfirm';

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard this trip?',
  message: "Its route, photos and charges will be deleted. You can't undo this.",
  confirmLabel: 'Discard trip',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

const EMPTY_CONFIRMATION: Confirmation = {
  ...DISCARD_CONFIRMATION,
  title: 'Nothing to save yet',
  message: "We haven't had a good GPS position since you started, so this trip has no route.",
};

interface RecordingFinisher {
  isAskingBattery: boolean;
  isSaving: boolean;
  /** Asks for the battery level first when the trip has an EV. */
  requestFinish(): Promise<void>;
  finish(batteryEndPct: number | null): Promise<void>;
  cancelFinish(): void;
  discard(): Promise<void>;
}

export function useFinishRecording(): RecordingFinisher {
  const {haptics} = useServices();
  const recorder = useRecorder();
  const hasVehicle = useRecording(recording => recording?.hasVehicle ?? false);
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const runSave = useSaveAction();
  const confirm = useConfirm();
  const [step, setStep] = useState<'idle' | 'battery' | 'saving'>('idle');

  async function discardIfConfirmed(confirmation: Confirmation): Promise<void> {
    if (await confirm(confirmation)) {
      haptics.trigger('warning');
      await runSave(recorder.discard());
    }
  }

  async function openSavedTrip(tripId: string | null): Promise<void> {
    if (tripId === null) {
      return discardIfConfirmed(EMPTY_CONFIRMATION);
    }
    haptics.trigger('success');
    openTab('Journal');
    navigation.navigate('TripDetail', {tripId});
  }

  async function finish(batteryEndPct: number | null): Promise<void> {
    setStep('saving');
    await yieldToEventLoop();
    await runSave(recorder.finish(batteryEndPct).then(openSavedTrip));
    setStep('idle');
  }

  return {
    isAskingBattery: step === 'battery',
    isSaving: step === 'saving',
    requestFinish: async () => (hasVehicle ? setStep('battery') : finish(null)),
    finish,
    cancelFinish: () => setStep('idle'),
    discard: () => discardIfConfirmed(DISCARD_CONFIRMATION),
  };
}
