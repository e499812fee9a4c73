import {useMemo, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {listOperatorNames} from '@/domain/stations/filterOptions';
import {splitWords} from '@/domain/stations/search/splitWords';
import type {TileData} from '@/domain/stations/tile';
import {Chip} from '@/shared/ui/Chip';
import {SearchField} from '@/shared/ui/SearchField';
import {Text} from '@/shared/ui/Text';
import {toggleValue, useStationFilter} from '../model/useStationFilter';

const MAX_LISTED_OPERATOR_COUNT = 24;

export function OperatorPicker({tiles}: {tiles: TileData[]}): ReactElement {
  const {filter, updateFilter} = useStationFilter();
  const [query, setQuery] = useState('');
  const operators = useMemo(
    () => listOperatorNames(tiles).map(name => ({name, key: splitWords(name).join('')})),
    [tiles],
  );
  const queryKey = splitWords(query).join('');
  const matches = operators.filter(({key}) => key.includes(queryKey));
  const hiddenCount = matches.length - MAX_LISTED_OPERATOR_COUNT;

  return (
    <>
      <SearchField label="Search operators" value={query} onChangeText={setQuery} />
      <View className="min-h-32 flex-row flex-wrap content-start gap-x-2">
        {matches.slice(0, MAX_LISTED_OPERATOR_COUNT).map(({name}) => (
          <Chip
            key={name}
            label={name}
            isSelected={filter.operatorNames?.includes(name) ?? false}
            onPress={() => updateFilter({operatorNames: toggleValue(filter.operatorNames, name)})}
          />
        ))}
        {matches.length === 0 && <Text color="foregroundMuted">No operator has that name.</Text>}
      </View>
      {hiddenCount > 0 && <Text variant="caption">Type a name to find {hiddenCount} more.</Text>}
    </>
  );
}
