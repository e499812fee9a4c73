import {QueryObserver, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {ConnectorAlert} from '@/domain/alerts/connectorAlert';
import {buildAlertPayload, type PushPayload} from '@/domain/alerts/pushPayload';
import {usePushStatus} from '@/entities/push/model/pushRegistration';
import {useAppContainer, useUserId} from '@/shared/container/useAppContainer';
import {ALERTS_QUERY_KEY, fetchAlerts} from '../api/alertApi';
import {useAlertListener} from './useAlertListener';

const BACKGROUND_REFRESH_INTERVAL_MS = 15_000;

/**
 * On a phone that cannot receive pushes, calls `notify` for each active alert that fires. It
 * observes the query directly, because a render may not run in the background.
 */
export function useAlertFallback(notify: (payload: PushPayload) => void): void {
  const container = useAppContainer();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const {registration} = usePushStatus();
  const isPushUnavailable = registration === 'noDistributor' || registration === 'failed';
  useAlertListener(isPushUnavailable);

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
    const activeIds = new Set<string>();
    let refreshedAt = clock.getTime();

    function handleAlerts(alerts: ConnectorAlert[] = []): void {
      for (const alert of alerts) {
        if (alert.state === 'active') {
          activeIds.add(alert.id);
        } else if (activeIds.delete(alert.id) && alert.state === 'fired') {
          notify(buildAlertPayload(alert));
        }
      }
    }

    handleAlerts(observer.getCurrentResult().data);
    const stopObserving = observer.subscribe(({data}) => handleAlerts(data));
    // Android suspends the listener's timers in the background, so a recording's points drive a poll.
    const stopListening = trackRecorder.subscribe({
      onAppend() {
        const isDue = clock.getTime() - refreshedAt > BACKGROUND_REFRESH_INTERVAL_MS;
        if (isDue && activeIds.size > 0 && !container.environment.getState().isForeground) {
          refreshedAt = clock.getTime();
          void observer.refetch({cancelRefetch: false});
        }
      },
      onFailure: () => {},
    });
    return () => {
      stopObserving();
      stopListening();
    };
  }, [container, isPushUnavailable, notify, queryClient, userId]);
}
