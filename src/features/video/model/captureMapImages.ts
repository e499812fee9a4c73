import type {SkImage} from '@shopify/react-native-skia';
import pTimeout from 'p-timeout';
import {listSnapshotCameras, projectBounds, type CameraPlan} from '@/domain/video/cameraPlan';
import {isBlankImage} from '@/domain/video/isBlankImage';
import type {VideoPath} from '@/domain/video/videoPath';
import type {Graphics} from '@/shared/graphics/graphics';
import {resizeImage} from '@/shared/graphics/images';
import type {MapHandle} from '@/shared/services/mapTypes';
import type {MapImage} from '../render/frameContext';
import type {ImageStore} from './imageStore';

export const MAP_TIMEOUT_MS = 30_000;
const INSPECTION_SIZE = {width: 72, height: 128};

interface CaptureOptions {
  map: Pick<MapHandle, 'moveCamera' | 'takeSnapshot'>;
  graphics: Graphics;
  store: ImageStore;
  path: VideoPath;
  camera: CameraPlan;
  signal: AbortSignal;
}

function isBlank(graphics: Graphics, image: SkImage): boolean {
  const thumbnail = resizeImage(graphics, image, INSPECTION_SIZE);
  const pixels = thumbnail.readPixels();
  thumbnail.dispose();
  return !pixels || isBlankImage(pixels);
}

/**
 * Takes one snapshot for the overview and one for each camera section, and loads them into `store`.
 * Resolves with none when one of them fails or is blank, and after an abort.
 */
export async function captureMapImages(options: CaptureOptions): Promise<MapImage[]> {
  const {map, graphics, store, path, camera, signal} = options;
  const mapImages: MapImage[] = [];
  for (const snapshotCamera of listSnapshotCameras(path, camera)) {
    map.moveCamera(snapshotCamera, 0);
    const snapshot = await pTimeout(map.takeSnapshot(), {milliseconds: MAP_TIMEOUT_MS}).catch(
      () => null,
    );
    if (!snapshot || signal.aborted) {
      return [];
    }
    mapImages.push({uri: snapshot.uri, area: projectBounds(path, snapshot.bounds)});
    await store.retain(mapImages.map(({uri}) => uri));
    const image = store.get(snapshot.uri);
    if (signal.aborted || !image || isBlank(graphics, image)) {
      return [];
    }
  }
  return mapImages;
}
