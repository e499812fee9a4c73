import {useEffect, useState} from 'react';
import type {Graphics} from '@/shared/graphics/graphics';
import {MAX_PHOTO_SIDE, type ImageStore} from './imageStore';
import {useImageStore} from './useImageStore';

interface PhotoImages {
  store: ImageStore;
  isLoading: boolean;
  unreadableUris: readonly string[];
}

/** Keeps exactly the photos at `uris`, a memoised array, in memory. */
export function usePhotoImages(graphics: Graphics, uris: readonly string[]): PhotoImages {
  const store = useImageStore(graphics, MAX_PHOTO_SIDE);
  const [loaded, setLoaded] = useState<Record<'uris' | 'unreadableUris', readonly string[]>>({
    uris: [],
    unreadableUris: [],
  });
  useEffect(() => {
    void store.retain(uris).then(unreadableUris => setLoaded({uris, unreadableUris}));
  }, [store, uris]);
  return {store, isLoading: loaded.uris !== uris, unreadableUris: loaded.unreadableUris};
}
