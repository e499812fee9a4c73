import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatCount} from '@/domain/format/measurements';
import type {Insights} from '@/domain/insights/computeInsights';
import {Card} from '@/shared/ui/Card';
import {Text} from '@/shared/ui/Text';
import {CalendarGrid} from './CalendarGrid';

interface ActiveDaysCardProps {
  insights: Insights;
  /** Each gets a calendar. */
  years: number[];
}

export function ActiveDaysCard({insights, years}: ActiveDaysCardProps): ReactElement {
  const {distancesByDay, longestStreakDayCount} = insights;
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="rowTitle" role="heading">
          {formatCount(distancesByDay.size, 'active day')}
        </Text>
        <Text variant="caption">{`Longest streak ${formatCount(longestStreakDayCount, 'day')}`}</Text>
      </View>
      {years.map(year => (
        <View key={year} className="gap-1.5">
          {years.length > 1 && <Text variant="label">{year}</Text>}
          <CalendarGrid year={year} distancesByDay={distancesByDay} />
        </View>
      ))}
    </Card>
  );
}
