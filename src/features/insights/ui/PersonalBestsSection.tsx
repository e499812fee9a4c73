import {clsx} from 'clsx';
import Trophy from 'lucide-react-native/icons/trophy';
import {useState, type ReactElement} from 'react';
import {Pressable, ScrollView, View} from 'react-native';
import {ACTIVITY_LABELS} from '@/domain/format/labels';
import {
  joinMeasurement,
  measureDistance,
  measureDuration,
  measureElevation,
  measurePace,
  measureSpeed,
  type Units,
} from '@/domain/format/measurements';
import type {ActivityInsights} from '@/domain/insights/computeInsights';
import type {PersonalBest} from '@/domain/insights/personalBests';
import type {Activity} from '@/domain/trips/trip';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {ACTIVITY_ICONS} from '@/shared/ui/activityIcons';
import {CARD_CLASSES} from '@/shared/ui/Card';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {Icon} from '@/shared/ui/Icon';
import {Section} from '@/shared/ui/Section';
import {Stat, type StatProps} from '@/shared/ui/Stat';
import {Text} from '@/shared/ui/Text';

const TRIP_NOUNS: Record<Activity, string> = {
  driving: 'drive',
  cycling: 'ride',
  running: 'run',
  walking: 'walk',
  hiking: 'hike',
};

function describeBest({kind, value, trip}: PersonalBest, units: Units): StatProps {
  switch (kind) {
    case 'distance':
      return {
        label: `Longest ${TRIP_NOUNS[trip.activity]}`,
        measurement: measureDistance(value, units),
      };
    case 'movingTime':
      return {label: 'Longest time', measurement: measureDuration(value)};
    case 'ascent':
      return {label: 'Biggest climb', measurement: measureElevation(value, units)};
    case 'averageSpeed':
      return trip.activity === 'running'
        ? {label: 'Best pace', measurement: measurePace(value, units)}
        : {label: 'Best average', measurement: measureSpeed(value, units)};
  }
}

function BestCard({best}: {best: PersonalBest}): ReactElement {
  const navigation = useAppNavigation();
  const stat = describeBest(best, useUnits());
  return (
    <Pressable
      role="button"
      aria-label={`${stat.label} ${joinMeasurement(stat.measurement)}, ${best.trip.title}`}
      onPress={() => navigation.navigate('TripDetail', {tripId: best.trip.id})}
      className={clsx(
        CARD_CLASSES,
        'grow basis-[10rem] flex-row items-center gap-2.5 px-3.5 py-3 active:opacity-70',
      )}>
      <Icon as={Trophy} size={22} color="statusOccupied" />
      <View className="flex-1">
        <Stat {...stat} />
        <Text variant="small" color="foregroundMuted" numberOfLines={1}>
          {best.trip.title}
        </Text>
      </View>
    </Pressable>
  );
}

export function PersonalBestsSection({activities}: {activities: ActivityInsights[]}): ReactElement {
  const [selectedActivity, setSelectedActivity] = useState<Activity>();
  const shown = activities.find(({activity}) => activity === selectedActivity) ?? activities[0];
  return (
    <Section title="Personal bests">
      {activities.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-4 grow-0"
          contentContainerClassName="px-4">
          <ChoiceChips
            label="Activity"
            choices={activities.map(({activity}) => ({
              value: activity,
              label: ACTIVITY_LABELS[activity],
              icon: ACTIVITY_ICONS[activity],
            }))}
            value={shown.activity}
            onChange={setSelectedActivity}
          />
        </ScrollView>
      )}
      <View className="flex-row flex-wrap gap-2.5">
        {shown.bests.map(best => (
          <BestCard key={best.kind} best={best} />
        ))}
      </View>
    </Section>
  );
}
