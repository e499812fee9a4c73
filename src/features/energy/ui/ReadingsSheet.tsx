import type {ReactElement} from 'react';
import type {Trip} from '@/domain/trips/trip';
import {VehiclePicker} from '@/entities/vehicle/ui/VehiclePicker';
import {Button} from '@/shared/ui/Button';
import {FieldRow} from '@/shared/ui/FieldRow';
import {FormField} from '@/shared/ui/FormField';
import {Section} from '@/shared/ui/Section';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {useReadingsForm} from '../model/useReadingsForm';

interface ReadingsSheetProps {
  /** The sheet is open while this is not null. */
  drive: Trip | null;
  onClose: () => void;
}

export function ReadingsSheet({drive, onClose}: ReadingsSheetProps): ReactElement {
  const form = useReadingsForm(drive, onClose);
  const numberField = {control: form.control, inputMode: 'decimal'} as const;
  return (
    <Sheet
      isOpen={drive !== null}
      title="Battery readings"
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}
      footer={
        <Button label="Save readings" isBusy={form.isSubmitting} onPress={form.saveReadings} />
      }>
      <Section title="Vehicle">
        <VehiclePicker vehicleId={form.vehicleId} onChange={form.selectVehicle} />
      </Section>
      <FieldRow>
        <FormField {...numberField} name="batteryStartPct" label="At the start" trailing="%" />
        <FormField {...numberField} name="batteryEndPct" label="At the end" trailing="%" />
      </FieldRow>
      <FormField
        {...numberField}
        name="batteryKwh"
        label="Capacity on this trip"
        trailing="kWh"
        hint="Filled in from your vehicle, and kept with the trip."
      />
    </Sheet>
  );
}
