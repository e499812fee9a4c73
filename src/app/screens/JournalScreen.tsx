import type {ReactElement} from 'react';
import {Journal} from '@/features/journal/ui/Journal';

export function JournalScreen(): ReactElement {
  return <Journal importButton={null} />;
}
