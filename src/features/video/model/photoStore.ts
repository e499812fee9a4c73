import type {SkImage} from '@shopify/react-native-skia';
import pLimit from 'p-limit';
import type {Graphics} from '@/shared/graphics/graphics';
import {loadImage, resizeImage} from '@/shared/graphics/images';
import type {Files} from '@/shared/services/coreServices';

/** Owns the Skia images of photos, whose memory the garbage collector does not see. */
export interface PhotoStore {
  get(uri: string): SkImage | undefined;
  /** Frees every other image, loads the missing ones, and resolves with the unreadable URIs. */
  retain(uris: readonly string[]): Promise<string[]>;
}

/** The largest photo card, with its slow zoom. */
const MAX_PHOTO_SIDE = 1024;

export function createPhotoStore(graphics: Graphics, files: Pick<Files, 'read'>): PhotoStore {
  const images = new Map<string, SkImage>();
  // One task at a time bounds the memory of full-size images, and orders a release after a load.
  const runExclusive = pLimit(1);

  async function load(uri: string): Promise<SkImage> {
    const image = await loadImage(graphics, files, uri);
    const scale = MAX_PHOTO_SIDE / Math.max(image.width(), image.height());
    if (scale >= 1) {
      return image;
    }
    const resized = resizeImage(graphics, image, {
      width: Math.ceil(image.width() * scale),
      height: Math.ceil(image.height() * scale),
    });
    image.dispose();
    return resized;
  }

  async function retain(uris: readonly string[]): Promise<string[]> {
    for (const [uri, image] of images) {
      if (!uris.includes(uri)) {
        images.delete(uri);
        image.dispose();
      }
    }
    const unreadableUris: string[] = [];
    for (const uri of uris) {
      try {
        images.set(uri, images.get(uri) ?? (await load(uri)));
      } catch {
        unreadableUris.push(uri);
      }
    }
    return unreadableUris;
  }

  return {get: uri => images.get(uri), retain: uris => runExclusive(retain, uris)};
}
