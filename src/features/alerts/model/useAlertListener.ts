import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {
  useAppContainer,
  useIsForeground,
  useIsOnline,
  useUserId,
} from '@/shared/container/useAppContainer';
import {ALERTS_QUERY_KEY, subscribeToAlerts} from '../api/alertApi';

/** While `isEnabled`, online and in the foreground, keeps the data of the alerts query current. */
export function useAlertListener(isEnabled: boolean): void {
  const {services, database} = useAppContainer();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isEnabled || !userId || !isOnline || !isForeground) {
      return undefined;
    }
    return subscribeToAlerts(services.firestore, userId, {
      onChange(alerts) {
        // A snapshot can arrive between a change of user and this effect's cleanup.
        if (database.partition.getState().userId === userId) {
          // The response to a request in flight may be older than the snapshot.
          void queryClient.cancelQueries({queryKey: ALERTS_QUERY_KEY});
          queryClient.setQueryData(ALERTS_QUERY_KEY, alerts);
        }
      },
      onError: () => void queryClient.invalidateQueries({queryKey: ALERTS_QUERY_KEY}),
    });
  }, [database, isEnabled, isForeground, isOnline, queryClient, services, userId]);
}
