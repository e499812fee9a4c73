import NativeGeolocation, {type GeolocationResponse} from '@react-native-community/geolocation';
import type {Geolocation, Position} from '@/shared/services/coreServices';

NativeGeolocation.setRNConfiguration({
  skipPermissionRequests: true,
  enableBackgroundLocationUpdates: false,
  locationProvider: 'auto',
});

function toPosition({coords}: GeolocationResponse): Position {
  return {lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy};
}

export const geolocation: Geolocation = {
  getPosition: () =>
    new Promise((resolve, reject) =>
      NativeGeolocation.getCurrentPosition(response => resolve(toPosition(response)), reject, {
        timeout: 15_000,
        maximumAge: 60_000,
      }),
    ),
  watchPosition(onPosition, onError) {
    // The default distance filter is 100 m.
    const watchId = NativeGeolocation.watchPosition(
      response => onPosition(toPosition(response)),
      onError,
      {
        enableHighAccuracy: true,
        distanceFilter: 0,
        interval: 2_000,
      },
    );
    return () => NativeGeolocation.clearWatch(watchId);
  },
};
