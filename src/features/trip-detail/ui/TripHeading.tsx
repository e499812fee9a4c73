import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatDateRange} from '@/domain/format/dates';
import {ACTIVITY_LABELS, VISIBILITY_LABELS} from '@/domain/format/labels';
import type {Trip} from '@/domain/trips/trip';
import {ACTIVITY_ICONS} from '@/shared/ui/activityIcons';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';

const VISIBILITY_ICONS = {private: Lock, friends: Users, public: Globe};

export function TripHeading({trip}: {trip: Trip}): ReactElement {
  const {title, activity, summary, visibility} = trip;
  return (
    <View className="gap-0.5">
      <Text variant="figure" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <View accessible role="img" aria-label={ACTIVITY_LABELS[activity]}>
          <Icon as={ACTIVITY_ICONS[activity]} size={16} color="foregroundMuted" />
        </View>
        <Text variant="caption">{formatDateRange(summary)} ·</Text>
        <Icon as={VISIBILITY_ICONS[visibility]} size={14} color="foregroundMuted" />
        <Text variant="caption">{VISIBILITY_LABELS[visibility]}</Text>
      </View>
    </View>
  );
}
