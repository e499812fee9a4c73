import type {QueryKey} from '@tanstack/react-query';
import {collection, onSnapshot, orderBy, query, type Firestore} from 'firebase/firestore';
import {
  ALERT_COLLECTION,
  type AlertCreation,
  type AlertRequest,
  type ConnectorAlert,
} from '@/domain/alerts/connectorAlert';
import type {ApiClients} from '@/shared/api/apiClient';
import type {Unsubscribe} from '@/shared/services/coreServices';

export const ALERTS_QUERY_KEY: QueryKey = ['alerts'];

export async function fetchAlerts({api}: ApiClients): Promise<ConnectorAlert[]> {
  return (await api.get('/alerts')).data;
}

interface AlertObserver {
  onChange(alerts: ConnectorAlert[]): void;
  /** No change follows an error. */
  onError(): void;
}

/** Reports the user's alerts, newest first, whenever the server has confirmed them. */
export function subscribeToAlerts(
  firestore: Firestore,
  userId: string,
  {onChange, onError}: AlertObserver,
): Unsubscribe {
  const alerts = collection(firestore, 'users', userId, ALERT_COLLECTION);
  return onSnapshot(
    query(alerts, orderBy('createdAt', 'desc')),
    {includeMetadataChanges: true},
    ({docs, metadata}) => {
      // Without a connection, Firestore reports its empty cache as a result.
      if (!metadata.fromCache) {
        onChange(docs.map(document => document.data() as ConnectorAlert));
      }
    },
    onError,
  );
}

export async function createAlert(
  {api}: ApiClients,
  request: AlertRequest,
): Promise<AlertCreation> {
  return (await api.post('/alerts', request)).data;
}

/** Resolves with the alert's final state, which is `fired` when it fired first. */
export async function cancelAlert({api}: ApiClients, alertId: string): Promise<ConnectorAlert> {
  return (await api.post(`/alerts/${alertId}/cancellation`)).data;
}
