import {useState} from 'react';
import {useStore} from 'zustand';
import type {Activity} from '@/domain/trips/trip';
import {useRecorder} from '@/entities/recording/model/useRecording';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useSaveAction} from '@/shared/lib/useSaveAction';
import {useRecord} from '@/shared/storage/useRecords';
import {useConfirm, type Confirmation} from '@/shared/ui/sheet/useConfirm';
import {getRecordingPreferences, type RecordingPreferences} from './recordingPreferences';
import type {LocationAccess} from './useLocationAccess';
import {useRecorderCommand} from './useRecorderCommand';

const BACKGROUND_EXPLANATION: Confirmation = {
  title: 'Keep recording in your pocket',
  message:
    'Allow location "Always" so that your trip carries on even if your phone closes Wayvolt, and notifications so that we can remind you to resume. We use your location in the background only while you record.',
  confirmLabel: 'Continue',
  cancelLabel: 'Not now',
};

interface RecordingStarter {
  activity: Activity;
  vehicleId: string | null;
  isAskingBattery: boolean;
  isStarting: boolean;
  selectActivity(activity: Activity): void;
  selectVehicle(vehicleId: string | null): void;
  /** Asks for the permissions and, with an EV, the battery level. */
  requestStart(): Promise<void>;
  start(batteryStartPct: number | null): Promise<void>;
  cancelStart(): void;
}

export function useStartRecording(access: LocationAccess): RecordingStarter {
  const container = useAppContainer();
  const {permissions, haptics} = container.services;
  const preferenceStore = getRecordingPreferences(container);
  const {activity, vehicleId, hasAskedForBackground} = useStore(preferenceStore);
  const vehicle = useRecord(
    container.repositories.vehicles,
    activity === 'driving' ? vehicleId : null,
  );
  const recorder = useRecorder();
  const runCommand = useRecorderCommand();
  const runSave = useSaveAction();
  const confirm = useConfirm();
  const [step, setStep] = useState<'idle' | 'battery' | 'starting'>('idle');

  function savePreferences(changes: Partial<RecordingPreferences>): void {
    void runSave(preferenceStore.save(changes));
  }

  async function askForBackgroundOnce(): Promise<void> {
    if (hasAskedForBackground || (await permissions.check('backgroundLocation')) === 'granted') {
      return;
    }
    savePreferences({hasAskedForBackground: true});
    if (await confirm(BACKGROUND_EXPLANATION)) {
      await permissions.request('backgroundLocation');
      await permissions.request('notifications');
    }
  }

  async function start(batteryStartPct: number | null): Promise<void> {
    setStep('starting');
    await runCommand(
      recorder.start({
        activity,
        vehicleId: vehicle?.id ?? null,
        batteryKwh: vehicle?.batteryKwh ?? null,
        batteryStartPct,
      }),
    );
    setStep('idle');
  }

  async function requestStart(): Promise<void> {
    if (!(await access.request())) {
      return;
    }
    await askForBackgroundOnce();
    if (vehicle) {
      setStep('battery');
    } else {
      await start(null);
    }
  }

  return {
    activity,
    vehicleId: vehicle?.id ?? null,
    isAskingBattery: step === 'battery',
    isStarting: step === 'starting',
    selectActivity(selected) {
      haptics.trigger('selection');
      savePreferences({activity: selected});
    },
    selectVehicle: selected => savePreferences({vehicleId: selected}),
    requestStart,
    start,
    cancelStart: () => setStep('idle'),
  };
}
