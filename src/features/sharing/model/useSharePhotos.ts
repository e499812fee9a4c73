import {keepPreviousData, useMutation, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {PHOTO_CONTENT_TYPE} from '@/domain/media/media';
import {getTripDirectory} from '@/domain/trips/tripFiles';
import type {MomentView, TripView} from '@/domain/trips/tripView';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {useServices} from '@/shared/container/useAppContainer';
import {useToast} from '@/shared/ui/Toast';
import {renderSummaryCard} from './renderSummaryCard';

export type Photo = MomentView & {imageUri: string};

interface SharePhotosState {
  photos: Photo[];
  /** In the order chosen. The first is also the card's background. */
  selectedIds: string[];
  togglePhoto: (momentId: string) => void;
  hasCard: boolean;
  setHasCard: (hasCard: boolean) => void;
  cardUri: string | null;
  isCardFailed: boolean;
  retryCard: () => void;
  imageCount: number;
  isBusy: boolean;
  share: () => void;
}

/** `view` must come from `redactTrip`. Stored photos have no EXIF, so they are shared as they are. */
export function useSharePhotos(view: TripView): SharePhotosState {
  const services = useServices();
  const units = useUnits();
  const showToast = useToast();
  const photos = view.moments.filter((moment): moment is Photo => moment.imageUri !== null);
  const [selectedIds, setSelectedIds] = useState(photos.slice(0, 1).map(photo => photo.id));
  const [hasCard, setHasCard] = useState(true);
  const selectedPhotos = selectedIds.flatMap(id => photos.find(photo => photo.id === id) ?? []);
  const cover = selectedPhotos.at(0);

  const card = useQuery({
    queryKey: ['summary-card', view.id, view.title, view.bounds, view.stats, cover?.id, units],
    queryFn: () => renderSummaryCard(services, view, cover?.imageUri ?? null, units),
    placeholderData: keepPreviousData,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
  const includedCard = hasCard ? card.data : undefined;

  const sharing = useMutation({
    async mutationFn() {
      const uris = selectedPhotos.map(photo => photo.imageUri);
      if (includedCard) {
        const path = `${getTripDirectory(view.id)}/share/summary.jpg`;
        await services.files.write(path, includedCard, 'base64');
        uris.unshift(services.files.getUri(path));
      }
      await services.share.open({
        kind: 'files',
        title: view.title,
        uris,
        mimeType: PHOTO_CONTENT_TYPE,
      });
    },
    onError: () =>
      showToast({
        message: "We couldn't share the images. Check your phone's free space and try again.",
      }),
    gcTime: 0,
  });

  return {
    photos,
    selectedIds,
    togglePhoto: id =>
      setSelectedIds(ids => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id])),
    hasCard,
    setHasCard,
    cardUri: card.data ? `data:${PHOTO_CONTENT_TYPE};base64,${card.data}` : null,
    isCardFailed: card.isError,
    retryCard: () => void card.refetch(),
    imageCount: selectedPhotos.length + (includedCard ? 1 : 0),
    // While the card is redrawn, it may still show a photo that the user has deselected.
    isBusy: sharing.isPending || (hasCard && card.isFetching),
    share: () => sharing.mutate(),
  };
}
