import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {formatCosts} from '@/domain/energy/energyLabels';
import {joinMeasurement, measureEnergy} from '@/domain/format/measurements';
import type {TripView} from '@/domain/trips/tripView';
import {DetailList} from '@/entities/trip/ui/DetailList';

export function ChargeList({view}: {view: TripView}): ReactElement {
  return (
    <DetailList
      title="Charges"
      rows={view.chargeStops.map(({stationName, addedKwh, cost, currency}) => ({
        icon: Zap,
        title: stationName ?? 'Charge',
        subtitle: `+${joinMeasurement(measureEnergy(addedKwh))}`,
        value: formatCosts([{amount: cost, currency}]),
      }))}
    />
  );
}
