import type {Trip, Visibility} from '@/domain/trips/trip';
import {useRepositories, useUserId} from '@/shared/container/useAppContainer';
import {useSaveAction} from '@/shared/lib/useSaveAction';
import {useRecord} from '@/shared/storage/useRecords';
import {useConfirm, type Confirmation} from '@/shared/ui/sheet/useConfirm';
import {useStore} from 'zustand';

interface SharingSettings {
  isGuest: boolean;
  /** The server still has earlier settings. */
  isPending: boolean;
  /** The shared journey through which others see this trip, whatever its own visibility. */
  sharedJourney: Trip | null;
  setVisibility: (visibility: Visibility) => void;
  setHideEnds: (hideEnds: boolean) => void;
}

const EXPOSED_ENDS_CONFIRMATION: Confirmation = {
  title: 'Show where you start and finish?',
  message: 'Others will see the whole route, which can give away where you live or stay.',
  confirmLabel: 'Show whole route',
  isDestructive: true,
};

export function useSharingSettings(trip: Trip): SharingSettings {
  const {trips} = useRepositories();
  const save = useSaveAction();
  const confirm = useConfirm();
  const isGuest = useUserId() === null;
  const isPending = useStore(trips.store, state => state.pendingIds.has(trip.id));
  const journey = useRecord(trips, trip.parentJourneyId);

  async function applyChanges(changes: Partial<Trip>): Promise<void> {
    const {visibility, hideEnds} = {...trip, ...changes};
    const exposesEnds = visibility !== 'private' && !hideEnds;
    const isNarrowing = trip.visibility === 'public' && visibility === 'friends';
    if (!exposesEnds || isNarrowing || (await confirm(EXPOSED_ENDS_CONFIRMATION))) {
      await save(trips.update(trip.id, changes));
    }
  }

  return {
    isGuest,
    isPending: isPending && !isGuest,
    sharedJourney: journey && journey.visibility !== 'private' ? journey : null,
    setVisibility: visibility =>
      void (visibility !== trip.visibility && applyChanges({visibility})),
    setHideEnds: hideEnds => void applyChanges({hideEnds}),
  };
}
