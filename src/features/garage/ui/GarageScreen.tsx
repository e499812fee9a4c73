import Car from 'lucide-react-native/icons/car';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import type {Vehicle} from '@/domain/energy/vehicle';
import {VehicleSheet} from '@/entities/vehicle/ui/VehicleSheet';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {useGarage} from '../model/useGarage';
import {VehicleCard} from './VehicleCard';

export function GarageScreen(): ReactElement {
  const entries = useGarage();
  const [draft, setDraft] = useState<{vehicle?: Vehicle} | null>(null);
  const addAction = {label: 'Add a vehicle', onPress: () => setDraft({})};
  return (
    <Screen title="Garage" footer={entries.length > 0 && <Button {...addAction} icon={Plus} />}>
      {entries.length === 0 && (
        <EmptyState
          icon={Car}
          title="Your garage is empty"
          message="Add your EV to find chargers that fit it and learn how far it really goes."
          action={addAction}
        />
      )}
      {entries.map(entry => (
        <VehicleCard
          key={entry.vehicle.id}
          {...entry}
          onEdit={() => setDraft({vehicle: entry.vehicle})}
        />
      ))}
      <VehicleSheet {...draft} isOpen={draft !== null} onClose={() => setDraft(null)} />
    </Screen>
  );
}
