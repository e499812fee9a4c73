import ChevronDown from 'lucide-react-native/icons/chevron-down';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {getCountryName} from '@/domain/format/countries';
import {ACTIVITY_LABELS} from '@/domain/format/labels';
import {DISTANCE_BANDS, type DiscoverFilter} from '@/domain/sharing/discoverIndex';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {ACTIVITY_CHOICES} from '@/shared/ui/activityIcons';
import {Chip} from '@/shared/ui/Chip';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {IconButton} from '@/shared/ui/IconButton';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {formatDistanceBand} from '../model/formatDistanceBand';
import type {DiscoverState} from '../model/useDiscover';
import {CountryPicker} from './CountryPicker';

interface FilterBarProps {
  discover: DiscoverState;
  isMapShown: boolean;
  onToggleMap: () => void;
}

const FILTER_NAMES = ['Activity', 'Distance', 'Country'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

export function FilterBar({discover, isMapShown, onToggleMap}: FilterBarProps): ReactElement {
  const {filter, changeFilter, pages} = discover;
  const units = useUnits();
  const [openName, setOpenName] = useState<FilterName | null>(null);
  const valueLabels: Record<FilterName, string | null> = {
    Activity: filter.activity && ACTIVITY_LABELS[filter.activity],
    Distance: filter.distanceBand && formatDistanceBand(filter.distanceBand, units),
    Country: filter.country && getCountryName(filter.country),
  };
  const bandChoices = DISTANCE_BANDS.map(value => ({
    value,
    label: formatDistanceBand(value, units),
  }));

  function choose(changes: Partial<DiscoverFilter>): void {
    changeFilter(changes);
    setOpenName(null);
  }

  return (
    <View className="flex-row items-center py-1 pr-2">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="flex-row gap-2 pl-4 pr-2">
          {filter.area && (
            <Chip label="Map area" icon={X} isSelected onPress={() => changeFilter({area: null})} />
          )}
          {FILTER_NAMES.map(name => (
            <Chip
              key={name}
              role="button"
              icon={ChevronDown}
              label={valueLabels[name] ?? name}
              isSelected={valueLabels[name] !== null}
              onPress={() => setOpenName(name)}
            />
          ))}
        </View>
      </ScrollView>
      <IconButton
        icon={isMapShown ? List : MapIcon}
        label={isMapShown ? 'Show trips as a list' : 'Show trips on the map'}
        color="primaryAction"
        onPress={onToggleMap}
      />
      <Sheet isOpen={openName !== null} title={openName ?? ''} onClose={() => setOpenName(null)}>
        {openName === 'Activity' && (
          <ChoiceChips
            label="Activity"
            choices={[{value: null, label: 'Any activity'}, ...ACTIVITY_CHOICES]}
            value={filter.activity}
            onChange={activity => choose({activity})}
          />
        )}
        {openName === 'Distance' && (
          <ChoiceChips
            label="Distance"
            choices={[{value: null, label: 'Any distance'}, ...bandChoices]}
            value={filter.distanceBand}
            onChange={distanceBand => choose({distanceBand})}
          />
        )}
        {openName === 'Country' && (
          <CountryPicker
            suggestions={pages.cards.flatMap(card => card.countries)}
            value={filter.country}
            onChange={country => choose({country, area: null})}
          />
        )}
      </Sheet>
    </View>
  );
}
