import {Platform} from 'react-native';
import DeviceInfo from 'react-native-device-info';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type {PermissionName, Permissions, PermissionStatus} from '@/shared/services/coreServices';

const {ANDROID, IOS} = PERMISSIONS;
const ANDROID_10_API_LEVEL = 29;

/** A permission is granted when any of its native permissions is. */
function getNativePermissions(name: Exclude<PermissionName, 'notifications'>): Permission[] {
  if (Platform.OS === 'ios') {
    return {
      location: [IOS.LOCATION_WHEN_IN_USE],
      backgroundLocation: [IOS.LOCATION_ALWAYS],
      camera: [IOS.CAMERA],
    }[name];
  }
  const location = [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
  const hasBackgroundPermission = Number(Platform.Version) >= ANDROID_10_API_LEVEL;
  const backgroundLocation = hasBackgroundPermission
    ? [ANDROID.ACCESS_BACKGROUND_LOCATION]
    : location;
  return {location, backgroundLocation, camera: [ANDROID.CAMERA]}[name];
}

function toStatus(nativeStatuses: NativeStatus[]): PermissionStatus {
  if (nativeStatuses.includes('granted') || nativeStatuses.includes('limited')) {
    return 'granted';
  }
  return nativeStatuses.includes('denied') ? 'requestable' : 'blocked';
}

export function createPermissions(): Permissions {
  // Android reveals that a permission is blocked only in the result of a request.
  const blockedNames = new Set<PermissionName>();

  return {
    async check(name) {
      const status = toStatus(
        name === 'notifications'
          ? [(await checkNotifications()).status]
          : Object.values(await checkMultiple(getNativePermissions(name))),
      );
      return status === 'requestable' && blockedNames.has(name) ? 'blocked' : status;
    },
    async request(name) {
      const status = toStatus(
        name === 'notifications'
          ? [(await requestNotifications(['alert', 'sound'])).status]
          : Object.values(await requestMultiple(getNativePermissions(name))),
      );
      if (status === 'blocked') {
        blockedNames.add(name);
      }
      return status;
    },
    isLocationPrecise: async () =>
      Platform.OS === 'ios'
        ? // The accuracy check rejects while there is no location permission.
          (await checkLocationAccuracy().catch(() => 'reduced')) === 'full'
        : (await check(ANDROID.ACCESS_FINE_LOCATION)) === 'granted',
    isLocationEnabled: () => DeviceInfo.isLocationEnabled(),
    openSettings: () => openSettings('application'),
  };
}
