import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ChargeStop} from '@/domain/energy/chargeStop';
import {
  computeCombinedConsumption,
  sumAddedKwh,
  sumCostsByCurrency,
  type Consumption,
} from '@/domain/energy/consumption';
import {formatCosts, formatMinEstimateDistance, formatReading} from '@/domain/energy/energyLabels';
import {measureConsumption, measureEnergy} from '@/domain/format/measurements';
import type {Trip} from '@/domain/trips/trip';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {ThemeScope} from '@/shared/theme/ThemeScope';
import {Stat} from '@/shared/ui/Stat';
import {Text} from '@/shared/ui/Text';

interface ConsumptionCardProps {
  drives: readonly Trip[];
  chargeStops: readonly ChargeStop[];
}

function ConsumptionFigure({consumption}: {consumption: Consumption}): ReactElement {
  const units = useUnits();
  const style = {size: 'display', color: 'accent'} as const;
  if (consumption.kind === 'estimated') {
    const measurement = measureConsumption(consumption.kwhPer100Km, units);
    return <Stat {...style} label="Estimated consumption" measurement={measurement} />;
  }
  if (consumption.kind === 'recovered') {
    const measurement = measureEnergy(consumption.recoveredKwh);
    return <Stat {...style} label="Energy recovered" measurement={measurement} />;
  }
  const isTooShort = consumption.kind === 'too-short';
  return (
    <View className="gap-1">
      <Text variant="label">Estimated consumption</Text>
      <Text variant="header">{isTooShort ? 'Too short to estimate' : 'Not enough readings'}</Text>
      <Text variant="caption">
        {isTooShort
          ? `An estimate needs at least ${formatMinEstimateDistance(units)} of driving.`
          : 'An estimate needs the battery capacity and its level at the start and the end.'}
      </Text>
    </View>
  );
}

export function ConsumptionCard({drives, chargeStops}: ConsumptionCardProps): ReactElement {
  const electricDrives = drives.filter(({batteryKwh}) => batteryKwh !== null);
  const shownDrives = electricDrives.length > 0 ? electricDrives : drives;
  const startText = formatReading(shownDrives[0].batteryStartPct);
  const endText = formatReading(shownDrives[shownDrives.length - 1].batteryEndPct);
  const costText = formatCosts(sumCostsByCurrency(chargeStops));
  return (
    <ThemeScope scheme="dark">
      <View className="gap-3 rounded-card bg-headerBackground p-4">
        <ConsumptionFigure consumption={computeCombinedConsumption(drives, chargeStops)} />
        <View className="flex-row flex-wrap gap-x-8 gap-y-3">
          <Stat
            label="Battery"
            size="subheader"
            measurement={{value: `${startText}→${endText}`, unit: '%'}}
          />
          <Stat
            label="Added"
            size="subheader"
            measurement={measureEnergy(sumAddedKwh(chargeStops))}
          />
          <Stat label="Cost" size="subheader" measurement={{value: costText, unit: ''}} />
        </View>
      </View>
    </ThemeScope>
  );
}
