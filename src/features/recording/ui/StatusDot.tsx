import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {RecordingStatus} from '@/entities/recording/model/recorderState';

export function StatusDot({status}: {status: RecordingStatus}): ReactElement {
  return (
    <View
      className={clsx(
        'size-2.5 rounded-full',
        status === 'recording' ? 'bg-destructive' : 'bg-statusOccupied',
      )}
    />
  );
}
