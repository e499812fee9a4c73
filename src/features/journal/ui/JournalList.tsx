import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Text} from '@/shared/ui/Text';
import type {JournalRow} from '../model/useJournal';
import type {TripSelection} from '../model/useTripSelection';
import {JournalCard} from './JournalCard';

interface JournalListProps {
  rows: JournalRow[];
  selection: TripSelection;
  header: ReactElement;
  emptyState: ReactElement;
}

// FlashList would otherwise keep the scroll position, and hide a new trip above the top edge.
const POSITION_OPTIONS = {disabled: true};

function getRowType(row: JournalRow): string {
  if (typeof row === 'string') {
    return 'month';
  }
  return row.cover ? 'cover' : 'compact';
}

export function JournalList({rows, selection, header, emptyState}: JournalListProps): ReactElement {
  const {selectedTrips, toggleTrip} = selection;
  const navigation = useAppNavigation();

  function renderRow({item: row}: {item: JournalRow}): ReactElement {
    if (typeof row === 'string') {
      return (
        <Text variant="label" role="heading" className="px-4 pb-2.5 pt-2">
          {row}
        </Text>
      );
    }
    const tripId = row.trip.id;
    return (
      <View className="px-4 pb-2.5">
        <JournalCard
          entry={row}
          isSelected={selectedTrips?.some(trip => trip.id === tripId)}
          onPress={() =>
            selectedTrips ? toggleTrip(tripId) : navigation.navigate('TripDetail', {tripId})
          }
          onLongPress={() => toggleTrip(tripId)}
        />
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => (typeof row === 'string' ? row : row.trip.id)}
      getItemType={getRowType}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
