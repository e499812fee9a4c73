import Compass from 'lucide-react-native/icons/compass';
import Search from 'lucide-react-native/icons/search';
import {useCallback, useRef, useState, type ReactElement} from 'react';
import {FlatList, View, type NativeScrollEvent, type NativeSyntheticEvent} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {Bounds} from '@/domain/geo/coordinates';
import type {SharedTripCard} from '@/domain/sharing/sharedTrip';
import {getCardKey} from '@/entities/shared-trip/model/useCardPages';
import {Banner, type Action} from '@/shared/ui/Banner';
import {Chip} from '@/shared/ui/Chip';
import {MapView} from '@/shared/ui/map/MapView';
import {SkeletonList} from '@/shared/ui/SkeletonList';
import type {DiscoverState} from '../model/useDiscover';
import {useDiscoverLayers} from '../model/useDiscoverLayers';
import {MapTripCard} from './MapTripCard';

interface DiscoverMapProps {
  discover: DiscoverState;
  emptyNotice: {title: string; message: string; action: Action};
}

const CARD_GAP = 8;
const SCREEN_MARGIN = 16;
/** Lets the next card show at the edge, as a hint to swipe. */
const NEXT_CARD_WIDTH = 20;
const CAROUSEL_STYLE = {
  paddingLeft: SCREEN_MARGIN,
  paddingRight: NEXT_CARD_WIDTH,
  paddingVertical: 12,
};

/** The trips on a map, above a row of cards. A pin and its card select each other. */
export function DiscoverMap({discover, emptyNotice}: DiscoverMapProps): ReactElement {
  const {pages, filter, changeFilter} = discover;
  const cardStep = useSafeAreaFrame().width - SCREEN_MARGIN - NEXT_CARD_WIDTH;
  const carousel = useRef<FlatList<SharedTripCard>>(null);
  const viewportBounds = useRef<Bounds | null>(null);
  // Both belong to one filter, so that a new search starts at its first card.
  const [selection, setSelection] = useState({filter, index: 0});
  const [pannedFilter, setPannedFilter] = useState<typeof filter | null>(null);
  const hasSelection = selection.filter === filter && selection.index > 0;
  const selectedIndex = hasSelection ? selection.index : 0;

  const selectPin = useCallback(
    (index: number) => {
      setSelection({filter, index});
      carousel.current?.scrollToIndex({index, animated: false});
    },
    [filter],
  );
  const layers = useDiscoverLayers(pages.cards, selectedIndex, selectPin);
  const overviewBounds = filter.area ? null : layers.allBounds;

  function selectScrolledCard({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.max(0, Math.round(nativeEvent.contentOffset.x / cardStep));
    if (index !== selectedIndex) {
      setSelection({filter, index});
    }
  }

  return (
    <View className="flex-1">
      <View className="flex-1 items-center border-y border-divider">
        <MapView
          markers={layers.markers}
          polylines={layers.polylines}
          fittedBounds={hasSelection ? layers.selectedBounds : overviewBounds}
          onViewportChange={viewport => {
            viewportBounds.current = viewport.bounds;
          }}
          onGesture={() => setPannedFilter(filter)}
        />
        {pannedFilter === filter && (
          <View className="mt-2">
            <Chip
              label="Search this area"
              icon={Search}
              onPress={() => changeFilter({area: viewportBounds.current})}
            />
          </View>
        )}
      </View>
      {pages.cards.length > 0 ? (
        <View>
          <FlatList
            ref={carousel}
            horizontal
            data={pages.cards}
            keyExtractor={getCardKey}
            renderItem={({item}) => (
              <View style={{width: cardStep, paddingRight: CARD_GAP}}>
                <MapTripCard card={item} />
              </View>
            )}
            getItemLayout={(_, index) => ({index, length: cardStep, offset: cardStep * index})}
            contentContainerStyle={CAROUSEL_STYLE}
            snapToInterval={cardStep}
            decelerationRate="fast"
            disableIntervalMomentum
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={50}
            onScroll={selectScrolledCard}
            onEndReached={pages.loadMore}
          />
        </View>
      ) : (
        <View className="min-h-28 justify-center px-4 py-3">
          {pages.isLoading ? (
            <SkeletonList label="Loading trips" rowCount={1} />
          ) : (
            <Banner icon={Compass} color="primaryAction" {...emptyNotice} />
          )}
        </View>
      )}
    </View>
  );
}
