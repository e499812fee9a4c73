import {useEffect, useEffectEvent} from 'react';
import {useStore} from 'zustand';
import type {Trip} from '@/domain/trips/trip';
import {useAppContainer} from '@/shared/container/useAppContainer';
import type {StoredMapSnapshot} from '@/shared/services/mapTypes';
import {useScheme} from '@/shared/theme/ThemeScope';
import {createThumbnailRequest, getThumbnailStore} from './thumbnailStore';

/** Returns the map image behind a trip's route, once there is one. */
export function useThumbnail(trip: Trip): StoredMapSnapshot | undefined {
  const thumbnails = getThumbnailStore(useAppContainer());
  const request = createThumbnailRequest(trip, useScheme());
  const subscribe = useEffectEvent(() =>
    request ? thumbnails.requestThumbnail(request) : undefined,
  );
  useEffect(() => subscribe(), [request?.path]);
  return (
    useStore(thumbnails.store, ({snapshots}) => request && snapshots[request.path]) ?? undefined
  );
}
