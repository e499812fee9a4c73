import {FlashList} from '@shopify/flash-list';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement, ReactNode} from 'react';
import {RefreshControl, ScrollView, View} from 'react-native';
import {useIsOnline} from '@/shared/container/useAppContainer';
import {Banner} from '@/shared/ui/Banner';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {SkeletonList} from '@/shared/ui/SkeletonList';
import {getCardKey, type CardPages} from '../model/useCardPages';
import {SharedTripRow} from './SharedTripRow';

interface SharedTripListProps {
  pages: CardPages;
  emptyState: ReactElement;
  /** A banner above the trips. */
  notice?: ReactNode;
}

const CONTENT_STYLE = {paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16};

function ListPlaceholder({pages, emptyState}: SharedTripListProps): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline && (pages.isLoading || pages.error)) {
    return (
      <EmptyState
        icon={WifiOff}
        title="You're offline"
        message="Other people's trips load as soon as you're back online."
      />
    );
  }
  if (pages.error) {
    return <ErrorState title="Trips didn't load" message={pages.error} onRetry={pages.refresh} />;
  }
  return pages.isLoading ? <SkeletonList label="Loading trips" /> : emptyState;
}

function ListFooter({pages}: {pages: CardPages}): ReactElement | null {
  if (pages.error) {
    const action = {label: 'Retry', onPress: pages.refresh};
    return (
      <Banner icon={CloudAlert} title="Trips didn't load" message={pages.error} action={action} />
    );
  }
  return pages.isLoadingMore ? <SkeletonList label="Loading more trips" rowCount={1} /> : null;
}

/** A paged list of other users' trips, with pull to refresh and every loading state. */
export function SharedTripList(props: SharedTripListProps): ReactElement {
  const {pages, notice} = props;
  const isOnline = useIsOnline();
  const refreshProps = {refreshing: pages.isRefreshing && isOnline, onRefresh: pages.refresh};

  if (pages.cards.length === 0) {
    return (
      <ScrollView
        tabIndex={0}
        contentContainerClassName="grow gap-3 p-4"
        refreshControl={<RefreshControl {...refreshProps} />}>
        {notice}
        <ListPlaceholder {...props} />
      </ScrollView>
    );
  }
  return (
    <View className="flex-1">
      <FlashList
        {...refreshProps}
        data={pages.cards}
        keyExtractor={getCardKey}
        getItemType={card => (card.coverUri ? 'cover' : 'compact')}
        renderItem={({item}) => (
          <View className="pb-3">
            <SharedTripRow card={item} />
          </View>
        )}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={{disabled: true}}
        onEndReached={pages.loadMore}
        ListHeaderComponent={
          <View className="gap-2 py-1.5">
            {!isOnline && (
              <Banner
                icon={WifiOff}
                title="You're offline"
                message="This list may be out of date."
              />
            )}
            {notice}
          </View>
        }
        ListFooterComponent={<ListFooter pages={pages} />}
      />
    </View>
  );
}
