import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {planCombination} from '@/domain/journeys/combineTrips';
import type {Trip} from '@/domain/trips/trip';
import {describeRefusal, useExtendJourney} from '@/entities/trip/model/useExtendJourney';
import {useTrips} from '@/entities/trip/model/useTrips';
import {useBackButton} from '@/shared/lib/useBackButton';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';

export interface TripSelection {
  /** Null outside selection mode. */
  selectedTrips: Trip[] | null;
  /** Why the last attempt to combine was refused. */
  refusal: string | null;
  /** The parts of a journey that waits for its title. */
  draftParts: Trip[] | null;
  startSelection: () => void;
  endSelection: () => void;
  toggleTrip: (tripId: string) => void;
  combineTrips: () => Promise<void>;
  compareTrips: () => void;
  discardDraft: () => void;
  openJourney: (journeyId: string) => void;
}

export function useTripSelection(): TripSelection {
  const trips = useTrips();
  const navigation = useAppNavigation();
  const extendJourney = useExtendJourney();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [draftParts, setDraftParts] = useState<Trip[] | null>(null);
  const selectedTrips = (selectedIds ?? []).flatMap(id => trips.find(trip => trip.id === id) ?? []);

  function changeSelection(tripIds: string[] | null): void {
    setSelectedIds(tripIds);
    setRefusal(null);
    setDraftParts(null);
  }

  function toggleTrip(tripId: string): void {
    const ids = selectedIds ?? [];
    changeSelection(ids.includes(tripId) ? ids.filter(id => id !== tripId) : [...ids, tripId]);
  }

  function openJourney(tripId: string): void {
    changeSelection(null);
    navigation.navigate('TripDetail', {tripId});
  }

  async function combineTrips(): Promise<void> {
    const plan = planCombination(selectedTrips, trips);
    if (plan.kind === 'create') {
      setDraftParts(plan.parts);
    } else if (plan.kind !== 'extend') {
      setRefusal(describeRefusal(plan));
    } else if (await extendJourney(plan.journey, plan.addedParts)) {
      openJourney(plan.journey.id);
    }
  }

  function compareTrips(): void {
    const [first, second] = selectedTrips.map(({id}) => ({kind: 'own', tripId: id}) as const);
    changeSelection(null);
    navigation.navigate('Compare', {first, second});
  }

  useBackButton(useIsFocused() && selectedIds !== null, () => changeSelection(null));
  return {
    selectedTrips: selectedIds && selectedTrips,
    refusal,
    draftParts,
    startSelection: () => changeSelection([]),
    endSelection: () => changeSelection(null),
    toggleTrip,
    combineTrips,
    compareTrips,
    discardDraft: () => setDraftParts(null),
    openJourney,
  };
}
