import {useStore} from 'zustand';
import type {Moment} from '@/domain/moments/moment';
import {useRepositories, useUserId} from '@/shared/container/useAppContainer';
import type {RepositoryState} from '@/shared/storage/repository';

export type SyncState = 'local' | 'pending' | 'synced';

type TripChild = {id: string; tripId: string} & Partial<Pick<Moment, 'mediaUri' | 'mediaUrl'>>;

// Every row of the journal asks, so each state of a repository is scanned once.
const pendingTripIdsByState = new WeakMap<object, Set<string>>();

function hasPendingChild(state: RepositoryState<TripChild>, tripId: string): boolean {
  let tripIds = pendingTripIdsByState.get(state);
  if (!tripIds) {
    const pendingChildren = [...state.records.values()].filter(
      ({id, mediaUri, mediaUrl}) => state.pendingIds.has(id) || (mediaUri && !mediaUrl),
    );
    tripIds = new Set(pendingChildren.map(child => child.tripId));
    pendingTripIdsByState.set(state, tripIds);
  }
  return tripIds.has(tripId);
}

/** A trip is pending until the server has it with its moments, photos and charge stops. */
export function useTripSyncState(tripId: string): SyncState {
  const {trips, moments, chargeStops} = useRepositories();
  const isGuest = useUserId() === null;
  const isTripPending = useStore(trips.store, state => state.pendingIds.has(tripId));
  const hasPendingMoment = useStore(moments.store, state => hasPendingChild(state, tripId));
  const hasPendingCharge = useStore(chargeStops.store, state => hasPendingChild(state, tripId));
  if (isGuest) {
    return 'local';
  }
  return isTripPending || hasPendingMoment || hasPendingCharge ? 'pending' : 'synced';
}
