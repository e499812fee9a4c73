import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {SharedTrip} from '@/domain/sharing/sharedTrip';
import {fetchSharedTrip, type SharedTripSource} from '@/entities/trip/api/fetchSharedTrip';
import {describeApiError, getApiErrorCode} from '@/shared/api/apiClient';
import {useAppContainer} from '@/shared/container/useAppContainer';

interface SharedTripState {
  shared: SharedTrip | null;
  /** The trip is unknown, deleted or no longer shared with this user. */
  isUnavailable: boolean;
  error: string | null;
  retry: () => void;
}

export function useSharedTrip(source: SharedTripSource): SharedTripState {
  const container = useAppContainer();
  const {data, error, refetch} = useQuery({
    queryKey: ['shared-trip', source],
    queryFn: () => fetchSharedTrip(container, source),
    enabled: useIsFocused(),
    networkMode: 'always',
    refetchOnReconnect: true,
    gcTime: 0,
  });
  const isUnavailable = getApiErrorCode(error) === 'not-found';
  return {
    shared: isUnavailable ? null : (data ?? null),
    isUnavailable,
    error:
      error && describeApiError(error, {'track-incomplete': 'Its owner is still uploading it.'}),
    retry: () => void refetch(),
  };
}
