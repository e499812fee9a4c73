import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {Platform} from 'react-native';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import type {VideoLibrary} from '@/shared/services/videoServices';

const SCOPED_STORAGE_API_LEVEL = 29;

async function requestAccess(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) {
    return true;
  }
  // Add-only access is not enough on iOS: saveAsset reads the new asset back and rejects without it.
  const status = await request(
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.PHOTO_LIBRARY
      : PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
  );
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}

export const videoLibrary: VideoLibrary = {
  async saveVideo(uri) {
    if (!(await requestAccess())) {
      return 'denied';
    }
    await CameraRoll.saveAsset(uri, {type: 'video'});
    return 'saved';
  },
};
