import {clsx} from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import Unlink from 'lucide-react-native/icons/unlink';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {formatDateRange} from '@/domain/format/dates';
import {ACTIVITY_LABELS} from '@/domain/format/labels';
import {formatCount, joinMeasurement, measureDistance} from '@/domain/format/measurements';
import type {Trip} from '@/domain/trips/trip';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {RouteThumbnail} from '@/entities/trip/ui/RouteThumbnail';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {CARD_CLASSES} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';

interface JourneyPartsProps {
  parts: Trip[];
  onAddPart: () => void;
  onRemovePart: (part: Trip) => void;
}

export function JourneyParts({parts, onAddPart, onRemovePart}: JourneyPartsProps): ReactElement {
  const navigation = useAppNavigation();
  const units = useUnits();
  const describePart = ({activity, summary}: Trip): string =>
    [
      ACTIVITY_LABELS[activity],
      formatDateRange(summary, {hasYear: false}),
      joinMeasurement(measureDistance(summary.distanceM, units)),
    ].join(' · ');

  return (
    <Section title={`${formatCount(parts.length, 'trip')} in this journey`}>
      <View className={clsx(CARD_CLASSES, 'px-2.5 pb-1')}>
        {parts.map(part => (
          <View key={part.id} className="flex-row items-center border-b border-divider">
            <Pressable
              role="button"
              onPress={() => navigation.push('TripDetail', {tripId: part.id})}
              className="flex-1 flex-row items-center gap-3 py-2.5 active:opacity-70">
              <RouteThumbnail previewRoute={part.summary.previewRoute} size={52} />
              <View className="flex-1">
                <Text variant="rowTitle" numberOfLines={2}>
                  {part.title}
                </Text>
                <Text variant="caption">{describePart(part)}</Text>
              </View>
            </Pressable>
            {parts.length > 1 && (
              <IconButton
                icon={Unlink}
                label={`Remove ${part.title} from the journey`}
                color="foregroundMuted"
                onPress={() => onRemovePart(part)}
              />
            )}
          </View>
        ))}
        <Button icon={Plus} label="Add a trip" variant="plain" onPress={onAddPart} />
      </View>
    </Section>
  );
}
