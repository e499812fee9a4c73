import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Radar from 'lucide-react-native/icons/radar';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import type {AreaMatch, AreaSubscription} from '@/domain/alerts/areaSubscription';
import {describeMatchedStations} from '@/domain/alerts/pushPayload';
import {formatAge} from '@/domain/format/dates';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {useCurrentTime} from '@/entities/station/model/useIsStatusStale';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Badge} from '@/shared/ui/Badge';
import {CARD_CLASSES} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {formatRadius} from '../model/formatRadius';

function MatchRow({match}: {match: AreaMatch}): ReactElement {
  const navigation = useAppNavigation();
  const age = formatAge(useCurrentTime() - match.foundAt);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.push('StationDetail', {stationId: match.stationId})}
      className="mx-4 flex-row items-center gap-3 border-t border-divider py-3 active:opacity-70">
      <Badge label="New" color="statusAvailable" />
      <View className="flex-1">
        <Text variant="captionBold" numberOfLines={2}>
          {describeMatchedStations(match)}
        </Text>
        <Text variant="caption">Added {age}</Text>
      </View>
      <Icon as={ChevronRight} color="foregroundMuted" />
    </Pressable>
  );
}

export function AreaCard({area}: {area: AreaSubscription}): ReactElement {
  const navigation = useAppNavigation();
  const radiusText = formatRadius(area.radiusKm, useUnits());
  return (
    <View className={CARD_CLASSES}>
      <Pressable
        role="button"
        aria-label={`Edit ${area.name}, ${radiusText} radius`}
        onPress={() => navigation.navigate('AreaEditor', {area})}
        className="flex-row items-center gap-3 px-4 py-3 active:opacity-70">
        <View className="size-12 items-center justify-center rounded-full bg-cardMuted">
          <Icon as={Radar} size={24} color="primaryAction" />
        </View>
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={2}>
            {area.name}
          </Text>
          <Text variant="caption">
            {radiusText} radius{area.latestMatch ? '' : ' · nothing new yet'}
          </Text>
        </View>
        <Icon as={Pencil} size={18} color="foregroundMuted" />
      </Pressable>
      {area.latestMatch && <MatchRow match={area.latestMatch} />}
    </View>
  );
}
