import {FlashList} from '@shopify/flash-list';
import Heart from 'lucide-react-native/icons/heart';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {computeDistanceM} from '@/domain/geo/coordinates';
import {useUserPosition} from '@/entities/station/model/userPosition';
import {StationRow} from '@/entities/station/ui/StationRow';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ListRow} from '@/shared/ui/ListRow';
import {SkeletonList} from '@/shared/ui/SkeletonList';
import {Text} from '@/shared/ui/Text';
import type {ChargingScreenModel} from '../model/useChargingScreen';
import {useEmptyNotice} from '../model/useEmptyNotice';
import {useStationList} from '../model/useStationList';
import {PanelHeader} from './PanelHeader';

// Rows are reordered by every search, so the list must not follow one of them.
const NO_SCROLL_ANCHORING = {disabled: true};

function EmptyList({model}: {model: ChargingScreenModel}): ReactElement {
  const notice = useEmptyNotice(model.results, model);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4 pt-2">
      {notice && notice !== 'loading' ? (
        <EmptyState {...notice} />
      ) : (
        <SkeletonList label="Loading stations" />
      )}
    </ScrollView>
  );
}

export function StationList({model}: {model: ChargingScreenModel}): ReactElement {
  const {results, openStation} = model;
  const {title, caption, stations, unknownIds, loadNextPage} = useStationList(results);
  const position = useUserPosition();

  if (stations.length + unknownIds.length === 0) {
    return (
      <>
        <PanelHeader title={results.isFavoritesOnly ? 'Favorites' : 'Stations'} model={model} />
        <EmptyList model={model} />
      </>
    );
  }
  return (
    <>
      <PanelHeader title={title} model={model} />
      <FlashList
        // A new search starts at the top.
        key={results.query}
        testID="station-list"
        data={stations}
        keyExtractor={station => station.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <Text variant="caption" className="px-5 pb-2">
            {caption}
          </Text>
        }
        renderItem={({item: station}) => (
          <View className="mx-5 border-t border-divider py-0.5">
            <StationRow
              isDetailed
              station={station}
              distanceM={position ? computeDistanceM(position, station) : undefined}
              filter={results.filter}
              onPress={() => openStation(station)}
            />
          </View>
        )}
        ListFooterComponent={
          <View className="gap-2 px-4 pb-4">
            {unknownIds.map(id => (
              <ListRow
                key={id}
                icon={Heart}
                title="Saved station"
                subtitle="Its details aren't on this phone"
                onPress={() => openStation({id})}
              />
            ))}
          </View>
        }
      />
    </>
  );
}
