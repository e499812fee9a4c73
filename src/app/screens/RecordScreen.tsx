import type {ReactElement} from 'react';
import {RecordingView} from '@/features/recording/ui/RecordingView';

export function RecordScreen(): ReactElement {
  return <RecordingView />;
}
