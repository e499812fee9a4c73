import type {AlertCreation, AlertRequest, ConnectorAlert} from '@/domain/alerts/connectorAlert';
import type {ApiClients} from '@/shared/api/apiClient';

export async function fetchAlerts({api}: ApiClients): Promise<ConnectorAlert[]> {
  return (await api.get('/alerts')).data;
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
