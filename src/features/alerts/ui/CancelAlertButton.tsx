import type {ReactElement} from 'react';
import type {ConnectorAlert} from '@/domain/alerts/connectorAlert';
import {CONNECTOR_TYPE_LABELS} from '@/domain/format/labels';
import {Button} from '@/shared/ui/Button';
import {useCancelAlert} from '../model/useCancelAlert';

export function CancelAlertButton({alert}: {alert: ConnectorAlert}): ReactElement {
  const {cancel, isPending} = useCancelAlert(alert);
  return (
    <Button
      label="Cancel"
      accessibilityLabel={`Cancel the ${CONNECTOR_TYPE_LABELS[alert.connectorType]} alert at ${alert.stationName}`}
      variant="plain"
      size="small"
      isBusy={isPending}
      onPress={cancel}
    />
  );
}
