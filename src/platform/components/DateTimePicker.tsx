import NativePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {Platform, View} from 'react-native';
import {formatTime, toLocalTime} from '@/domain/format/dates';
import type {DateTimePickerProps} from '@/shared/services/platformComponents';
import {Button} from '@/shared/ui/Button';

/** iOS has an inline picker for both parts; Android has a dialog for each. */
export function DateTimePicker({
  label,
  time,
  utcOffsetMinutes,
  onChange,
}: DateTimePickerProps): ReactElement {
  const pickerProps = {
    value: new Date(time),
    timeZoneOffsetInMinutes: utcOffsetMinutes,
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };
  if (Platform.OS === 'ios') {
    return (
      <NativePicker
        {...pickerProps}
        mode="datetime"
        accessibilityLabel={label}
        style={{alignSelf: 'flex-start'}}
      />
    );
  }
  const texts = {
    date: toLocalTime(time, utcOffsetMinutes).format('D MMM YYYY'),
    time: formatTime(time, utcOffsetMinutes),
  };
  return (
    <View className="flex-row gap-2">
      {(['date', 'time'] as const).map(mode => (
        <Button
          key={mode}
          label={texts[mode]}
          accessibilityLabel={`${label}, ${mode}, ${texts[mode]}`}
          variant="secondary"
          className="flex-1"
          onPress={() => DateTimePickerAndroid.open({...pickerProps, mode, is24Hour: true})}
        />
      ))}
    </View>
  );
}
