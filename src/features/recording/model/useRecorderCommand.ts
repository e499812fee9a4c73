import {CaptureError} from '@/entities/recording/model/recorder';
import {useServices} from '@/shared/container/useAppContainer';
import {useSaveAction} from '@/shared/lib/useSaveAction';
import {useToast} from '@/shared/ui/Toast';

/** Returns a function that awaits a recorder command with haptic feedback, and reports a failure. */
export function useRecorderCommand(): (command: Promise<unknown>) => Promise<void> {
  const {haptics, permissions} = useServices();
  const runSave = useSaveAction();
  const showToast = useToast();

  function reportCaptureError(error: unknown): void {
    if (!(error instanceof CaptureError)) {
      throw error;
    }
    showToast({
      message: "Your phone wouldn't let recording start. Check location access and try again.",
      action: {label: 'Settings', onPress: () => void permissions.openSettings()},
    });
  }

  return async command => {
    haptics.trigger('impact');
    await runSave(command.catch(reportCaptureError));
  };
}
