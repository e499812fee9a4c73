import Car from 'lucide-react-native/icons/car';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Vehicle} from '@/domain/energy/vehicle';
import {CONNECTOR_TYPE_LABELS} from '@/domain/format/labels';
import {formatMoney, formatNumber} from '@/domain/format/measurements';
import {describeConnector} from '@/domain/stations/connectorGroups';
import type {Station} from '@/domain/stations/station';
import {
  CHARGE_END_PCT,
  CHARGE_START_PCT,
  estimateCharge,
  listCompatibleConnectors,
  listTariffNotes,
} from '@/domain/stations/tariffs';
import {useChargingVehicle} from '@/entities/station/model/useChargingVehicle';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {Text} from '@/shared/ui/Text';

function describeEstimate(station: Station, vehicle: Vehicle): {title: string; caption: string} {
  const estimate = estimateCharge(station, vehicle);
  if (estimate) {
    const {cost, tariff, energyKwh, connector} = estimate;
    const amount = `${formatNumber(energyKwh)} kWh, from ${CHARGE_START_PCT}% to ${CHARGE_END_PCT}%`;
    return {
      title: `About ${formatMoney(cost, tariff.currency)} for your ${vehicle.name}`,
      caption: [`${amount} on ${describeConnector(connector)}`, ...listTariffNotes(tariff)].join(
        ', ',
      ),
    };
  }
  return listCompatibleConnectors(station, vehicle).length > 0
    ? {title: `Fits your ${vehicle.name}`, caption: 'The operator gives no price to estimate from.'}
    : {
        title: `No plug for your ${vehicle.name}`,
        caption: `It needs ${CONNECTOR_TYPE_LABELS[vehicle.connectorType]}.`,
      };
}

export function ChargeEstimateCard({station}: {station: Station}): ReactElement {
  const navigation = useAppNavigation();
  const vehicle = useChargingVehicle();
  if (!vehicle) {
    return (
      <ListRow
        icon={Car}
        title="Add your car"
        subtitle="See what a charge costs here"
        onPress={() => navigation.navigate('Garage')}
      />
    );
  }
  const {title, caption} = describeEstimate(station, vehicle);
  return (
    <View className="flex-row items-center gap-3.5 rounded-card bg-cardMuted p-4">
      <Icon as={Car} size={22} color="primaryAction" />
      <View className="flex-1">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption">{caption}</Text>
      </View>
    </View>
  );
}
