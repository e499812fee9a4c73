import type {Trip, Visibility} from '@/domain/trips/trip';
import {useIsTripRecordPending} from '@/entities/trip/model/tripSyncState';
import {useChangePrivacy} from '@/entities/trip/model/useChangePrivacy';
import {useRepositories, useUserId} from '@/shared/container/useAppContainer';
import {useRecord} from '@/shared/storage/useRecords';

interface SharingSettings {
  isGuest: boolean;
  /** The server still has earlier settings. */
  isPending: boolean;
  /** The shared journey through which others see this trip, whatever its own visibility. */
  sharedJourney: Trip | null;
  setVisibility: (visibility: Visibility) => void;
}

export function useSharingSettings(trip: Trip): SharingSettings {
  const {trips} = useRepositories();
  const changePrivacy = useChangePrivacy();
  const isGuest = useUserId() === null;
  const isPending = useIsTripRecordPending(trip.id);
  const journey = useRecord(trips, trip.parentJourneyId);
  return {
    isGuest,
    isPending: isPending && !isGuest,
    sharedJourney: journey && journey.visibility !== 'private' ? journey : null,
    setVisibility: visibility => void changePrivacy(trip, {visibility}),
  };
}
