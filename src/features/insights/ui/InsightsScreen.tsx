import ChartColumn from 'lucide-react-native/icons/chart-column';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getCountryName} from '@/domain/format/countries';
import {formatCount} from '@/domain/format/measurements';
import {useOpenTab} from '@/shared/navigation/useAppNavigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';
import {useInsights} from '../model/useInsights';
import {ActiveDaysCard} from './ActiveDaysCard';
import {DistanceCard} from './DistanceCard';
import {PeriodPicker} from './PeriodPicker';
import {PersonalBestsSection} from './PersonalBestsSection';

function CountriesSection({countries}: {countries: string[]}): ReactElement {
  return (
    <Section title={formatCount(countries.length, 'country', 'countries')}>
      <View className="flex-row flex-wrap gap-2">
        {countries.map(code => (
          <View
            key={code}
            className="max-w-full rounded-full border border-divider bg-card px-3.5 py-2">
            <Text variant="captionMedium">{getCountryName(code)}</Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

export function InsightsScreen(): ReactElement {
  const {years, year, selectYear, insights} = useInsights();
  const openTab = useOpenTab();

  if (years.length === 0) {
    return (
      <Screen title="Insights">
        <EmptyState
          icon={ChartColumn}
          title="Nothing to add up yet"
          message="Your distances, personal bests, active days and countries will gather here."
          action={{label: 'Record your first trip', onPress: () => openTab('Record')}}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Insights"
      actions={<PeriodPicker years={years} year={year} onChange={selectYear} />}>
      <View className="gap-3">
        <DistanceCard insights={insights} />
        <ActiveDaysCard insights={insights} years={year === null ? years : [year]} />
      </View>
      <PersonalBestsSection activities={insights.activities} />
      {insights.countries.length > 0 && <CountriesSection countries={insights.countries} />}
    </Screen>
  );
}
