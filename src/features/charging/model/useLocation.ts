import {useEffect, useState} from 'react';
import {computeDistanceM, type LatLon} from '@/domain/geo/coordinates';
import {getUserPositionStore} from '@/entities/station/model/userPosition';
import {useAppContainer, useIsForeground} from '@/shared/container/useAppContainer';
import type {PermissionStatus} from '@/shared/services/coreServices';
import {useConfirm} from '@/shared/ui/sheet/useConfirm';
import {useToast} from '@/shared/ui/Toast';

/** Smaller moves would reorder the list for nothing. */
const MIN_MOVE_M = 20;

export interface Location {
  /** Null until it has been checked. */
  permission: PermissionStatus | null;
  /** Asks for the permission if needed. It explains a failure, and then resolves with null. */
  locateUser(): Promise<LatLon | null>;
}

/** Follows the user's position while `isFocused`. Only `locateUser` shows the system prompt. */
export function useLocation(isFocused: boolean): Location {
  const container = useAppContainer();
  const {permissions, geolocation} = container.services;
  const store = getUserPositionStore(container);
  const isActive = useIsForeground() && isFocused;
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  const confirm = useConfirm();
  const showToast = useToast();

  useEffect(() => {
    if (isActive) {
      void permissions.check('location').then(setPermission);
    }
  }, [isActive, permissions]);

  useEffect(() => {
    if (!isActive || permission !== 'granted') {
      return undefined;
    }
    return geolocation.watchPosition(
      ({lat, lon}) => {
        const {position} = store.getState();
        if (!position || computeDistanceM(position, {lat, lon}) >= MIN_MOVE_M) {
          store.setState({position: {lat, lon}});
        }
      },
      // The last position stays; `locateUser` explains a failure when the user asks.
      () => {},
    );
  }, [geolocation, isActive, permission, store]);

  async function offerSettings(): Promise<void> {
    const isConfirmed = await confirm({
      title: "We can't see your location",
      message: 'Allow location in Settings to see the chargers around you and how far they are.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      await permissions.openSettings();
    }
  }

  async function locateUser(): Promise<LatLon | null> {
    const status = await permissions.request('location');
    setPermission(status);
    if (status !== 'granted') {
      await offerSettings();
      return null;
    }
    if (!(await permissions.isLocationEnabled())) {
      showToast({message: "Location is turned off. Turn it on in your phone's settings."});
      return null;
    }
    try {
      return store.getState().position ?? (await geolocation.getPosition());
    } catch {
      showToast({message: "We couldn't find your position. Try again with a view of the sky."});
      return null;
    }
  }

  return {permission, locateUser};
}
