import type {UseQueryResult} from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement, ReactNode} from 'react';
import {describeApiError} from '@/shared/api/apiClient';
import {useIsOnline} from '@/shared/container/useAppContainer';
import {Banner} from '@/shared/ui/Banner';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {SkeletonList} from '@/shared/ui/SkeletonList';
import {PushStatusBanner} from './PushStatusBanner';

interface SubscriptionListProps<Item> {
  query: UseQueryResult<Item[]>;
  /** What the list holds, in the user's words, such as "alerts". */
  itemsName: string;
  emptyState: ReactElement;
  children: (items: Item[]) => ReactNode;
}

/** The loading, offline, error and empty states of a list of things that send pushes. */
export function SubscriptionList<Item>({
  query,
  itemsName,
  emptyState,
  children,
}: SubscriptionListProps<Item>): ReactElement {
  const isOnline = useIsOnline();
  const {data: items, error} = query;
  const retry = (): void => void query.refetch();

  if (items?.length === 0) {
    return emptyState;
  }
  if (items) {
    return (
      <>
        {!isOnline && (
          <Banner icon={WifiOff} title="You're offline" message="This list may be out of date." />
        )}
        {isOnline && error && (
          <Banner
            icon={WifiOff}
            title="We couldn't update this list"
            action={{label: 'Retry', onPress: retry}}
          />
        )}
        <PushStatusBanner />
        {children(items)}
      </>
    );
  }
  if (!isOnline) {
    const message = `Your ${itemsName} will show here when you're back online.`;
    return <EmptyState icon={WifiOff} title="You're offline" message={message} />;
  }
  return error ? (
    <ErrorState
      title={`We couldn't load your ${itemsName}`}
      message={describeApiError(error)}
      onRetry={retry}
    />
  ) : (
    <SkeletonList label={`Loading your ${itemsName}`} />
  );
}
