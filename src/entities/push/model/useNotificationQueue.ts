import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect, useRef, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {PushPayload} from '@/domain/alerts/pushPayload';
import {useAppContainer} from '@/shared/container/useAppContainer';

/** The first elements of the query keys whose data a push reports a change in. */
const AFFECTED_QUERY_NAMES: unknown[] = ['alerts', 'areas', 'station'];

interface NotificationQueue {
  /** The oldest payload that the user has not opened or dismissed. */
  current: PushPayload | undefined;
  dismiss: () => void;
  /** Shows `payload` once: as a banner in the foreground, else as a system notification. */
  notify: (payload: PushPayload) => void;
}

/** Collects the pushes that arrive in the foreground. */
export function useNotificationQueue(): NotificationQueue {
  const {services, environment, database} = useAppContainer();
  const queryClient = useQueryClient();
  const [payloads, setPayloads] = useState<PushPayload[]>([]);
  const shownIds = useRef(new Set<string>());

  const notify = useCallback(
    (payload: PushPayload) => {
      if (shownIds.current.has(payload.id)) {
        return;
      }
      shownIds.current.add(payload.id);
      void queryClient.invalidateQueries({
        predicate: ({queryKey}) => AFFECTED_QUERY_NAMES.includes(queryKey[0]),
      });
      if (environment.getState().isForeground) {
        setPayloads(queued => [...queued, payload]);
        services.haptics.trigger('success');
        AccessibilityInfo.announceForAccessibility(`${payload.title}. ${payload.body}`);
      } else {
        void services.showLocalNotification(payload);
      }
    },
    [environment, queryClient, services],
  );

  useEffect(() => services.push.onMessage(notify), [services, notify]);
  useEffect(() => database.partition.subscribe(() => setPayloads([])), [database]);

  return {current: payloads[0], dismiss: () => setPayloads(queued => queued.slice(1)), notify};
}
