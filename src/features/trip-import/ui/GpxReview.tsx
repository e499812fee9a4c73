import Copy from 'lucide-react-native/icons/copy';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatDateRange, formatTime} from '@/domain/format/dates';
import {formatCount, joinMeasurement, measureDuration} from '@/domain/format/measurements';
import {suggestTitle} from '@/domain/recording/suggestTitle';
import type {Activity, Trip} from '@/domain/trips/trip';
import {RouteThumbnail} from '@/entities/trip/ui/RouteThumbnail';
import {ACTIVITY_CHOICES} from '@/shared/ui/activityIcons';
import {Banner} from '@/shared/ui/Banner';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';
import type {GpxDraft} from '../model/readGpxDraft';

interface GpxReviewProps {
  draft: GpxDraft;
  duplicate: Trip | undefined;
  onSelectActivity: (activity: Activity) => void;
}

export function GpxReview({draft, duplicate, onSelectActivity}: GpxReviewProps): ReactElement {
  const duration = joinMeasurement(measureDuration((draft.endAt - draft.startAt) / 1000));
  return (
    <>
      <View className="flex-row items-center gap-4">
        <RouteThumbnail previewRoute={draft.previewRoute} />
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle" numberOfLines={2}>
            {draft.name ?? suggestTitle(draft.activity, draft)}
          </Text>
          <Text variant="caption">
            {`${formatDateRange(draft)} · ${formatTime(draft.startAt, draft.utcOffsetMinutes)}`}
          </Text>
          <Text variant="caption">{`${duration} · ${formatCount(draft.pointCount, 'point')}`}</Text>
        </View>
      </View>
      {duplicate && (
        <Banner
          icon={Copy}
          title="You may have this trip already"
          message={`"${duplicate.title}" starts at the same time.`}
        />
      )}
      <Section title="Activity">
        <ChoiceChips
          label="Activity"
          choices={ACTIVITY_CHOICES}
          value={draft.activity}
          onChange={onSelectActivity}
        />
      </Section>
    </>
  );
}
