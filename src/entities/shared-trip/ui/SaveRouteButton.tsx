import Heart from 'lucide-react-native/icons/heart';
import type {ReactElement} from 'react';
import type {TripReference} from '@/domain/sharing/sharedTrip';
import {useAppContainer, useUserId} from '@/shared/container/useAppContainer';
import {createId} from '@/shared/lib/createId';
import {useSaveAction} from '@/shared/lib/useSaveAction';
import {useRecords} from '@/shared/storage/useRecords';
import {IconButton} from '@/shared/ui/IconButton';

interface SaveRouteButtonProps extends TripReference {
  title: string;
  isFloating?: boolean;
}

/** Toggles a trip in the saved routes. The user's own trips get no button. */
export function SaveRouteButton(props: SaveRouteButtonProps): ReactElement | null {
  const {ownerId, tripId, title, isFloating} = props;
  const {repositories, services} = useAppContainer();
  const save = useSaveAction();
  const isOwn = useUserId() === ownerId;
  // Two phones can each save the same trip before they sync.
  const savedIds = useRecords(repositories.savedRoutes)
    .filter(route => route.ownerId === ownerId && route.tripId === tripId)
    .map(route => route.id);
  const isSaved = savedIds.length > 0;

  function toggleSaved(): void {
    const addedAt = services.clock.getTime();
    services.haptics.trigger('selection');
    void save(
      isSaved
        ? repositories.savedRoutes.remove(...savedIds)
        : repositories.savedRoutes.create({id: createId(), ownerId, tripId, addedAt}),
    );
  }

  return isOwn ? null : (
    <IconButton
      icon={Heart}
      label={isSaved ? `Remove from saved: ${title}` : `Save to favorites: ${title}`}
      color={isSaved ? 'routeLine' : 'foreground'}
      isFilled={isSaved}
      isFloating={isFloating}
      onPress={toggleSaved}
    />
  );
}
