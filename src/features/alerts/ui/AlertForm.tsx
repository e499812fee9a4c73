import {clsx} from 'clsx';
import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import type {ConnectorChoice} from '@/domain/alerts/connectorChoices';
import {CONNECTOR_TYPE_LABELS} from '@/domain/format/labels';
import {describeAvailability} from '@/domain/stations/availability';
import {describeConnector} from '@/domain/stations/connectorGroups';
import type {Station} from '@/domain/stations/station';
import {PushStatusBanner} from '@/entities/push/ui/PushStatusBanner';
import {useIsStatusStale} from '@/entities/station/model/useIsStatusStale';
import {getStatusColor} from '@/entities/station/ui/AvailabilityBadge';
import {PlugIcon} from '@/entities/station/ui/PlugIcon';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {useAlertForm} from '../model/useAlertForm';

interface ChoiceRowProps {
  choice: ConnectorChoice;
  isStale: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function ChoiceRow({choice, isStale, isSelected, onPress}: ChoiceRowProps): ReactElement {
  const {type, maxPowerKw, availability} = choice;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center gap-3 rounded-card border-2 px-4 py-3 active:opacity-70',
        isSelected ? 'border-primaryAction' : 'border-divider',
      )}>
      <PlugIcon type={type} />
      <View className="flex-1">
        <Text variant="rowTitle">{describeConnector({type, powerKw: maxPowerKw})}</Text>
        <Text variant="captionMedium" color={getStatusColor(availability.status, isStale)}>
          {describeAvailability(availability, isStale)}
        </Text>
      </View>
      {isSelected && <Icon as={CircleCheck} size={24} color="primaryAction" />}
    </Pressable>
  );
}

export function AlertForm({
  station,
  onClose,
}: {
  station: Station;
  onClose: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const form = useAlertForm(station, onClose);
  const isStale = useIsStatusStale()(station);
  const label = CONNECTOR_TYPE_LABELS[form.selected.type];
  const isFreeNow = !isStale && form.selected.availability.availableCount > 0;

  function openAlerts(): void {
    onClose();
    navigation.navigate('Alerts');
  }

  return (
    <>
      <View role="radiogroup" aria-label="Connector type" className="gap-2">
        {form.choices.map(choice => (
          <ChoiceRow
            key={choice.type}
            choice={choice}
            isStale={isStale}
            isSelected={choice === form.selected}
            onPress={() => form.select(choice.type)}
          />
        ))}
      </View>
      <Text variant="caption">
        {isFreeNow
          ? `A ${label} connector is free right now. We'll tell you when the next one frees up.`
          : "We'll tell you once, as soon as one is free."}
      </Text>
      <PushStatusBanner />
      {form.errorMessage && (
        <Banner
          icon={CircleAlert}
          color="destructive"
          title={form.errorMessage}
          action={form.isAtLimit ? {label: 'See alerts', onPress: openAlerts} : undefined}
        />
      )}
      <Button label="Set alert" icon={Bell} isBusy={form.isPending} onPress={form.submit} />
    </>
  );
}
