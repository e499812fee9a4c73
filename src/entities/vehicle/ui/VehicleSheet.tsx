import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {CONNECTOR_TYPE_LABELS} from '@/domain/format/labels';
import {CONNECTOR_TYPES} from '@/domain/stations/station';
import {Button} from '@/shared/ui/Button';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {FormField} from '@/shared/ui/FormField';
import {IconButton} from '@/shared/ui/IconButton';
import {Section} from '@/shared/ui/Section';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {useVehicleForm, type VehicleFormOptions} from '../model/useVehicleForm';

const CONNECTOR_CHOICES = CONNECTOR_TYPES.map(value => ({
  value,
  label: CONNECTOR_TYPE_LABELS[value],
}));

export function VehicleSheet(props: VehicleFormOptions): ReactElement {
  const {isOpen, vehicle, onClose} = props;
  const {control, isDirty, isSubmitting, saveVehicle, deleteVehicle} = useVehicleForm(props);
  return (
    <Sheet
      isOpen={isOpen}
      title={vehicle ? 'Edit vehicle' : 'New vehicle'}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      headerAction={
        vehicle && (
          <IconButton
            icon={Trash}
            label="Delete vehicle"
            color="destructive"
            onPress={deleteVehicle}
          />
        )
      }
      footer={<Button label="Save vehicle" isBusy={isSubmitting} onPress={saveVehicle} />}>
      <FormField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormField
        control={control}
        name="batteryKwh"
        label="Battery capacity"
        inputMode="decimal"
        trailing="kWh"
        hint={
          vehicle
            ? 'Earlier trips keep the capacity they were driven with.'
            : 'The usable (net) capacity gives the best estimates.'
        }
      />
      <Section title="Connector">
        <Controller
          control={control}
          name="connectorType"
          render={({field}) => (
            <ChoiceChips
              label="Connector"
              choices={CONNECTOR_CHOICES}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
    </Sheet>
  );
}
