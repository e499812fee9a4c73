import {yupResolver} from '@hookform/resolvers/yup';
import {useWatch, type Control} from 'react-hook-form';
import {readingsFormSchema, type ReadingsFormValues} from '@/domain/energy/energyForms';
import type {Trip} from '@/domain/trips/trip';
import {useRepositories} from '@/shared/container/useAppContainer';
import {useSaveAction} from '@/shared/lib/useSaveAction';
import {useSheetForm} from '@/shared/lib/useSheetForm';

interface ReadingsForm {
  control: Control<ReadingsFormValues>;
  vehicleId: string | null;
  isDirty: boolean;
  isSubmitting: boolean;
  selectVehicle: (vehicleId: string | null) => void;
  saveReadings: () => Promise<void>;
}

/** The form is open while `drive` is not null. */
export function useReadingsForm(drive: Trip | null, onClose: () => void): ReadingsForm {
  const {trips, vehicles} = useRepositories();
  const runSave = useSaveAction();
  const {control, formState, handleSubmit, setValue} = useSheetForm(
    yupResolver(readingsFormSchema),
    drive !== null,
    () => ({
      vehicleId: drive?.vehicleId,
      batteryKwh: drive?.batteryKwh,
      batteryStartPct: drive?.batteryStartPct,
      batteryEndPct: drive?.batteryEndPct,
    }),
  );
  const vehicleId = useWatch({control, name: 'vehicleId'});

  function selectVehicle(selectedId: string | null): void {
    const vehicle = selectedId === null ? undefined : vehicles.get(selectedId);
    const options = {shouldDirty: true, shouldValidate: formState.isSubmitted};
    setValue('vehicleId', selectedId, options);
    setValue('batteryKwh', vehicle?.batteryKwh ?? null, options);
  }

  const saveReadings = handleSubmit(async values => {
    if (drive && (await runSave(trips.update(drive.id, values)))) {
      onClose();
    }
  });

  const {isDirty, isSubmitting} = formState;
  return {control, vehicleId, isDirty, isSubmitting, selectVehicle, saveReadings};
}
