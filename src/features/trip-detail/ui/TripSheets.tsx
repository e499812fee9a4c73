import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {isJourney} from '@/domain/journeys/journey';
import type {Trip} from '@/domain/trips/trip';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import type {TripActions} from '../model/useTripActions';
import {AddPartSheet} from './AddPartSheet';
import {EditTripSheet} from './EditTripSheet';

export type TripSheetName = 'menu' | 'edit' | 'add-part' | 'delete-journey';

interface TripSheetsProps {
  trip: Trip;
  actions: TripActions;
  openSheet: TripSheetName | null;
  onChangeSheet: (name: TripSheetName | null) => void;
  /** Menu rows that work on the track. */
  trackActions: ReactNode;
}

/** The trip's menu, and the sheets that it leads to. */
export function TripSheets(props: TripSheetsProps): ReactElement {
  const {trip, actions, openSheet, onChangeSheet, trackActions} = props;
  const navigation = useAppNavigation();
  const closeSheet = (): void => onChangeSheet(null);
  const closeAndRun = (action: () => unknown) => (): void => {
    closeSheet();
    action();
  };
  const openCompare = (): void =>
    navigation.navigate('Compare', {first: {kind: 'own', tripId: trip.id}});

  return (
    <>
      <Sheet
        isOpen={openSheet === 'menu'}
        title={isJourney(trip) ? 'Journey' : 'Trip'}
        onClose={closeSheet}>
        <View className="gap-2">
          <ListRow
            icon={Pencil}
            title="Edit title and notes"
            onPress={() => onChangeSheet('edit')}
          />
          <ListRow
            icon={GitCompareArrows}
            title="Compare with another trip"
            onPress={closeAndRun(openCompare)}
          />
          {trackActions}
          {isJourney(trip) ? (
            <>
              <ListRow icon={Plus} title="Add a trip" onPress={() => onChangeSheet('add-part')} />
              <ListRow
                icon={Split}
                title="Split into separate trips"
                onPress={closeAndRun(actions.confirmSplit)}
              />
              <ListRow
                icon={Trash}
                title="Delete journey"
                isDestructive
                onPress={() => onChangeSheet('delete-journey')}
              />
            </>
          ) : (
            <ListRow
              icon={Trash}
              title="Delete trip"
              isDestructive
              onPress={closeAndRun(actions.confirmDeletion)}
            />
          )}
        </View>
      </Sheet>
      <Sheet
        isOpen={openSheet === 'delete-journey'}
        title="Delete this journey?"
        onClose={closeSheet}>
        <View className="gap-2">
          <ListRow
            icon={Split}
            title="Keep its trips"
            subtitle={actions.splitEffects}
            onPress={closeAndRun(actions.splitIntoParts)}
          />
          <ListRow
            icon={Trash}
            title="Delete its trips too"
            subtitle="With their routes, photos, notes and charges. You can't undo this."
            isDestructive
            onPress={closeAndRun(actions.deleteWithParts)}
          />
        </View>
      </Sheet>
      <EditTripSheet trip={trip} isOpen={openSheet === 'edit'} onClose={closeSheet} />
      <AddPartSheet journey={trip} isOpen={openSheet === 'add-part'} onClose={closeSheet} />
    </>
  );
}
