import type {CardCursor, CardPage} from '@/domain/sharing/sharedTrip';
import {useFriends} from '@/entities/friend/model/useFriends';
import {useCardPages, type CardPages} from '@/entities/shared-trip/model/useCardPages';
import {useAppContainer} from '@/shared/container/useAppContainer';

interface FeedState {
  pages: CardPages;
  friendCount: number;
  requestCount: number;
}

export function useFeed(): FeedState {
  const {api} = useAppContainer();
  const friends = useFriends();
  const pages = useCardPages<CardCursor>(
    ['feed'],
    async cursor => (await api.post<CardPage>('/cards/feed', {cursor})).data,
  );
  const people = friends.data?.people ?? [];

  function refresh(): void {
    pages.refresh();
    void friends.refetch();
  }

  return {
    pages: {...pages, refresh},
    friendCount: people.filter(person => person.relation === 'friend').length,
    requestCount: people.filter(person => person.relation === 'incoming').length,
  };
}
