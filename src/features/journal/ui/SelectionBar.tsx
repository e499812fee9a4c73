import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import type {TripSelection} from '../model/useTripSelection';

export function SelectionBar({selection}: {selection: TripSelection}): ReactElement {
  const {selectedTrips, refusal, combineTrips, compareTrips} = selection;
  const selectedCount = selectedTrips?.length ?? 0;
  return (
    <View className="gap-2 border-t border-divider bg-card px-4 py-3">
      {refusal && <Banner icon={TriangleAlert} title="These can't be combined" message={refusal} />}
      <View className="flex-row gap-2">
        <Button
          label="Compare"
          variant="secondary"
          isDisabled={selectedCount !== 2}
          onPress={compareTrips}
        />
        <Button
          label="Combine into journey"
          className="flex-1"
          isDisabled={selectedCount < 2}
          onPress={combineTrips}
        />
      </View>
    </View>
  );
}
