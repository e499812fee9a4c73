import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {getCountryName} from '@/domain/format/countries';
import {CONNECTOR_TYPE_LABELS} from '@/domain/format/labels';
import {listCountryCoverage} from '@/domain/stations/countryCoverage';
import {listCurrencyOptions} from '@/domain/stations/filterOptions';
import {CONNECTOR_TYPES} from '@/domain/stations/station';
import {findStationTile} from '@/entities/station/model/stationCache';
import {useStationCache} from '@/entities/station/model/useStationCache';
import {Button} from '@/shared/ui/Button';
import {Chip} from '@/shared/ui/Chip';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {Text} from '@/shared/ui/Text';
import {toggleValue, useStationFilter} from '../model/useStationFilter';
import type {StationResults} from '../model/useStationResults';
import {PowerSlider, PriceSlider} from './FilterSliders';
import {OperatorPicker} from './OperatorPicker';

function ChipGroup({title, children}: {title: string; children: ReactNode}): ReactElement {
  return (
    <View role="group" aria-label={title} className="gap-1">
      <Text variant="label">{title}</Text>
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}

export function FilterFields({results}: {results: StationResults}): ReactElement {
  const {filter, updateFilter} = useStationFilter();
  const {connectorTypes = [], countries = [], operatorNames = []} = filter;
  const tiles = useStationCache(state => state.tiles);
  const manifestTiles = useStationCache(state => state.manifest?.tiles);
  const [isChoosingOperators, setIsChoosingOperators] = useState(false);
  const tileData = useMemo(() => [...tiles.values()].map(tile => tile.data), [tiles]);
  const countryOptions = useMemo(
    () => listCountryCoverage(manifestTiles ?? [], tiles).map(({country}) => country),
    [manifestTiles, tiles],
  );
  const localTile = results.nearestStation && findStationTile(tiles, results.nearestStation.id);
  const closeOperators = (): void => setIsChoosingOperators(false);

  return (
    <>
      <SwitchRow
        title="Available only"
        subtitle={
          results.staleStation
            ? 'Paused while status is unavailable'
            : 'At least one matching connector is free'
        }
        isOn={filter.isAvailableOnly ?? false}
        onChange={isAvailableOnly => updateFilter({isAvailableOnly})}
      />
      <ChipGroup title="Connector">
        {CONNECTOR_TYPES.map(type => (
          <Chip
            key={type}
            label={CONNECTOR_TYPE_LABELS[type]}
            isSelected={connectorTypes.includes(type)}
            onPress={() => updateFilter({connectorTypes: toggleValue(connectorTypes, type)})}
          />
        ))}
      </ChipGroup>
      <PowerSlider
        minPowerKw={filter.minPowerKw}
        onChange={minPowerKw => updateFilter({minPowerKw})}
      />
      <PriceSlider
        maxPrice={filter.maxPrice}
        tiles={tileData}
        localCurrency={localTile && listCurrencyOptions([localTile.data]).at(0)?.currency}
        onChange={maxPrice => updateFilter({maxPrice})}
      />
      {countryOptions.length > 0 && (
        <ChipGroup title="Country">
          {countryOptions.map(country => (
            <Chip
              key={country}
              label={getCountryName(country)}
              isSelected={countries.includes(country)}
              onPress={() => updateFilter({countries: toggleValue(countries, country)})}
            />
          ))}
        </ChipGroup>
      )}
      <ChipGroup title="Operator">
        <Chip
          label="All operators"
          isSelected={operatorNames.length === 0}
          onPress={() => updateFilter({operatorNames: []})}
        />
        {operatorNames.map(name => (
          <Chip
            key={name}
            label={name}
            isSelected
            onPress={() => updateFilter({operatorNames: toggleValue(operatorNames, name)})}
          />
        ))}
        <Chip label="Choose…" onPress={() => setIsChoosingOperators(true)} />
      </ChipGroup>
      <Sheet
        isOpen={isChoosingOperators}
        title="Operators"
        onClose={closeOperators}
        footer={<Button label="Done" onPress={closeOperators} />}>
        <OperatorPicker tiles={tileData} />
      </Sheet>
    </>
  );
}
