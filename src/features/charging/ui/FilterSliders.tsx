import {useMemo, useState, type ComponentProps, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {listCurrencyOptions} from '@/domain/stations/filterOptions';
import type {PriceLimit} from '@/domain/stations/stationFilter';
import {formatPricePerKwh} from '@/domain/stations/tariffs';
import type {TileData} from '@/domain/stations/tile';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {Slider} from '@/shared/ui/Slider';
import {Text} from '@/shared/ui/Text';

const POWER_STEPS_KW = [undefined, 11, 22, 50, 100, 150, 250, 350];
/** The position after the highest price means no limit. */
const ANY_PRICE_POSITION = 25;

type SliderRowProps = Omit<ComponentProps<typeof Slider>, 'min' | 'step'> & {children?: ReactNode};

function SliderRow({children, ...sliderProps}: SliderRowProps): ReactElement {
  return (
    <View>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label">{sliderProps.label}</Text>
        <Text variant="rowTitle">{sliderProps.valueText}</Text>
      </View>
      <Slider {...sliderProps} min={0} step={1} />
      {children}
    </View>
  );
}

interface PowerSliderProps {
  minPowerKw: number | undefined;
  onChange: (minPowerKw: number | undefined) => void;
}

export function PowerSlider({minPowerKw, onChange}: PowerSliderProps): ReactElement {
  return (
    <SliderRow
      label="Minimum power"
      value={POWER_STEPS_KW.indexOf(minPowerKw)}
      valueText={minPowerKw ? `${minPowerKw} kW` : 'Any'}
      max={POWER_STEPS_KW.length - 1}
      onChange={position => onChange(POWER_STEPS_KW[position])}
    />
  );
}

interface PriceSliderProps {
  maxPrice: PriceLimit | undefined;
  tiles: TileData[];
  /** The currency around the map's centre. */
  localCurrency: string | undefined;
  onChange: (maxPrice: PriceLimit | undefined) => void;
}

/** Renders nothing while no cached station has a price. */
export function PriceSlider({
  maxPrice,
  tiles,
  localCurrency,
  onChange,
}: PriceSliderProps): ReactElement | null {
  const options = useMemo(() => listCurrencyOptions(tiles), [tiles]);
  const [chosenCurrency, setChosenCurrency] = useState(maxPrice?.currency ?? localCurrency);
  const option = options.find(({currency}) => currency === chosenCurrency) ?? options.at(0);
  if (!option) {
    return null;
  }
  const position = maxPrice
    ? Math.min(ANY_PRICE_POSITION, Math.round(maxPrice.pricePerKwh / option.priceStep))
    : ANY_PRICE_POSITION;

  function changeLimit(newPosition: number, currency: string): void {
    const {priceStep} = options.find(other => other.currency === currency)!;
    const pricePerKwh = Number((newPosition * priceStep).toFixed(2));
    setChosenCurrency(currency);
    onChange(newPosition === ANY_PRICE_POSITION ? undefined : {pricePerKwh, currency});
  }

  return (
    <SliderRow
      label="Maximum price"
      value={position}
      valueText={maxPrice ? formatPricePerKwh(maxPrice.pricePerKwh, maxPrice.currency) : 'Any'}
      max={ANY_PRICE_POSITION}
      onChange={newPosition => changeLimit(newPosition, option.currency)}>
      {options.length > 1 && (
        <ChoiceChips
          label="Currency"
          choices={options.map(({currency}) => ({value: currency, label: currency}))}
          value={option.currency}
          onChange={currency => changeLimit(position, currency)}
        />
      )}
      {maxPrice && (
        <Text variant="caption">Hides stations without a price in {maxPrice.currency}.</Text>
      )}
    </SliderRow>
  );
}
