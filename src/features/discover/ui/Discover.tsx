import Compass from 'lucide-react-native/icons/compass';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {SharedTripList} from '@/entities/shared-trip/ui/SharedTripList';
import {useIsOnline} from '@/shared/container/useAppContainer';
import {useOpenTab} from '@/shared/navigation/useAppNavigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {useDiscover} from '../model/useDiscover';
import {DiscoverMap} from './DiscoverMap';
import {FilterBar} from './FilterBar';

export function Discover(): ReactElement {
  const discover = useDiscover();
  const {pages, hasFilter, clearFilter} = discover;
  const openTab = useOpenTab();
  const isOnline = useIsOnline();
  const [isMapChosen, setIsMapChosen] = useState(true);
  // The list explains why there is nothing to show; an empty map would not.
  const isUnavailable = pages.cards.length === 0 && (pages.error !== null || !isOnline);

  const emptyNotice = hasFilter
    ? {
        title: 'No trips match',
        message: 'Try another area, or fewer filters.',
        action: {label: 'Clear filters', onPress: clearFilter},
      }
    : {
        title: 'No public trips yet',
        message: 'Make one of your trips public, and it shows up here.',
        action: {label: 'Open journal', onPress: () => openTab('Journal')},
      };

  return (
    <View className="flex-1">
      <FilterBar
        discover={discover}
        isMapShown={isMapChosen}
        onToggleMap={() => setIsMapChosen(!isMapChosen)}
      />
      {isMapChosen && !isUnavailable ? (
        <DiscoverMap discover={discover} emptyNotice={emptyNotice} />
      ) : (
        <SharedTripList pages={pages} emptyState={<EmptyState icon={Compass} {...emptyNotice} />} />
      )}
    </View>
  );
}
