import {yupResolver} from '@hookform/resolvers/yup';
import type {Control} from 'react-hook-form';
import {vehicleFormSchema} from '@/domain/energy/energyForms';
import type {Vehicle} from '@/domain/energy/vehicle';
import {useRepositories} from '@/shared/container/useAppContainer';
import {createId} from '@/shared/lib/createId';
import {useSaveAction} from '@/shared/lib/useSaveAction';
import {useSheetForm} from '@/shared/lib/useSheetForm';
import {useConfirm} from '@/shared/ui/sheet/useConfirm';

export interface VehicleFormOptions {
  isOpen: boolean;
  /** The vehicle to edit. Without it the form adds one. */
  vehicle?: Vehicle;
  onSaved?: (vehicleId: string) => void;
  onClose: () => void;
}

interface VehicleForm {
  control: Control<Omit<Vehicle, 'id'>>;
  isDirty: boolean;
  isSubmitting: boolean;
  saveVehicle: () => Promise<void>;
  deleteVehicle: () => Promise<void>;
}

export function useVehicleForm(options: VehicleFormOptions): VehicleForm {
  const {isOpen, vehicle, onSaved, onClose} = options;
  const {vehicles} = useRepositories();
  const runSave = useSaveAction();
  const confirm = useConfirm();
  const {control, handleSubmit, formState} = useSheetForm(
    yupResolver(vehicleFormSchema),
    isOpen,
    () => ({
      name: vehicle?.name ?? '',
      batteryKwh: vehicle?.batteryKwh,
      connectorType: vehicle?.connectorType ?? 'CCS2',
    }),
  );

  const saveVehicle = handleSubmit(async fields => {
    const id = vehicle?.id ?? createId();
    if (await runSave(vehicle ? vehicles.update(id, fields) : vehicles.create({id, ...fields}))) {
      onSaved?.(id);
      onClose();
    }
  });

  async function deleteVehicle(): Promise<void> {
    const isConfirmed =
      vehicle &&
      (await confirm({
        title: `Delete ${vehicle.name}?`,
        message: 'Its trips keep their battery readings and consumption.',
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (isConfirmed && (await runSave(vehicles.remove(vehicle.id)))) {
      onClose();
    }
  }

  const {isDirty, isSubmitting} = formState;
  return {control, isDirty, isSubmitting, saveVehicle, deleteVehicle};
}
