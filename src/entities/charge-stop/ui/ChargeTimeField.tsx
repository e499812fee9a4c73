import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {View} from 'react-native';
import {findPartAtTime, resolvePickedTime} from '@/domain/energy/chargeDefaults';
import {countsForConsumption} from '@/domain/energy/consumption';
import type {ChargeStopFormValues} from '@/domain/energy/energyForms';
import type {Trip} from '@/domain/trips/trip';
import {DateTimePicker} from '@/shared/ui/DateTimePicker';
import {Text} from '@/shared/ui/Text';

interface ChargeTimeFieldProps {
  control: Control<ChargeStopFormValues>;
  parts: readonly Trip[];
}

export function ChargeTimeField({control, parts}: ChargeTimeFieldProps): ReactElement {
  const {field} = useController({control, name: 'at'});
  const part = findPartAtTime(parts, field.value);
  const {utcOffsetMinutes} = part.summary;
  return (
    <View className="gap-1.5">
      <DateTimePicker
        label="Time"
        time={field.value}
        utcOffsetMinutes={utcOffsetMinutes}
        onChange={time => field.onChange(resolvePickedTime(parts, time, utcOffsetMinutes))}
      />
      {!countsForConsumption(part, field.value) && (
        <Text variant="caption" color="statusOccupied" role="alert">
          That is outside the drive, so it counts for cost but not for consumption.
        </Text>
      )}
    </View>
  );
}
