import {useStore} from 'zustand';
import type {Station} from '@/domain/stations/station';
import {addFavorite, removeFavorite} from '@/entities/station/model/favorites';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useSaveAction} from '@/shared/lib/useSaveAction';

export interface Favorite {
  isFavorite: boolean;
  toggleFavorite: () => void;
}

/** A station that is known only by its id can be removed from the favorites, but not added. */
export function useFavorite(stationId: string, station: Station | null): Favorite {
  const container = useAppContainer();
  const runSave = useSaveAction();
  const isFavorite = useStore(container.repositories.favoriteStations.store, ({records}) =>
    [...records.values()].some(favorite => favorite.stationId === stationId),
  );
  return {
    isFavorite,
    toggleFavorite() {
      container.services.haptics.trigger('selection');
      void runSave(
        station && !isFavorite
          ? addFavorite(container, station)
          : removeFavorite(container, stationId),
      );
    },
  };
}
