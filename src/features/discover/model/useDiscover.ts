import {useState} from 'react';
import type {DiscoverFilter} from '@/domain/sharing/discoverIndex';
import type {CardCursor, CardPage} from '@/domain/sharing/sharedTrip';
import {useCardPages, type CardPages} from '@/entities/shared-trip/model/useCardPages';
import {useAppContainer} from '@/shared/container/useAppContainer';

export interface DiscoverState {
  pages: CardPages;
  filter: DiscoverFilter;
  hasFilter: boolean;
  changeFilter: (changes: Partial<DiscoverFilter>) => void;
  clearFilter: () => void;
}

const EMPTY_FILTER: DiscoverFilter = {
  activity: null,
  distanceBand: null,
  country: null,
  area: null,
};

export function useDiscover(): DiscoverState {
  const {api} = useAppContainer();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const pages = useCardPages<CardCursor>(
    ['discover', filter],
    async cursor => (await api.post<CardPage>('/cards/discover', {...filter, cursor})).data,
  );
  return {
    pages,
    filter,
    hasFilter: Object.values(filter).some(value => value !== null),
    changeFilter: changes => setFilter(current => ({...current, ...changes})),
    clearFilter: () => setFilter(EMPTY_FILTER),
  };
}
