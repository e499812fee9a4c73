import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {formatReading} from '@/domain/energy/energyLabels';
import type {ChargeEntry, Stretch} from '@/domain/energy/energyTimeline';
import type {LocalPeriod} from '@/domain/format/dates';
import {
  formatMoney,
  joinMeasurement,
  measureConsumption,
  measureDistance,
  measureEnergy,
} from '@/domain/format/measurements';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {formatTripTime} from '@/entities/trip/ui/formatTripTime';
import {Button} from '@/shared/ui/Button';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';

function describeStretch({startPct, endPct, consumption}: Stretch): string {
  const readings = `${formatReading(startPct)}% → ${formatReading(endPct)}%`;
  switch (consumption.kind) {
    case 'estimated':
      return readings;
    case 'recovered':
      return `${readings} · ${joinMeasurement(measureEnergy(consumption.recoveredKwh))} recovered`;
    case 'too-short':
      return `${readings} · Too short to estimate`;
    case 'not-enough-readings':
      return 'Not enough readings';
  }
}

interface StretchRowProps {
  stretch: Stretch;
  /** Null when the stretch has all of its readings. */
  onAddReading: (() => void) | null;
}

export function StretchRow({stretch, onAddReading}: StretchRowProps): ReactElement {
  const units = useUnits();
  const {number, distanceM, consumption} = stretch;
  const figure =
    consumption.kind === 'estimated' ? measureConsumption(consumption.kwhPer100Km, units) : null;
  return (
    <View className="flex-row items-center gap-3">
      <View className="w-8 items-center self-stretch">
        <View className="w-[3px] flex-1 rounded-full bg-divider" />
      </View>
      <View accessible className="flex-1 py-1.5">
        <View className="flex-row gap-2">
          <Text variant="rowTitle" className="flex-1">
            {`Stretch ${number} · ${joinMeasurement(measureDistance(distanceM, units))}`}
          </Text>
          {figure && <Text variant="rowTitle">{figure.value}</Text>}
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="caption" className="flex-1">
            {describeStretch(stretch)}
          </Text>
          {figure && (
            <Text variant="small" color="foregroundMuted">
              {figure.unit}
            </Text>
          )}
        </View>
      </View>
      {onAddReading && (
        <Button
          label="Add"
          accessibilityLabel={`Add a reading to stretch ${number}`}
          variant="plain"
          size="small"
          className="-mr-3"
          onPress={onAddReading}
        />
      )}
    </View>
  );
}

interface ChargeRowProps {
  entry: ChargeEntry;
  period: LocalPeriod;
  onPress: () => void;
}

export function ChargeRow({entry, period, onPress}: ChargeRowProps): ReactElement {
  const {stationName, at, addedKwh, cost, currency} = entry.chargeStop;
  const details = [
    `+${joinMeasurement(measureEnergy(addedKwh))}`,
    ...(cost > 0 ? [formatMoney(cost, currency)] : []),
    formatTripTime(at, period),
  ];
  return (
    <Pressable
      role="button"
      accessibilityHint="Edits this charge"
      onPress={() => onPress()}
      className="flex-row items-center gap-3 active:opacity-70">
      <View className="size-8 items-center justify-center rounded-full bg-headerBackground">
        <Icon as={Zap} size={16} color="accent" isFilled />
      </View>
      <View className="flex-1 py-1.5">
        <Text variant="rowTitle" numberOfLines={2}>
          {stationName ?? 'Charge'}
        </Text>
        <Text variant="caption">{details.join(' · ')}</Text>
        {!entry.isDuringTrip && <Text variant="caption">Outside the drive: cost only</Text>}
      </View>
      <Icon as={ChevronRight} color="foregroundMuted" />
    </Pressable>
  );
}
