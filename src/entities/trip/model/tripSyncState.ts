import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {getTripParts, isJourney} from '@/domain/journeys/journey';
import type {Moment} from '@/domain/moments/moment';
import type {Trip} from '@/domain/trips/trip';
import {useRepositories, useUserId} from '@/shared/container/useAppContainer';
import type {RepositoryState} from '@/shared/storage/repository';

export type SyncState = 'local' | 'pending' | 'synced';

type TripChild = {id: string; tripId: string} & Partial<Pick<Moment, 'mediaUri' | 'mediaUrl'>>;

// Every row of the journal asks, so each state of a repository is scanned once.
const pendingTripIdsByState = new WeakMap<object, Set<string>>();

function hasPendingChild(state: RepositoryState<TripChild>, tripIds: string[]): boolean {
  let pendingTripIds = pendingTripIdsByState.get(state);
  if (!pendingTripIds) {
    const pendingChildren = [...state.records.values()].filter(
      ({id, mediaUri, mediaUrl}) => state.pendingIds.has(id) || (mediaUri && !mediaUrl),
    );
    pendingTripIds = new Set(pendingChildren.map(child => child.tripId));
    pendingTripIdsByState.set(state, pendingTripIds);
  }
  return tripIds.some(id => pendingTripIds.has(id));
}

function listTripAndPartIds({records}: RepositoryState<Trip>, tripId: string): string[] {
  const trip = records.get(tripId);
  const parts = trip && isJourney(trip) ? getTripParts(trip, [...records.values()]) : [];
  return [tripId, ...parts.map(part => part.id)];
}

function useTripAndPartIds(tripId: string): string[] {
  return useStore(
    useRepositories().trips.store,
    useShallow(state => listTripAndPartIds(state, tripId)),
  );
}

/** Returns whether the server lacks a change to the trip's own record, or to one of its parts. */
export function useIsTripRecordPending(tripId: string): boolean {
  const tripIds = useTripAndPartIds(tripId);
  return useStore(useRepositories().trips.store, state =>
    tripIds.some(id => state.pendingIds.has(id)),
  );
}

/** A trip is pending until the server has it with its parts, moments, photos and charge stops. */
export function useTripSyncState(tripId: string): SyncState {
  const {moments, chargeStops} = useRepositories();
  const isGuest = useUserId() === null;
  const tripIds = useTripAndPartIds(tripId);
  const isTripPending = useIsTripRecordPending(tripId);
  const hasPendingMoment = useStore(moments.store, state => hasPendingChild(state, tripIds));
  const hasPendingCharge = useStore(chargeStops.store, state => hasPendingChild(state, tripIds));
  if (isGuest) {
    return 'local';
  }
  return isTripPending || hasPendingMoment || hasPendingCharge ? 'pending' : 'synced';
}
