import type {SkImage, SkSurface} from '@shopify/react-native-skia';
import type {Size} from '@/domain/geo/mercator';
import type {Files} from '@/shared/services/coreServices';
import type {Graphics} from './graphics';
import {drawImage} from './painter';
import {FORMAT_JPEG} from './skiaEnums';

const JPEG_QUALITY = 90;

/** Throws when `base64` is not an image. The caller disposes of the result. */
export function decodeImage({skia}: Graphics, base64: string): SkImage {
  const data = skia.Data.fromBase64(base64);
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) {
    throw new Error(`base64 is not an image, received ${base64.length} characters`);
  }
  return image;
}

/** Rejects when the file is missing or is not an image. The caller disposes of the result. */
export async function loadImage(
  graphics: Graphics,
  files: Pick<Files, 'read'>,
  uri: string,
): Promise<SkImage> {
  // Skia's own Data.fromURI dereferences a null stream on the phone when the file is missing.
  return decodeImage(graphics, await files.read(uri, 'base64'));
}

/** Returns a copy of `image` in main memory, of `size`. */
export function resizeImage(graphics: Graphics, image: SkImage, size: Size): SkImage {
  const surface = graphics.skia.Surface.Make(size.width, size.height);
  if (!surface) {
    throw new Error(`Cannot allocate a surface of ${size.width}×${size.height}`);
  }
  drawImage({...graphics, canvas: surface.getCanvas()}, image, {x: 0, y: 0, ...size});
  const resized = surface.makeImageSnapshot();
  surface.dispose();
  return resized;
}

/** Returns the contents of `surface` as a base64 JPEG. */
export function encodeJpeg(surface: SkSurface): string {
  surface.flush();
  const image = surface.makeImageSnapshot();
  const jpegBase64 = image.encodeToBase64(FORMAT_JPEG, JPEG_QUALITY);
  image.dispose();
  return jpegBase64;
}
