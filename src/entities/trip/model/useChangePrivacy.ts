import type {Trip} from '@/domain/trips/trip';
import {useRepositories} from '@/shared/container/useAppContainer';
import {useSaveAction} from '@/shared/lib/useSaveAction';
import {useConfirm, type Confirmation} from '@/shared/ui/sheet/useConfirm';

type Privacy = Pick<Trip, 'visibility' | 'hideEnds'>;

const EXPOSED_ENDS_CONFIRMATION: Confirmation = {
  title: 'Show where you start and finish?',
  message: 'Others will see the whole route, which can give away where you live or stay.',
  confirmLabel: 'Show whole route',
  isDestructive: true,
};

const AUDIENCE_RANKS = {private: 0, friends: 1, public: 2};

/** Ranks how many people can see a trip's real ends. */
function rankExposure({visibility, hideEnds}: Privacy): number {
  return hideEnds ? 0 : AUDIENCE_RANKS[visibility];
}

/** Returns a function that saves privacy settings, asking first if more people would see the ends. */
export function useChangePrivacy(): (trip: Trip, changes: Partial<Privacy>) => Promise<void> {
  const {trips} = useRepositories();
  const save = useSaveAction();
  const confirm = useConfirm();
  return async (trip, changes) => {
    const exposesEnds = rankExposure({...trip, ...changes}) > rankExposure(trip);
    if (!exposesEnds || (await confirm(EXPOSED_ENDS_CONFIRMATION))) {
      await save(trips.update(trip.id, changes));
    }
  };
}
