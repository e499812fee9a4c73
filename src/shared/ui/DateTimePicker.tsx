import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useServices} from '@/shared/container/useAppContainer';
import type {DateTimePickerProps} from '@/shared/services/platformComponents';
import {Text} from './Text';

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const {components} = useServices();
  return (
    <View className="gap-1.5">
      <Text variant="label">{props.label}</Text>
      <components.DateTimePicker {...props} />
    </View>
  );
}
