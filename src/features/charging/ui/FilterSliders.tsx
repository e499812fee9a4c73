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
/** The step after the highest price means no limit. */
const ANY_PRICE_STEP_INDEX = 25;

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
      onChange={stepIndex => onChange(POWER_STEPS_KW[stepIndex])}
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
  const stepIndex = maxPrice
    ? Math.min(ANY_PRICE_STEP_INDEX, Math.round(maxPrice.pricePerKwh / option.priceStep))
    : ANY_PRICE_STEP_INDEX;

  function changeLimit(newStepIndex: number, currency: string): void {
    const {priceStep} = options.find(other => other.currency === currency)!;
    const pricePerKwh = Number((newStepIndex * priceStep).toFixed(2));
    setChosenCurrency(currency);
    onChange(newStepIndex === ANY_PRICE_STEP_INDEX ? undefined : {pricePerKwh, currency});
  }

  return (
    <SliderRow
      label="Maximum price"
      value={stepIndex}
      valueText={maxPrice ? formatPricePerKwh(maxPrice.pricePerKwh, maxPrice.currency) : 'Any'}
      max={ANY_PRICE_STEP_INDEX}
      onChange={newStepIndex => changeLimit(newStepIndex, option.currency)}>
      {options.length > 1 && (
        <ChoiceChips
          label="Currency"
          choices={options.map(({currency}) => ({value: currency, label: currency}))}
          value={option.currency}
          onChange={currency => changeLimit(stepIndex, currency)}
        />
      )}
      {maxPrice && (
        <Text variant="caption">Hides stations without a price in {maxPrice.currency}.</Text>
      )}
    </SliderRow>
  );
}
