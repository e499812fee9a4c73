import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from './Button';
import {Card} from './Card';
import {ProgressBar} from './ProgressBar';
import {Text} from './Text';

export interface TaskProgressProps {
  label: string;
  /** From 0 to 1. At 1 there is nothing left to cancel. */
  fraction: number;
  onCancel: () => void;
}

export function TaskProgress({label, fraction, onCancel}: TaskProgressProps): ReactElement {
  return (
    <Card className="flex-row items-center gap-2">
      <View className="flex-1 gap-2">
        <Text variant="captionBold">{label}</Text>
        <ProgressBar label={label} fraction={fraction} />
      </View>
      <Button
        label="Cancel"
        variant="plain"
        size="small"
        isDisabled={fraction === 1}
        onPress={onCancel}
      />
    </Card>
  );
}
