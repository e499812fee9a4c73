import Car from 'lucide-react-native/icons/car';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {getCompatibleConnectorTypes, type Vehicle} from '@/domain/energy/vehicle';
import {CONNECTOR_TYPE_LABELS} from '@/domain/format/labels';
import {getChargingVehicleStore} from '@/entities/station/model/useChargingVehicle';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useSaveAction} from '@/shared/lib/useSaveAction';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {useRecords} from '@/shared/storage/useRecords';
import {Chip} from '@/shared/ui/Chip';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {useConfirm} from '@/shared/ui/sheet/useConfirm';
import {useSaveChargingPreferences} from '../model/useChargingPreferences';

function describePlugs({connectorType}: Vehicle): string {
  return getCompatibleConnectorTypes(connectorType)
    .map(type => CONNECTOR_TYPE_LABELS[type])
    .join(' and ');
}

/** "Fits my car". It asks which car when the garage has several, and offers the garage when it has none. */
export function VehicleChip({isSelected}: {isSelected: boolean}): ReactElement {
  const container = useAppContainer();
  const navigation = useAppNavigation();
  const vehicles = useRecords(container.repositories.vehicles);
  const savePreferences = useSaveChargingPreferences();
  const runSave = useSaveAction();
  const confirm = useConfirm();
  const [isChoosing, setIsChoosing] = useState(false);

  function chooseVehicle(vehicle: Vehicle): void {
    void runSave(getChargingVehicleStore(container).save({vehicleId: vehicle.id}));
    savePreferences({fitsVehicle: true});
    setIsChoosing(false);
  }

  async function offerGarage(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Add your car first',
      message: 'With your car in the garage, the map can show only the plugs that fit it.',
      confirmLabel: 'Open garage',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      savePreferences({fitsVehicle: true});
      navigation.navigate('Garage');
    }
  }

  function toggleChip(): void {
    if (vehicles.length === 0) {
      void offerGarage();
    } else if (vehicles.length > 1 && !isSelected) {
      setIsChoosing(true);
    } else {
      savePreferences({fitsVehicle: !isSelected});
    }
  }

  return (
    <>
      <Chip label="Fits my car" isSelected={isSelected} onPress={toggleChip} />
      <Sheet isOpen={isChoosing} title="Which car?" onClose={() => setIsChoosing(false)}>
        <View className="gap-2">
          {vehicles.map(vehicle => (
            <ListRow
              key={vehicle.id}
              icon={Car}
              title={vehicle.name}
              subtitle={describePlugs(vehicle)}
              onPress={() => chooseVehicle(vehicle)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
