import {useQuery, useQueryClient, type QueryKey, type UseQueryResult} from '@tanstack/react-query';
import type {ConnectorAlert} from '@/domain/alerts/connectorAlert';
import {useAppContainer, useUserId} from '@/shared/container/useAppContainer';
import {fetchAlerts} from '../api/alertApi';

export const ALERTS_QUERY_KEY: QueryKey = ['alerts'];

/** A push refreshes the list at once. The interval covers a missed push and other devices. */
export const ALERT_REFRESH_INTERVAL_MS = 15_000;

export function selectActiveAlerts(alerts: ConnectorAlert[] = []): ConnectorAlert[] {
  return alerts.filter(alert => alert.state === 'active');
}

/** Returns the user's alerts, newest first, and keeps them current while any is active. */
export function useAlerts(): UseQueryResult<ConnectorAlert[]> {
  const container = useAppContainer();
  return useQuery({
    queryKey: ALERTS_QUERY_KEY,
    queryFn: () => fetchAlerts(container),
    enabled: useUserId() !== null,
    refetchInterval: ({state}) =>
      selectActiveAlerts(state.data).length > 0 && ALERT_REFRESH_INTERVAL_MS,
    gcTime: Infinity,
  });
}

export function useActiveStationAlerts(stationId: string): ConnectorAlert[] {
  return selectActiveAlerts(useAlerts().data).filter(alert => alert.stationId === stationId);
}

/** Returns a function that shows an alert from a response in every list, and then reloads them. */
export function useStoreAlert(): (alert: ConnectorAlert) => void {
  const queryClient = useQueryClient();
  return alert => {
    queryClient.setQueryData<ConnectorAlert[]>(ALERTS_QUERY_KEY, (alerts = []) => [
      alert,
      ...alerts.filter(({id}) => id !== alert.id),
    ]);
    void queryClient.invalidateQueries({queryKey: ALERTS_QUERY_KEY});
  };
}
