import {FlashList} from '@shopify/flash-list';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {isJourney} from '@/domain/journeys/journey';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {TripCard} from '@/entities/trip/ui/TripCard';
import type {TripSource} from '@/shared/navigation/tripSource';
import {useOpenTab} from '@/shared/navigation/useAppNavigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Header} from '@/shared/ui/Header';
import {Screen} from '@/shared/ui/Screen';
import {SearchField} from '@/shared/ui/SearchField';
import {useCompareCandidates} from '../model/useCompareCandidates';

interface CompareTripPickerProps {
  first: TripSource;
  onPick: (tripId: string) => void;
}

const TITLE = 'Compare with';

export function CompareTripPicker({first, onPick}: CompareTripPickerProps): ReactElement {
  const {hasCandidates, matches, query, setQuery} = useCompareCandidates(first);
  const units = useUnits();
  const insets = useSafeAreaInsets();
  const openTab = useOpenTab();

  if (!hasCandidates) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={GitCompareArrows}
          title="It takes two trips"
          message="Record another trip to see both routes and their stats side by side."
          action={{label: 'Record a trip', onPress: () => openTab('Record')}}
        />
      </Screen>
    );
  }
  return (
    <View className="flex-1 bg-background">
      <Header title={TITLE} />
      <View className="p-4 pb-3">
        <SearchField label="Search your trips" value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={trip => trip.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{paddingHorizontal: 16, paddingBottom: insets.bottom + 16}}
        renderItem={({item: trip}) => (
          <View className="pb-2.5">
            <TripCard
              trip={trip}
              units={units}
              journeyLabel={isJourney(trip) ? 'Journey' : undefined}
              onPress={() => onPick(trip.id)}
            />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No trips match"
            message="Try another word from the trip's title."
            action={{label: 'Show all trips', onPress: () => setQuery('')}}
          />
        }
      />
    </View>
  );
}
