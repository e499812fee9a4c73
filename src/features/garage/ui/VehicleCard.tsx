import Car from 'lucide-react-native/icons/car';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatCosts, formatReading} from '@/domain/energy/energyLabels';
import type {MeasuredRange} from '@/domain/energy/vehicleUsage';
import {CONNECTOR_TYPE_LABELS} from '@/domain/format/labels';
import {
  formatNumber,
  joinMeasurement,
  measureConsumption,
  measureDistance,
  measureEnergy,
} from '@/domain/format/measurements';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {ThemeScope} from '@/shared/theme/ThemeScope';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';
import {Stat, StatGrid} from '@/shared/ui/Stat';
import {Text} from '@/shared/ui/Text';
import type {GarageEntry} from '../model/useGarage';

function RangePanel({rangeM, kwhPer100Km, measuredDistanceM}: MeasuredRange): ReactElement {
  const units = useUnits();
  const measuredDistance = joinMeasurement(measureDistance(measuredDistanceM, units));
  return (
    <ThemeScope scheme="dark">
      <View className="gap-2 rounded-button bg-headerBackground p-4">
        <View className="flex-row flex-wrap items-end justify-between gap-x-4 gap-y-2">
          <Stat
            label="Measured range"
            size="display"
            color="accent"
            measurement={measureDistance(rangeM, units, 0)}
          />
          <Stat label="Consumption" measurement={measureConsumption(kwhPer100Km, units)} />
        </View>
        <Text variant="caption">{`Full battery, based on ${measuredDistance} driven`}</Text>
      </View>
    </ThemeScope>
  );
}

export function VehicleCard({
  vehicle,
  usage,
  onEdit,
}: GarageEntry & {onEdit: () => void}): ReactElement {
  const units = useUnits();
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <View className="size-12 items-center justify-center rounded-button bg-cardMuted">
          <Icon as={Car} size={26} color="primaryAction" />
        </View>
        <View className="flex-1">
          <Text variant="subheader" role="heading" numberOfLines={3}>
            {vehicle.name}
          </Text>
          <Text variant="caption">
            {`${formatReading(vehicle.batteryKwh)} kWh · ${CONNECTOR_TYPE_LABELS[vehicle.connectorType]}`}
          </Text>
        </View>
        <IconButton icon={Pencil} label={`Edit ${vehicle.name}`} onPress={onEdit} />
      </View>
      {usage.measuredRange ? (
        <RangePanel {...usage.measuredRange} />
      ) : (
        <View className="rounded-button bg-cardMuted p-4">
          <Text variant="captionBold">No measured range yet</Text>
          <Text variant="caption">
            Record a drive with battery readings to see its real consumption and range.
          </Text>
        </View>
      )}
      {usage.tripCount > 0 && (
        <StatGrid
          columnCount={2}
          stats={[
            {label: 'Trips', measurement: {value: formatNumber(usage.tripCount), unit: ''}},
            {label: 'Driven', measurement: measureDistance(usage.distanceM, units)},
            {label: 'Charged', measurement: measureEnergy(usage.addedKwh)},
            {label: 'Spent', measurement: {value: formatCosts(usage.costs), unit: ''}},
          ].map(stat => ({...stat, size: 'subheader'}))}
        />
      )}
    </Card>
  );
}
