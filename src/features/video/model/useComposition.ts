import {useMemo} from 'react';
import type {TripView} from '@/domain/trips/tripView';
import {planCamera} from '@/domain/video/cameraPlan';
import {buildStoryboard} from '@/domain/video/storyboard';
import {buildVideoPath} from '@/domain/video/videoPath';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {useServices} from '@/shared/container/useAppContainer';
import type {Graphics} from '@/shared/graphics/graphics';
import type {Composition} from '../render/frameContext';
import {useMapBackground, type MapBackground} from './useMapBackground';
import {usePhotoImages} from './usePhotoImages';
import type {VideoChoices} from './useVideoChoices';

export interface CompositionState {
  /** Null without a view, and when the view has no route. */
  composition: Composition | null;
  /** True until the map and the photos are in memory. */
  isLoading: boolean;
  background: MapBackground;
  /** The trip's photos that are not on the phone, and the chosen ones that cannot be read. */
  missingPhotoCount: number;
}

export function useComposition(
  graphics: Graphics,
  view: TripView | null,
  {mapStyle, moments, statNames}: VideoChoices,
): CompositionState {
  const {mapAttribution} = useServices();
  const units = useUnits();
  const route = view?.route;
  const framing = useMemo(() => {
    const path = route && buildVideoPath(route);
    return path ? {path, camera: planCamera(path)} : null;
  }, [route]);
  const background = useMapBackground(graphics, framing, mapStyle);
  const photoUris = useMemo(() => moments.flatMap(({imageUri}) => imageUri ?? []), [moments]);
  const photos = usePhotoImages(graphics, photoUris);

  const {mapImages} = background;
  const {unreadableUris, store: photoStore} = photos;
  const composition = useMemo((): Composition | null => {
    if (!view || !framing) {
      return null;
    }
    const shownMoments = moments.filter(
      ({kind, imageUri}) => kind !== 'photo' || (imageUri && !unreadableUris.includes(imageUri)),
    );
    return {
      storyboard: buildStoryboard({...framing, view, units, statNames, moments: shownMoments}),
      mapStyle,
      mapImages,
      mapAttribution,
      getPhoto: photoStore.get,
    };
  }, [
    view,
    framing,
    units,
    statNames,
    moments,
    unreadableUris,
    mapStyle,
    mapImages,
    mapAttribution,
    photoStore,
  ]);

  const absentPhotos = view?.moments.filter(({kind, imageUri}) => kind === 'photo' && !imageUri);
  return {
    composition,
    isLoading: background.status === 'loading' || photos.isLoading,
    background,
    missingPhotoCount: (absentPhotos?.length ?? 0) + unreadableUris.length,
  };
}
