import type {SkImage} from '@shopify/react-native-skia';
import pTimeout from 'p-timeout';
import {listSnapshotCameras, projectBounds, type CameraPlan} from '@/domain/video/cameraPlan';
import {isBlankImage} from '@/domain/video/isBlankImage';
import type {VideoPath} from '@/domain/video/videoPath';
import type {Graphics} from '@/shared/graphics/graphics';
import {decodeImage, resizeImage} from '@/shared/graphics/images';
import type {MapHandle} from '@/shared/services/mapTypes';
import type {MapImage} from '../render/frameContext';

export const MAP_TIMEOUT_MS = 30_000;
const INSPECTION_SIZE = {width: 72, height: 128};

interface CaptureOptions {
  map: Pick<MapHandle, 'moveCamera' | 'takeSnapshot'>;
  graphics: Graphics;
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

export function disposeMapImages(mapImages: readonly MapImage[]): void {
  mapImages.forEach(({image}) => image.dispose());
}

/**
 * Takes one snapshot for the overview and one for each camera section. Resolves with none when one
 * of them fails or is blank, and after an abort. The caller disposes of the result.
 */
export async function captureMapImages(options: CaptureOptions): Promise<MapImage[]> {
  const {map, graphics, path, camera, signal} = options;
  const mapImages: MapImage[] = [];
  try {
    for (const snapshotCamera of listSnapshotCameras(path, camera)) {
      map.moveCamera(snapshotCamera, 0);
      const snapshot = await pTimeout(map.takeSnapshot(), {milliseconds: MAP_TIMEOUT_MS});
      const image = decodeImage(graphics, snapshot.jpegBase64);
      mapImages.push({image, area: projectBounds(path, snapshot.bounds)});
      if (signal.aborted || isBlank(graphics, image)) {
        disposeMapImages(mapImages);
        return [];
      }
    }
    return mapImages;
  } catch {
    disposeMapImages(mapImages);
    return [];
  }
}
