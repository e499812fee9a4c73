import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import type {ReactElement} from 'react';
import {formatCount} from '@/domain/format/measurements';
import {SharedTripList} from '@/entities/shared-trip/ui/SharedTripList';
import {Banner} from '@/shared/ui/Banner';
import {EmptyState} from '@/shared/ui/EmptyState';
import {useSavedTrips} from '../model/useSavedTrips';

export function SavedTrips({onOpenDiscover}: {onOpenDiscover: () => void}): ReactElement {
  const {pages, unavailableCount, removeUnavailable} = useSavedTrips();
  return (
    <SharedTripList
      pages={pages}
      notice={
        unavailableCount > 0 && (
          <Banner
            icon={EyeOff}
            title={`${formatCount(unavailableCount, 'saved trip is', 'saved trips are')} no longer shared`}
            action={{label: 'Remove', onPress: removeUnavailable}}
          />
        )
      }
      emptyState={
        <EmptyState
          icon={Heart}
          title="No saved trips"
          message="Tap the heart on a trip to keep it here for later."
          action={{label: 'Discover trips', onPress: onOpenDiscover}}
        />
      }
    />
  );
}
