import {useEffect, useMemo, useState} from 'react';
import {useServices} from '@/shared/container/useAppContainer';
import type {Graphics} from '@/shared/graphics/graphics';
import {createPhotoStore, type PhotoStore} from './photoStore';

interface PhotoImages {
  store: PhotoStore;
  isLoading: boolean;
  unreadableUris: readonly string[];
}

/** Keeps exactly the photos at `uris`, a memoised array, in memory. */
export function usePhotoImages(graphics: Graphics, uris: readonly string[]): PhotoImages {
  const {files} = useServices();
  const store = useMemo(() => createPhotoStore(graphics, files), [graphics, files]);
  const [loaded, setLoaded] = useState<Record<'uris' | 'unreadableUris', readonly string[]>>({
    uris: [],
    unreadableUris: [],
  });
  useEffect(() => {
    void store.retain(uris).then(unreadableUris => setLoaded({uris, unreadableUris}));
  }, [store, uris]);
  useEffect(() => () => void store.retain([]), [store]);
  return {store, isLoading: loaded.uris !== uris, unreadableUris: loaded.unreadableUris};
}
