import ChartColumn from 'lucide-react-native/icons/chart-column';
import Search from 'lucide-react-native/icons/search';
import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {formatNumber, measureDistance} from '@/domain/format/measurements';
import type {YearTotals} from '@/domain/trips/journalEntries';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {useServices} from '@/shared/container/useAppContainer';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {Header, MenuButton} from '@/shared/ui/Header';
import {IconButton} from '@/shared/ui/IconButton';
import {SearchField} from '@/shared/ui/SearchField';
import {StatGrid} from '@/shared/ui/Stat';

interface JournalHeaderProps {
  totals: YearTotals | null;
  query: string;
  onChangeQuery: (query: string) => void;
  importButton: ReactNode;
}

function Totals({totals}: {totals: YearTotals}): ReactElement {
  const {year, distanceM, tripCount, countryCount} = totals;
  const units = useUnits();
  const isCurrentYear = year === new Date(useServices().clock.getTime()).getFullYear();
  return (
    <View className="px-5 pb-4">
      <StatGrid
        stats={[
          {
            label: isCurrentYear ? 'This year' : `In ${year}`,
            measurement: measureDistance(distanceM, units),
          },
          {label: 'Trips', measurement: {value: formatNumber(tripCount), unit: ''}},
          {label: 'Countries', measurement: {value: formatNumber(countryCount), unit: ''}},
        ]}
      />
    </View>
  );
}

export function JournalHeader(props: JournalHeaderProps): ReactElement {
  const {totals, query, onChangeQuery, importButton} = props;
  const navigation = useAppNavigation();
  const [wasSearchOpened, setWasSearchOpened] = useState(false);
  const isSearching = wasSearchOpened || query !== '';

  function closeSearch(): void {
    setWasSearchOpened(false);
    onChangeQuery('');
  }

  return (
    <Header
      title="Journal"
      leading={<MenuButton />}
      actions={
        <>
          {totals && !isSearching && (
            <IconButton icon={Search} label="Search" onPress={() => setWasSearchOpened(true)} />
          )}
          {importButton}
          <IconButton
            icon={ChartColumn}
            label="Open insights"
            onPress={() => navigation.navigate('Insights')}
          />
        </>
      }>
      {isSearching ? (
        <View className="flex-row items-center gap-1 pb-3 pl-4 pr-2">
          <View className="flex-1">
            <SearchField
              label="Search trips"
              value={query}
              onChangeText={onChangeQuery}
              autoFocus={wasSearchOpened}
            />
          </View>
          <Button label="Cancel" variant="plain" size="small" onPress={closeSearch} />
        </View>
      ) : (
        totals && <Totals totals={totals} />
      )}
    </Header>
  );
}
