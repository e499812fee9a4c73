import type {ReactElement} from 'react';
import {useRepositories} from '@/shared/container/useAppContainer';
import {useRecord} from '@/shared/storage/useRecords';
import {ChargeStopFormSheet} from './ChargeStopFormSheet';

interface ChargeStopSheetProps {
  isOpen: boolean;
  tripId: string;
  onClose: () => void;
}

/** Logs a new charge on a trip that is being recorded. */
export function ChargeStopSheet({
  isOpen,
  tripId,
  onClose,
}: ChargeStopSheetProps): ReactElement | null {
  const trip = useRecord(useRepositories().trips, tripId);
  return trip ? <ChargeStopFormSheet isOpen={isOpen} parts={[trip]} onClose={onClose} /> : null;
}
