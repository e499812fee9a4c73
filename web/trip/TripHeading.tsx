import type {LucideIcon} from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getCountryName} from '@/domain/format/countries';
import {formatDateRange} from '@/domain/format/dates';
import {ACTIVITY_LABELS} from '@/domain/format/labels';
import type {SharedTrip} from '@/domain/sharing/sharedTrip';
import {ACTIVITY_ICONS} from '@/shared/ui/activityIcons';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {UnitsPicker} from '../page/UnitsPicker';

function Detail({icon, text}: {icon: LucideIcon; text: string}): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon as={icon} size={16} color="foregroundMuted" />
      <Text variant="caption" className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function TripHeading({trip}: {trip: SharedTrip}): ReactElement {
  const {view, owner, hasHiddenEnds} = trip;
  return (
    <View className="gap-1.5">
      <Text variant="title" role="heading">
        {view.title}
      </Text>
      <Detail
        icon={ACTIVITY_ICONS[view.activity]}
        text={`${ACTIVITY_LABELS[view.activity]} · ${formatDateRange(view)}`}
      />
      {view.countries.length > 0 && (
        <Detail icon={Globe} text={view.countries.map(getCountryName).join(', ')} />
      )}
      {hasHiddenEnds && <Detail icon={EyeOff} text="Start and finish are hidden" />}
      <View className="mt-1 flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="rowTitle">{owner.displayName}</Text>
          <Text variant="caption">{`@${owner.handle}`}</Text>
        </View>
        <UnitsPicker />
      </View>
      {view.notes !== '' && <Text className="mt-1">{view.notes}</Text>}
    </View>
  );
}
