import {useMemo, useState} from 'react';
import {CARD_PAGE_SIZE} from '@/domain/sharing/requests';
import type {SavedRoute} from '@/domain/sharing/savedRoute';
import {getCardId, type SharedTripCard} from '@/domain/sharing/sharedTrip';
import {getCardKey, useCardPages, type CardPages} from '@/entities/shared-trip/model/useCardPages';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useSaveAction} from '@/shared/lib/useSaveAction';
import {useRecords} from '@/shared/storage/useRecords';

interface SavedTripsState {
  pages: CardPages;
  /** Saved trips that the server no longer shows to this user. */
  unavailableCount: number;
  removeUnavailable: () => void;
}

/** Returns every route saved since mount, newest first, so that removing one reloads nothing. */
function useListedRoutes(savedRoutes: SavedRoute[]): SavedRoute[] {
  const [listedRoutes, setListedRoutes] = useState<SavedRoute[]>([]);
  const listedIds = new Set(listedRoutes.map(route => route.id));
  if (savedRoutes.every(route => listedIds.has(route.id))) {
    return listedRoutes;
  }
  const sortedRoutes = [...savedRoutes].sort((first, second) => second.addedAt - first.addedAt);
  setListedRoutes(sortedRoutes);
  return sortedRoutes;
}

export function useSavedTrips(): SavedTripsState {
  const {api, repositories} = useAppContainer();
  const save = useSaveAction();
  const savedRoutes = useRecords(repositories.savedRoutes);
  const references = useListedRoutes(savedRoutes).map(({ownerId, tripId}) => ({ownerId, tripId}));

  const pages = useCardPages<number>(['saved', references], async offset => {
    const end = (offset ?? 0) + CARD_PAGE_SIZE;
    const trips = references.slice(offset ?? 0, end);
    const {data} = await api.post<{cards: SharedTripCard[]}>('/cards/lookup', {trips});
    return {cards: data.cards, nextCursor: end < references.length ? end : null};
  });

  const cards = useMemo(() => {
    const savedKeys = new Set(savedRoutes.map(getCardId));
    return pages.cards.filter(card => savedKeys.has(getCardKey(card)));
  }, [pages.cards, savedRoutes]);
  const availableKeys = new Set(cards.map(getCardKey));
  const unavailableRoutes = pages.isComplete
    ? savedRoutes.filter(route => !availableKeys.has(getCardId(route)))
    : [];

  return {
    pages:
      savedRoutes.length > 0 ? {...pages, cards} : {...pages, cards, isLoading: false, error: null},
    unavailableCount: unavailableRoutes.length,
    removeUnavailable: () =>
      void save(repositories.savedRoutes.remove(...unavailableRoutes.map(route => route.id))),
  };
}
