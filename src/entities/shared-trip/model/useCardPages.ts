import {useIsFocused} from '@react-navigation/native';
import {useInfiniteQuery} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {getCardId, getCardReference, type SharedTripCard} from '@/domain/sharing/sharedTrip';
import {SOCIAL_QUERY_KEY} from '@/entities/friend/model/useFriends';
import {describeApiError} from '@/shared/api/apiClient';
import {useUserId} from '@/shared/container/useAppContainer';

export interface CardPages {
  cards: SharedTripCard[];
  /** True until the first card arrives or the last page turns out empty. */
  isLoading: boolean;
  isLoadingMore: boolean;
  isRefreshing: boolean;
  /** Every page is loaded and current. */
  isComplete: boolean;
  /** Why the latest request failed, in the user's words. */
  error: string | null;
  loadMore: () => void;
  refresh: () => void;
}

type FetchPage<Cursor> = (
  cursor: Cursor | null,
) => Promise<{cards: SharedTripCard[]; nextCursor: Cursor | null}>;

export function getCardKey(card: SharedTripCard): string {
  return getCardId(getCardReference(card));
}

/** Pages through other users' trips. It reloads on each return to the screen: access may have ended. */
export function useCardPages<Cursor>(queryKey: unknown[], fetchPage: FetchPage<Cursor>): CardPages {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const {data, error, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch} =
    useInfiniteQuery({
      queryKey: [SOCIAL_QUERY_KEY, useUserId(), ...queryKey],
      queryFn: ({pageParam}) => fetchPage(pageParam as Cursor | null),
      initialPageParam: null as Cursor | null,
      getNextPageParam: page => page.nextCursor,
      enabled: useIsFocused(),
      gcTime: 0,
    });
  // A trip whose start time changed between two requests can come twice.
  const cards = useMemo(() => {
    const allCards = data?.pages.flatMap(page => page.cards) ?? [];
    return [...new Map(allCards.map(card => [getCardKey(card), card])).values()];
  }, [data]);

  // The server drops trips that the viewer may not see, which can empty a whole page.
  const isLastPageEmpty = data?.pages.at(-1)?.cards.length === 0;
  const canLoadMore = hasNextPage && !isFetching && error === null;
  useEffect(() => {
    if (isLastPageEmpty && canLoadMore) {
      void fetchNextPage();
    }
  }, [isLastPageEmpty, canLoadMore, fetchNextPage, data]);

  return {
    cards,
    isLoading: error === null && (data === undefined || (cards.length === 0 && hasNextPage)),
    isLoadingMore: isFetchingNextPage,
    isRefreshing,
    isComplete: data !== undefined && error === null && !hasNextPage && !isFetching,
    error: error && describeApiError(error),
    loadMore() {
      if (hasNextPage && error === null) {
        void fetchNextPage({cancelRefetch: false});
      }
    },
    refresh() {
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    },
  };
}
