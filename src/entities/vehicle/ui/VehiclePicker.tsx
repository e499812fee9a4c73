import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import {useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {Chip} from '@/shared/ui/Chip';
import {ChoiceChips, type Choice} from '@/shared/ui/ChoiceChips';
import {useVehicles} from '../model/useVehicles';
import {VehicleSheet} from './VehicleSheet';

interface VehiclePickerProps {
  vehicleId: string | null;
  onChange: (vehicleId: string | null) => void;
}

/** One scrolling row of the garage's vehicles. A vehicle added here becomes the choice. */
export function VehiclePicker({vehicleId, onChange}: VehiclePickerProps): ReactElement {
  const vehicles = useVehicles();
  const [isAdding, setIsAdding] = useState(false);
  const choices: Choice<string | null>[] = [
    {value: null, label: 'No EV'},
    ...vehicles.map(({id, name}) => ({value: id, label: name, icon: Zap})),
  ];
  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2">
        {vehicles.length > 0 && (
          <ChoiceChips label="Vehicle" choices={choices} value={vehicleId} onChange={onChange} />
        )}
        <Chip icon={Plus} label="Add an EV" onPress={() => setIsAdding(true)} />
      </ScrollView>
      <VehicleSheet isOpen={isAdding} onSaved={onChange} onClose={() => setIsAdding(false)} />
    </View>
  );
}
