import PlugZap from 'lucide-react-native/icons/plug-zap';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ChargeStop} from '@/domain/energy/chargeStop';
import type {ChargeSuggestion} from '@/domain/energy/chargeSuggestions';
import {formatTime} from '@/domain/format/dates';
import {joinMeasurement, measureDuration} from '@/domain/format/measurements';
import type {Route} from '@/domain/track/track';
import type {Trip} from '@/domain/trips/trip';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {FieldRow} from '@/shared/ui/FieldRow';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {useChargeSuggestions} from '../model/useChargeSuggestions';

interface ChargeSuggestionListProps {
  drive: Trip;
  route: Route;
  chargeStops: readonly ChargeStop[];
  onAccept: (suggestion: ChargeSuggestion) => void;
}

export function ChargeSuggestionList(props: ChargeSuggestionListProps): ReactElement[] {
  const {drive, route, chargeStops, onAccept} = props;
  const {suggestions, dismissSuggestion} = useChargeSuggestions(drive, route, chargeStops);
  return suggestions.map(suggestion => {
    const {stationName, startAt, endAt} = suggestion;
    const duration = joinMeasurement(measureDuration((endAt - startAt) / 1000));
    const time = formatTime(startAt, drive.summary.utcOffsetMinutes);
    return (
      <Card key={startAt} className="gap-3">
        <View className="flex-row items-center gap-3">
          <View className="size-11 items-center justify-center rounded-full bg-accent">
            <Icon as={PlugZap} size={22} color="onAccent" />
          </View>
          <View className="flex-1">
            <Text variant="rowTitle">{`Did you charge at ${stationName}?`}</Text>
            <Text variant="caption">{`You stopped there for ${duration} at ${time}.`}</Text>
          </View>
        </View>
        <FieldRow>
          <Button
            label="No"
            accessibilityLabel={`No charge at ${stationName}`}
            variant="secondary"
            size="small"
            onPress={() => dismissSuggestion(suggestion)}
          />
          <Button
            label="Log it"
            accessibilityLabel={`Log it at ${stationName}`}
            size="small"
            onPress={() => onAccept(suggestion)}
          />
        </FieldRow>
      </Card>
    );
  });
}
