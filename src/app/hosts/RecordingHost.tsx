import type {ReactElement} from 'react';
import {useRecordingLifecycle} from '@/features/recording/model/useRecordingLifecycle';
import {RecoverySheet} from '@/features/recording/ui/RecoverySheet';

export function RecordingHost(): ReactElement {
  useRecordingLifecycle();
  return <RecoverySheet />;
}
