import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useDebounce} from 'use-debounce';
import type {Person} from '@/domain/friends/friendship';
import {MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH} from '@/domain/friends/profileSearch';
import {SOCIAL_QUERY_KEY, useFriends} from '@/entities/friend/model/useFriends';
import {describeApiError} from '@/shared/api/apiClient';
import {useAppContainer} from '@/shared/container/useAppContainer';

/** A section title or a person. */
export type FriendListItem = string | Person;

export interface FriendsScreenState {
  searchText: string;
  setSearchText: (text: string) => void;
  isSearching: boolean;
  items: FriendListItem[];
  ownHandle: string | null;
  isLoading: boolean;
  error: string | null;
  retry: () => void;
}

const SEARCH_DELAY_MS = 250;

const SECTIONS: [Person['relation'], string][] = [
  ['incoming', 'Requests'],
  ['friend', 'Friends'],
  ['outgoing', 'Sent requests'],
  ['blocked', 'Blocked'],
];

function groupByRelation(people: Person[]): FriendListItem[] {
  return SECTIONS.flatMap(([relation, title]) => {
    const members = people.filter(person => person.relation === relation);
    return members.length > 0 ? [`${title} · ${members.length}`, ...members] : [];
  });
}

export function useFriendsScreen(): FriendsScreenState {
  const {api} = useAppContainer();
  const [searchText, setSearchText] = useState('');
  const [text] = useDebounce(searchText.trim().slice(0, MAX_SEARCH_LENGTH), SEARCH_DELAY_MS);
  const isSearching = text.length >= MIN_SEARCH_LENGTH;
  const friends = useFriends();
  const search = useQuery({
    queryKey: [SOCIAL_QUERY_KEY, 'search', text],
    queryFn: isSearching
      ? async () => (await api.post<{people: Person[]}>('/friends/search', {text})).data
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const {data, error, isPending, refetch} = isSearching ? search : friends;
  const people = error ? [] : (data?.people ?? []);
  return {
    searchText,
    setSearchText,
    isSearching,
    items: isSearching ? people : groupByRelation(people),
    ownHandle: friends.data?.profile.handle ?? null,
    isLoading: isPending,
    error: error && describeApiError(error),
    retry: () => void refetch(),
  };
}
