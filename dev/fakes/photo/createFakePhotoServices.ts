import {toByteArray} from 'base64-js';
import piexif from 'piexifjs';
import type {PhotoServices} from '@/shared/services/photoServices';
import {generateLandscapeUri} from '../../sample/generateLandscape';
import type {FakeContext} from '../fakeContext';

export interface FakePhotoServices extends PhotoServices {
  /** Sets the data URIs that the user chooses the next time the library opens. */
  selectLibraryPhotos(uris: string[]): void;
}

/** Photos are data URIs. Conversion accepts only JPEG, and strips EXIF without resizing. */
export function createFakePhotoServices({files}: FakeContext): FakePhotoServices {
  let selectedUris: string[] = [];
  let cameraPhotoCount = 0;
  return {
    selectLibraryPhotos: uris => void (selectedUris = [...uris]),
    photos: {
      pickFromLibrary: async () => selectedUris.splice(0),
      takeWithCamera: async () => [generateLandscapeUri('morning', ++cameraPhotoCount)],
      readHeader: async (uri, byteCount) =>
        toByteArray(await files.read(uri, 'base64')).slice(0, byteCount),
      convertToJpeg: async uri => piexif.remove(uri),
      discard: async () => {},
    },
  };
}
