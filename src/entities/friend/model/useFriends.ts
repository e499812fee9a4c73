import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {FriendList} from '@/domain/friends/friendship';
import {useAppContainer, useUserId} from '@/shared/container/useAppContainer';

/** The first key of every query whose result depends on the user's friendships. */
export const SOCIAL_QUERY_KEY = 'social';

/** Loads the user's friends, requests and blocks on each return to the screen; nothing for a guest. */
export function useFriends(): UseQueryResult<FriendList> {
  const {api} = useAppContainer();
  const userId = useUserId();
  return useQuery({
    queryKey: [SOCIAL_QUERY_KEY, 'friends', userId],
    queryFn: async () => (await api.get<FriendList>('/friends')).data,
    enabled: useIsFocused() && userId !== null,
    gcTime: 0,
  });
}
