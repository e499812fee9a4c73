import {useEffect, useMemo} from 'react';
import {useServices} from '@/shared/container/useAppContainer';
import type {Graphics} from '@/shared/graphics/graphics';
import {createImageStore, type ImageStore} from './imageStore';

/** Returns an image store that is emptied on unmount. */
export function useImageStore(graphics: Graphics, maxSide?: number): ImageStore {
  const {files} = useServices();
  const store = useMemo(
    () => createImageStore(graphics, files, maxSide),
    [graphics, files, maxSide],
  );
  useEffect(() => () => void store.retain([]), [store]);
  return store;
}
