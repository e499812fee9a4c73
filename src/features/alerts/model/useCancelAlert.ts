import {useMutation} from '@tanstack/react-query';
import type {ConnectorAlert} from '@/domain/alerts/connectorAlert';
import {CONNECTOR_TYPE_LABELS} from '@/domain/format/labels';
import {describeApiError} from '@/shared/api/apiClient';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useConfirm} from '@/shared/ui/sheet/useConfirm';
import {useToast} from '@/shared/ui/Toast';
import {cancelAlert} from '../api/alertApi';
import {useStoreAlert} from './useAlerts';

export function useCancelAlert(alert: ConnectorAlert): {cancel: () => void; isPending: boolean} {
  const container = useAppContainer();
  const confirm = useConfirm();
  const showToast = useToast();
  const {mutate, isPending} = useMutation({
    mutationFn: () => cancelAlert(container, alert.id),
    onSuccess: useStoreAlert(),
    onError: error => showToast({message: describeApiError(error)}),
    gcTime: 0,
  });

  async function cancel(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Cancel this alert?',
      message: `We won't tell you when a ${CONNECTOR_TYPE_LABELS[alert.connectorType]} connector at ${alert.stationName} is free.`,
      confirmLabel: 'Cancel alert',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate();
    }
  }

  return {cancel, isPending};
}
