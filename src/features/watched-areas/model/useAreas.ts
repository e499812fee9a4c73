import {useQuery, type QueryKey, type UseQueryResult} from '@tanstack/react-query';
import type {AreaSubscription} from '@/domain/alerts/areaSubscription';
import {useAppContainer, useUserId} from '@/shared/container/useAppContainer';
import {fetchAreas} from '../api/areaApi';

export const AREAS_QUERY_KEY: QueryKey = ['areas'];

/** Returns the user's area subscriptions, newest first. */
export function useAreas(): UseQueryResult<AreaSubscription[]> {
  const container = useAppContainer();
  return useQuery({
    queryKey: AREAS_QUERY_KEY,
    queryFn: () => fetchAreas(container),
    enabled: useUserId() !== null,
    gcTime: Infinity,
  });
}
