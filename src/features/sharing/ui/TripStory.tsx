import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  formatMoney,
  joinMeasurement,
  measureDistance,
  measureDuration,
  measureElevation,
  measureEnergy,
} from '@/domain/format/measurements';
import type {TripView} from '@/domain/trips/tripView';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {DetailList} from '@/entities/trip/ui/DetailList';
import {MomentList} from '@/entities/trip/ui/MomentList';
import {Card} from '@/shared/ui/Card';
import {Section} from '@/shared/ui/Section';
import {StatGrid} from '@/shared/ui/Stat';
import {Text} from '@/shared/ui/Text';

/** A trip's main figures, notes, moments and charge stops. */
export function TripStory({
  view,
  onOpenPhoto,
}: {
  view: TripView;
  onOpenPhoto: (momentId: string) => void;
}): ReactElement {
  const units = useUnits();
  const stats = [
    {label: 'Distance', measurement: measureDistance(view.stats.distanceM, units)},
    {label: 'Moving', measurement: measureDuration(view.stats.movingTimeS)},
    {label: 'Climb', measurement: measureElevation(view.stats.ascentM, units)},
  ];
  const chargeRows = view.chargeStops.map(chargeStop => ({
    icon: Zap,
    title: chargeStop.stationName ?? 'Charge',
    subtitle: `+${joinMeasurement(measureEnergy(chargeStop.addedKwh))}`,
    value: formatMoney(chargeStop.cost, chargeStop.currency),
  }));

  return (
    <View className="gap-4">
      <Card className="gap-3">
        <StatGrid stats={stats.map(stat => ({...stat, size: 'subheader'}))} />
        {view.notes !== '' && <Text>{view.notes}</Text>}
      </Card>
      {view.moments.length > 0 && (
        <Section title="Moments">
          <MomentList view={view} units={units} onPressPhoto={photo => onOpenPhoto(photo.id)} />
        </Section>
      )}
      <DetailList title="Charges" rows={chargeRows} />
    </View>
  );
}
