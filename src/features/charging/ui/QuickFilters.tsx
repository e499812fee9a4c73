import Heart from 'lucide-react-native/icons/heart';
import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Chip} from '@/shared/ui/Chip';
import {useStationFilter} from '../model/useStationFilter';
import {VehicleChip} from './VehicleChip';

const FAST_POWER_KW = 50;

interface QuickFiltersProps {
  isFavoritesOnly: boolean;
  onToggleFavorites: () => void;
}

export function QuickFilters({
  isFavoritesOnly,
  onToggleFavorites,
}: QuickFiltersProps): ReactElement {
  const {filter, updateFilter} = useStationFilter();
  const {isAvailableOnly = false, minPowerKw} = filter;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-4">
      <Chip
        label="Available"
        isSelected={isAvailableOnly}
        onPress={() => updateFilter({isAvailableOnly: !isAvailableOnly})}
      />
      <Chip
        label="Favorites"
        icon={Heart}
        isSelected={isFavoritesOnly}
        onPress={onToggleFavorites}
      />
      <VehicleChip isSelected={filter.vehicleConnectorTypes !== undefined} />
      <Chip
        label={`${minPowerKw ?? FAST_POWER_KW}+ kW`}
        isSelected={minPowerKw !== undefined}
        onPress={() => updateFilter({minPowerKw: minPowerKw ? undefined : FAST_POWER_KW})}
      />
    </ScrollView>
  );
}
