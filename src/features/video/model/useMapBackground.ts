import {useEffect, useMemo, useRef, useState, type RefObject} from 'react';
import type {Camera} from '@/domain/geo/mercator';
import {listSnapshotCameras, type CameraPlan} from '@/domain/video/cameraPlan';
import type {VideoPath} from '@/domain/video/videoPath';
import {useIsForeground, useIsOnline} from '@/shared/container/useAppContainer';
import type {Graphics} from '@/shared/graphics/graphics';
import {createId} from '@/shared/lib/createId';
import type {MapHandle, MapStyle} from '@/shared/services/mapTypes';
import type {MapImage} from '../render/frameContext';
import {captureMapImages, disposeMapImages, MAP_TIMEOUT_MS} from './captureMapImages';

export interface Framing {
  path: VideoPath;
  camera: CameraPlan;
}

/** The map view that must be mounted, under the key `id`, while snapshots are taken. */
export interface MapCapture {
  id: string;
  mapRef: RefObject<MapHandle | null>;
  mapStyle: MapStyle;
  initialCamera: Camera;
  onReady: () => void;
}

export interface MapBackground {
  status: 'loading' | 'ready' | 'offline' | 'failed';
  /** Empty unless `status` is `ready`. */
  mapImages: readonly MapImage[];
  capture: MapCapture | null;
  retry: () => void;
}

const NO_IMAGES: readonly MapImage[] = [];

export function useMapBackground(
  graphics: Graphics,
  framing: Framing | null,
  mapStyle: MapStyle,
): MapBackground {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const mapRef = useRef<MapHandle>(null);
  const request = useMemo(
    () => framing && {...framing, mapStyle, id: createId()},
    [framing, mapStyle],
  );
  const [result, setResult] = useState<{id: string; mapImages: readonly MapImage[]} | null>(null);
  const [readyId, setReadyId] = useState<string | null>(null);

  const mapImages = result && result.id === request?.id ? result.mapImages : null;
  // A map in the background draws nothing, so its snapshots would be blank.
  const activeRequest = !mapImages && isOnline && isForeground ? request : null;
  const isMapReady = readyId === activeRequest?.id;

  useEffect(() => {
    if (!activeRequest) {
      setReadyId(null);
      return undefined;
    }
    const {id} = activeRequest;
    const map = mapRef.current;
    if (!isMapReady || !map) {
      const timer = setTimeout(() => setResult({id, mapImages: NO_IMAGES}), MAP_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
    const controller = new AbortController();
    const {signal} = controller;
    void captureMapImages({...activeRequest, map, graphics, signal}).then(images => {
      if (!signal.aborted) {
        setResult({id, mapImages: images});
      }
    });
    return () => controller.abort();
  }, [activeRequest, isMapReady, graphics]);

  useEffect(() => () => disposeMapImages(result?.mapImages ?? NO_IMAGES), [result]);

  function getStatus(): MapBackground['status'] {
    if (mapImages?.length) {
      return 'ready';
    }
    if (!isOnline) {
      return 'offline';
    }
    return mapImages ? 'failed' : 'loading';
  }

  return {
    status: getStatus(),
    mapImages: mapImages ?? NO_IMAGES,
    capture: activeRequest && {
      id: activeRequest.id,
      mapRef,
      mapStyle,
      initialCamera: listSnapshotCameras(activeRequest.path, activeRequest.camera)[0],
      onReady: () => setReadyId(activeRequest.id),
    },
    retry: () => setResult(null),
  };
}
