import ImageResizer from '@bam.tech/react-native-image-resizer';
import {read, unlink} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type {PhotoServices} from '@/shared/services/photoServices';

const JPEG_QUALITY = 85;
const UNLIMITED_SELECTION = 0;

function getUris({assets = [], errorCode, errorMessage}: ImagePickerResponse): string[] {
  if (errorCode) {
    throw new Error(`Image picker failed with errorCode ${errorCode}: ${errorMessage}`);
  }
  return assets.flatMap(asset => asset.uri ?? []);
}

async function convertToJpeg(uri: string, maxSidePx: number): Promise<string> {
  // The resizer applies the EXIF orientation, and `keepMeta` false drops every tag.
  const image = await ImageResizer.createResizedImage(
    uri,
    maxSidePx,
    maxSidePx,
    'JPEG',
    JPEG_QUALITY,
    0,
    null,
    false,
    {onlyScaleDown: true},
  );
  return image.uri;
}

export function createPhotoServices(): PhotoServices {
  return {
    photos: {
      // A size or quality option would make the picker re-encode the photo and lose its EXIF.
      pickFromLibrary: () =>
        launchImageLibrary({
          mediaType: 'photo',
          selectionLimit: UNLIMITED_SELECTION,
          assetRepresentationMode: 'compatible',
        }).then(getUris),
      takeWithCamera: () => launchCamera({mediaType: 'photo'}).then(getUris),
      readHeader: (uri, byteCount) => read(uri, byteCount, 0, 'base64').then(toByteArray),
      convertToJpeg,
      discard: unlink,
    },
  };
}
