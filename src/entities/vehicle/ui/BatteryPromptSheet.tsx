import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement} from 'react';
import {batteryPromptSchema} from '@/domain/energy/energyForms';
import {useSheetForm} from '@/shared/lib/useSheetForm';
import {Button} from '@/shared/ui/Button';
import {FieldRow} from '@/shared/ui/FieldRow';
import {FormField} from '@/shared/ui/FormField';
import {Sheet} from '@/shared/ui/sheet/Sheet';

interface BatteryPromptSheetProps {
  isOpen: boolean;
  title: string;
  /** Receives null when the user skips the reading. The caller closes the sheet. */
  onSubmit: (batteryPct: number | null) => void;
  onClose: () => void;
}

export function BatteryPromptSheet(props: BatteryPromptSheetProps): ReactElement {
  const {isOpen, title, onSubmit, onClose} = props;
  const {control, handleSubmit} = useSheetForm(
    yupResolver(batteryPromptSchema),
    isOpen,
    () => ({}),
  );
  const submitReading = handleSubmit(({batteryPct}) => onSubmit(batteryPct));
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      footer={
        <FieldRow>
          <Button label="Skip" variant="secondary" onPress={() => onSubmit(null)} />
          <Button label="Continue" onPress={submitReading} />
        </FieldRow>
      }>
      <FormField
        control={control}
        name="batteryPct"
        label="Battery level"
        inputMode="decimal"
        trailing="%"
        hint="As your dashboard shows it. You can add or change it later."
        onSubmitEditing={submitReading}
      />
    </Sheet>
  );
}
