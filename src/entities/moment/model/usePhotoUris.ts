import {useEffect, useMemo} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {Moment} from '@/domain/moments/moment';
import {useAppContainer, useIsOnline} from '@/shared/container/useAppContainer';
import {getPhotoFiles} from './photoFiles';

/** Returns image URIs by moment id. A photo is absent until its file is on this phone. */
export function usePhotoUris(moments: readonly Moment[]): ReadonlyMap<string, string> {
  const container = useAppContainer();
  const photoFiles = getPhotoFiles(container);
  const isOnline = useIsOnline();
  const availablePhotos = useStore(
    photoFiles.store,
    useShallow(paths => moments.filter(({mediaUri}) => mediaUri !== null && paths.has(mediaUri))),
  );

  useEffect(() => void photoFiles.load(moments), [photoFiles, moments, isOnline]);

  return useMemo(
    () =>
      new Map(
        availablePhotos.map(({id, mediaUri}) => [id, container.services.files.getUri(mediaUri!)]),
      ),
    [availablePhotos, container],
  );
}
