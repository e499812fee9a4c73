import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import type {AlertCreation} from '@/domain/alerts/connectorAlert';
import {
  listConnectorChoices,
  suggestChoice,
  type ConnectorChoice,
} from '@/domain/alerts/connectorChoices';
import {CONNECTOR_TYPE_LABELS} from '@/domain/format/labels';
import {MAX_ACTIVE_ALERTS} from '@/domain/limits';
import type {ConnectorType, Station} from '@/domain/stations/station';
import {useChargingVehicle} from '@/entities/station/model/useChargingVehicle';
import {describeApiError, getApiErrorCode} from '@/shared/api/apiClient';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useToast} from '@/shared/ui/Toast';
import {createAlert} from '../api/alertApi';
import {useStoreAlert} from './useAlerts';

const ERROR_MESSAGES = {
  'alert-limit': `You have ${MAX_ACTIVE_ALERTS} active alerts. Cancel one to add another.`,
  'station-not-found': 'The operator no longer lists this station.',
  'connector-not-found': 'The operator no longer lists this connector.',
};

interface AlertForm {
  choices: ConnectorChoice[];
  selected: ConnectorChoice;
  select: (type: ConnectorType) => void;
  submit: () => void;
  isPending: boolean;
  errorMessage: string | null;
  isAtLimit: boolean;
}

function describeCreation({alert, isAvailableNow}: AlertCreation): string {
  const label = CONNECTOR_TYPE_LABELS[alert.connectorType];
  return isAvailableNow
    ? `Alert set. A ${label} connector is free right now; we'll tell you when the next one frees up.`
    : `Alert set for ${label}.`;
}

export function useAlertForm(station: Station, onCreated: () => void): AlertForm {
  const container = useAppContainer();
  const showToast = useToast();
  const storeAlert = useStoreAlert();
  const vehicle = useChargingVehicle();
  const choices = listConnectorChoices(station);
  const [selectedType, select] = useState(suggestChoice(choices, vehicle?.connectorType).type);
  const selected = choices.find(({type}) => type === selectedType) ?? choices[0];

  const {mutate, isPending, error} = useMutation({
    mutationFn: () => createAlert(container, {stationId: station.id, connectorType: selected.type}),
    onSuccess(creation) {
      storeAlert(creation.alert);
      container.services.haptics.trigger('success');
      showToast({message: describeCreation(creation)});
      onCreated();
    },
    gcTime: 0,
  });

  return {
    choices,
    selected,
    select,
    submit: () => mutate(),
    isPending,
    errorMessage: error && describeApiError(error, ERROR_MESSAGES),
    isAtLimit: getApiErrorCode(error) === 'alert-limit',
  };
}
