import type {LatLon} from '@/domain/geo/coordinates';
import {useServices} from '@/shared/container/useAppContainer';
import {useToast} from '@/shared/ui/Toast';

/** Returns a function that passes the phone's position to `onLocated`, or says why it cannot. */
export function useLocateAction(onLocated: (position: LatLon) => void): () => Promise<void> {
  const {geolocation, permissions} = useServices();
  const showToast = useToast();
  return async () => {
    const isGranted = (await permissions.request('location')) === 'granted';
    const position = isGranted ? await geolocation.getPosition().catch(() => null) : null;
    if (position) {
      onLocated(position);
    } else {
      showToast({
        message: "We can't see your location. Tap the map instead.",
        action: {label: 'Settings', onPress: () => void permissions.openSettings()},
      });
    }
  };
}
