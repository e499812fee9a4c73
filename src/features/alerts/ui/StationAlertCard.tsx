import BellRing from 'lucide-react-native/icons/bell-ring';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ConnectorAlert} from '@/domain/alerts/connectorAlert';
import {CONNECTOR_TYPE_LABELS} from '@/domain/format/labels';
import type {Station} from '@/domain/stations/station';
import {StationRow} from '@/entities/station/ui/StationRow';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {useActiveStationAlerts} from '../model/useAlerts';
import {useFreeAlternatives} from '../model/useFreeAlternatives';
import {CancelAlertButton} from './CancelAlertButton';

function ActiveAlertCard({
  station,
  alert,
}: {
  station: Station;
  alert: ConnectorAlert;
}): ReactElement {
  const navigation = useAppNavigation();
  const alternatives = useFreeAlternatives(station, alert.connectorType);
  const label = CONNECTOR_TYPE_LABELS[alert.connectorType];
  return (
    <Card>
      <View className="-mr-2 flex-row items-center gap-3">
        <View className="size-11 items-center justify-center rounded-full bg-headerBackground">
          <Icon as={BellRing} size={22} color="accent" />
        </View>
        <View className="flex-1">
          <Text variant="rowTitle">Waiting for {label}</Text>
          <Text variant="caption">Your alert is on</Text>
        </View>
        <CancelAlertButton alert={alert} />
      </View>
      {alternatives && alternatives.length > 0 && (
        <View className="-mb-2 mt-3 border-t border-divider pt-3">
          <Text variant="label" role="heading">
            {label} free nearby
          </Text>
          {alternatives.map(alternative => (
            <StationRow
              key={alternative.station.id}
              {...alternative}
              filter={{connectorTypes: [alert.connectorType]}}
              onPress={() => navigation.push('StationDetail', {stationId: alternative.station.id})}
            />
          ))}
        </View>
      )}
      {alternatives?.length === 0 && (
        <Text variant="caption" className="mt-3">
          We don't know of a free {label} connector nearby right now.
        </Text>
      )}
    </Card>
  );
}

/** Shows each active alert on `station`, with the nearest stations where that type is free. */
export function StationAlertCard({station}: {station: Station}): ReactElement {
  const alerts = useActiveStationAlerts(station.id);
  return (
    <>
      {alerts.map(alert => (
        <ActiveAlertCard key={alert.id} station={station} alert={alert} />
      ))}
    </>
  );
}
