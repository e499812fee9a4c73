import {QueryObserver, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {ConnectorAlert} from '@/domain/alerts/connectorAlert';
import {buildAlertPayload, type PushPayload} from '@/domain/alerts/pushPayload';
import {usePushStatus} from '@/entities/push/model/pushRegistration';
import {useAppContainer, useUserId} from '@/shared/container/useAppContainer';
import {fetchAlerts} from '../api/alertApi';
import {ALERT_REFRESH_INTERVAL_MS, ALERTS_QUERY_KEY, selectActiveAlerts} from './useAlerts';

/**
 * On a phone that cannot receive pushes, polls the active alerts and calls `notify` for each that
 * fires. It observes the query directly, because a render may not run in the background.
 */
export function useAlertFallback(notify: (payload: PushPayload) => void): void {
  const container = useAppContainer();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const {registration} = usePushStatus();
  const isPushUnavailable = registration === 'noDistributor' || registration === 'failed';

  useEffect(() => {
    if (!userId || !isPushUnavailable) {
      return undefined;
    }
    const {clock, trackRecorder} = container.services;
    const observer = new QueryObserver<ConnectorAlert[]>(queryClient, {
      queryKey: ALERTS_QUERY_KEY,
      queryFn: () => fetchAlerts(container),
      gcTime: Infinity,
    });
    let activeIds = selectActiveAlerts(observer.getCurrentResult().data).map(({id}) => id);
    let refreshedAt = clock.getTime();

    function handleAlerts(alerts: ConnectorAlert[]): void {
      const firedAlerts = alerts.filter(
        ({id, state}) => state === 'fired' && activeIds.includes(id),
      );
      activeIds = selectActiveAlerts(alerts).map(({id}) => id);
      firedAlerts.map(buildAlertPayload).forEach(notify);
    }

    function refreshAlerts(): void {
      if (activeIds.length > 0) {
        refreshedAt = clock.getTime();
        void observer.refetch({cancelRefetch: false});
      }
    }

    const stopObserving = observer.subscribe(({data}) => handleAlerts(data ?? []));
    const timer = setInterval(refreshAlerts, ALERT_REFRESH_INTERVAL_MS);
    // Android suspends JS timers in the background, so a recording's points also drive the polling.
    const stopListening = trackRecorder.subscribe({
      onAppend() {
        if (clock.getTime() - refreshedAt > ALERT_REFRESH_INTERVAL_MS) {
          refreshAlerts();
        }
      },
      onFailure: () => {},
    });
    return () => {
      stopObserving();
      clearInterval(timer);
      stopListening();
    };
  }, [container, isPushUnavailable, notify, queryClient, userId]);
}
