import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {formatReading} from '@/domain/energy/energyLabels';
import type {Trip} from '@/domain/trips/trip';
import {useRepositories} from '@/shared/container/useAppContainer';
import {useRecord} from '@/shared/storage/useRecords';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';

export function ReadingsRow({drive, onPress}: {drive: Trip; onPress: () => void}): ReactElement {
  const vehicle = useRecord(useRepositories().vehicles, drive.vehicleId);
  const details = [
    vehicle?.name,
    drive.batteryKwh !== null && `${formatReading(drive.batteryKwh)} kWh`,
  ];
  return (
    <ListRow
      icon={BatteryMedium}
      title="Battery readings"
      subtitle={details.filter(Boolean).join(' · ') || 'No vehicle chosen'}
      accessory={<Icon as={Pencil} size={18} color="foregroundMuted" />}
      onPress={onPress}
    />
  );
}
