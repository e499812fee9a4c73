import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {formatDateRange} from '@/domain/format/dates';
import {ACTIVITY_LABELS} from '@/domain/format/labels';
import {joinMeasurement, measureDistance, measureDuration} from '@/domain/format/measurements';
import {getCardReference, type SharedTripCard} from '@/domain/sharing/sharedTrip';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {SaveRouteButton} from '@/entities/shared-trip/ui/SaveRouteButton';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {ACTIVITY_ICONS} from '@/shared/ui/activityIcons';
import {CARD_CLASSES} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';

/** A low card without a thumbnail, which leaves room for the map that shows its route. */
export function MapTripCard({card}: {card: SharedTripCard}): ReactElement {
  const navigation = useAppNavigation();
  const {title, activity, owner, stats} = card;
  const reference = getCardReference(card);
  const distance = joinMeasurement(measureDistance(stats.distanceM, useUnits()));
  return (
    <View className={clsx(CARD_CLASSES, 'flex-row items-center pr-2')}>
      <Pressable
        role="button"
        aria-label={`${title}, ${ACTIVITY_LABELS[activity]}, ${distance}, by ${owner.displayName}`}
        onPress={() => navigation.navigate('SharedTrip', reference)}
        className="flex-1 gap-0.5 py-3 pl-4 active:opacity-70">
        <Text variant="rowTitle" numberOfLines={1}>
          {title}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Icon as={ACTIVITY_ICONS[activity]} size={16} color="primaryAction" />
          <Text variant="caption" numberOfLines={1} className="shrink">
            <Text variant="captionBold">{distance}</Text>
            {` · ${joinMeasurement(measureDuration(stats.movingTimeS))}`}
          </Text>
        </View>
        <Text variant="caption" numberOfLines={1}>
          {`${owner.displayName} · ${formatDateRange(card)}`}
        </Text>
      </Pressable>
      <SaveRouteButton {...reference} title={title} />
    </View>
  );
}
