import {useQuery, useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import type {ConnectorAlert} from '@/domain/alerts/connectorAlert';
import {useAppContainer, useUserId} from '@/shared/container/useAppContainer';
import {ALERTS_QUERY_KEY, fetchAlerts} from '../api/alertApi';
import {useAlertListener} from './useAlertListener';

export function selectActiveAlerts(alerts: ConnectorAlert[] = []): ConnectorAlert[] {
  return alerts.filter(alert => alert.state === 'active');
}

/**
 * Returns the user's alerts, newest first, and keeps them current. The request gives the loading
 * and error states, because a listener without a connection retries silently.
 */
export function useAlerts(): UseQueryResult<ConnectorAlert[]> {
  const container = useAppContainer();
  const query = useQuery({
    queryKey: ALERTS_QUERY_KEY,
    queryFn: () => fetchAlerts(container),
    enabled: useUserId() !== null,
    gcTime: Infinity,
  });
  useAlertListener(query.data !== undefined);
  return query;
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
