import CircleOff from 'lucide-react-native/icons/circle-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import type {StationResult} from '@/entities/station/model/useStation';
import {describeApiError} from '@/shared/api/apiClient';
import {useOpenTab} from '@/shared/navigation/useAppNavigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {SkeletonList} from '@/shared/ui/SkeletonList';
import type {Favorite} from '../model/useFavorite';

interface MissingStationProps {
  result: StationResult;
  favorite: Favorite;
}

/** Says why neither the phone nor the server has given the station. */
export function MissingStation({result, favorite}: MissingStationProps): ReactElement {
  const openTab = useOpenTab();
  const mapAction = {label: 'Open the map', onPress: () => openTab('Charge')};
  if (result.isLoading) {
    return <SkeletonList label="Loading the station" />;
  }
  if (result.isRemoved) {
    return (
      <EmptyState
        icon={CircleOff}
        title="No longer listed"
        message="The operator has removed this station, or the link is wrong."
        action={
          favorite.isFavorite
            ? {label: 'Remove from favorites', onPress: favorite.toggleFavorite}
            : mapAction
        }
      />
    );
  }
  return result.error ? (
    <ErrorState
      title="Couldn't load this station"
      message={describeApiError(result.error)}
      onRetry={result.retry}
    />
  ) : (
    <EmptyState
      icon={WifiOff}
      title="You're offline"
      message="This station isn't saved on your phone. It appears once you're connected."
      action={mapAction}
    />
  );
}
