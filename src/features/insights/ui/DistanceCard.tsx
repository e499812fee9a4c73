import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ACTIVITY_LABELS} from '@/domain/format/labels';
import {
  formatNumber,
  joinMeasurement,
  measureDistance,
  measureDuration,
  measureElevation,
} from '@/domain/format/measurements';
import type {Insights} from '@/domain/insights/computeInsights';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {ACTIVITY_ICONS} from '@/shared/ui/activityIcons';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Stat} from '@/shared/ui/Stat';
import {Text} from '@/shared/ui/Text';

export function DistanceCard({insights}: {insights: Insights}): ReactElement {
  const units = useUnits();
  const {activities, distanceM, tripCount, movingTimeS, ascentM} = insights;
  const maxDistanceM = Math.max(1, activities[0].distanceM);
  return (
    <Card className="gap-3">
      <Stat label="Distance" size="display" measurement={measureDistance(distanceM, units)} />
      {activities.map(entry => {
        const label = ACTIVITY_LABELS[entry.activity];
        const distanceText = joinMeasurement(measureDistance(entry.distanceM, units));
        return (
          <View
            key={entry.activity}
            accessible
            role="group"
            aria-label={`${label} ${distanceText}`}
            className="flex-row items-center gap-2">
            <Icon as={ACTIVITY_ICONS[entry.activity]} color="foregroundMuted" />
            <Text className="min-w-[3.75rem]">{label}</Text>
            <View className="h-2.5 flex-1 rounded-full bg-cardMuted">
              <View
                className="h-full min-w-2.5 rounded-full bg-primaryAction"
                style={{width: `${(entry.distanceM / maxDistanceM) * 100}%`}}
              />
            </View>
            <Text variant="captionBold" className="min-w-[4.25rem] text-right">
              {distanceText}
            </Text>
          </View>
        );
      })}
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2 border-t border-divider pt-3">
        <Stat
          label="Trips"
          size="subheader"
          measurement={{value: formatNumber(tripCount), unit: ''}}
        />
        <Stat label="Moving" size="subheader" measurement={measureDuration(movingTimeS)} />
        <Stat label="Climb" size="subheader" measurement={measureElevation(ascentM, units)} />
      </View>
    </Card>
  );
}
