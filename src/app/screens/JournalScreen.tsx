import type {ReactElement} from 'react';
import {Journal} from '@/features/journal/ui/Journal';
import {ImportGpxButton} from '@/features/trip-import/ui/ImportGpxButton';

export function JournalScreen(): ReactElement {
  return <Journal importButton={<ImportGpxButton />} />;
}
