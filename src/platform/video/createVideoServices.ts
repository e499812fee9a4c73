import mediumFont from '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf';
import boldFont from '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf';
import blackFont from '@expo-google-fonts/roboto/900Black/Roboto_900Black.ttf';
import {Skia} from '@shopify/react-native-skia';
import {Image} from 'react-native';
import {createGraphics, type Graphics} from '@/shared/graphics/graphics';
import type {CoreServices} from '@/shared/services/coreServices';
import type {VideoServices} from '@/shared/services/videoServices';
import NativeVideoEncoder from '../specs/NativeVideoEncoder';
import {SkiaVideoPreview} from './SkiaVideoPreview';
import {videoLibrary} from './videoLibrary';

export function createVideoServices({files}: CoreServices): VideoServices {
  let graphics: Graphics | undefined;
  return {
    loadGraphics: async () =>
      (graphics ??= await createGraphics(Skia, {
        medium: Image.resolveAssetSource(mediumFont).uri,
        bold: Image.resolveAssetSource(boldFont).uri,
        black: Image.resolveAssetSource(blackFont).uri,
      })),
    videoEncoder: {
      start: ({path, width, height, frameRate, bitRate}) =>
        NativeVideoEncoder.start(files.getUri(path), width, height, frameRate, bitRate),
      appendFrame: (jpegBase64, timestampUs) =>
        NativeVideoEncoder.appendFrame(jpegBase64, timestampUs),
      finish: () => NativeVideoEncoder.finish(),
      cancel: () => NativeVideoEncoder.cancel(),
    },
    videoLibrary,
    mapAttribution: 'Google Maps',
    VideoPreview: SkiaVideoPreview,
  };
}
