import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {describeTariff} from '@/domain/stations/tariffs';
import {Button} from '@/shared/ui/Button';
import {FieldRow} from '@/shared/ui/FieldRow';
import {FormField} from '@/shared/ui/FormField';
import {IconButton} from '@/shared/ui/IconButton';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {useChargeStopForm, type ChargeStopFormOptions} from '../model/useChargeStopForm';
import {ChargeTimeField} from './ChargeTimeField';

export function ChargeStopFormSheet(props: ChargeStopFormOptions): ReactElement {
  const {isOpen, parts, chargeStop, site, onClose} = props;
  const {control, isDirty, isSubmitting, saveChargeStop, deleteChargeStop} =
    useChargeStopForm(props);
  const numberField = {control, inputMode: 'decimal'} as const;
  return (
    <Sheet
      isOpen={isOpen}
      title={chargeStop ? 'Edit charge' : 'Log a charge'}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      headerAction={
        chargeStop && (
          <IconButton
            icon={Trash}
            label="Delete charge"
            color="destructive"
            onPress={deleteChargeStop}
          />
        )
      }
      footer={<Button label="Save charge" isBusy={isSubmitting} onPress={saveChargeStop} />}>
      <FormField
        {...numberField}
        name="addedKwh"
        label="Energy added"
        trailing="kWh"
        hint={site?.tariff ? `${site.stationName}: ${describeTariff(site.tariff)}` : undefined}
      />
      <FieldRow>
        <FormField {...numberField} name="cost" label="Cost" placeholder="0" />
        <FormField
          control={control}
          name="currency"
          label="Currency"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
      <FieldRow>
        <FormField {...numberField} name="batteryBeforePct" label="Battery before" trailing="%" />
        <FormField {...numberField} name="batteryAfterPct" label="Battery after" trailing="%" />
      </FieldRow>
      <FormField control={control} name="stationName" label="Station" placeholder="Optional" />
      <ChargeTimeField control={control} parts={parts} />
    </Sheet>
  );
}
