import {shallow} from 'zustand/vanilla/shallow';
import type {
  CoreServices,
  Geolocation,
  Links,
  Permissions,
  Unsubscribe,
} from '@/shared/services/coreServices';
import type {KeyValueStorage} from '@/shared/storage/keyValueStorage';
import type {Device, DeviceState} from './deviceState';

/** Calls `listener` with the selected value now, and whenever that value changes. */
function watchDevice<T>(
  device: Device,
  select: (state: DeviceState) => T,
  listener: (value: T) => void,
): Unsubscribe {
  listener(select(device.getState()));
  return device.subscribe((state, previous) => {
    if (!shallow(select(state), select(previous))) {
      listener(select(state));
    }
  });
}

function recordOpenedUrl(device: Device, url: string): void {
  device.setState(({openedUrls}) => ({openedUrls: [...openedUrls, url]}));
}

function createFakePermissions(device: Device): Permissions {
  return {
    check: async name => device.getState().permissions[name],
    async request(name) {
      const {permissions, permissionPromptResult} = device.getState();
      if (permissions[name] === 'requestable') {
        device.setState({permissions: {...permissions, [name]: permissionPromptResult}});
      }
      return device.getState().permissions[name];
    },
    isLocationPrecise: async () => device.getState().isLocationPrecise,
    isLocationEnabled: async () => device.getState().isLocationEnabled,
    openSettings: async () => recordOpenedUrl(device, 'app-settings:'),
  };
}

function createFakeGeolocation(device: Device): Geolocation {
  function selectPosition(state: DeviceState): DeviceState['position'] | null {
    return state.isLocationEnabled && state.permissions.location === 'granted'
      ? state.position
      : null;
  }
  return {
    async getPosition() {
      const position = selectPosition(device.getState());
      if (!position) {
        throw new Error('Position unavailable: location is disabled or not permitted');
      }
      return position;
    },
    watchPosition: (onPosition, onError) =>
      watchDevice(device, selectPosition, position =>
        position ? onPosition(position) : onError(),
      ),
  };
}

function createFakeLinks(device: Device): Links {
  return {
    async open(url) {
      if (!device.getState().openableSchemes.includes(url.split(':')[0])) {
        throw new Error(`No app can open url ${url}`);
      }
      recordOpenedUrl(device, url);
    },
    getInitialUrl: async () => device.getState().incomingUrl,
    subscribe: listener =>
      device.subscribe(({incomingUrl}, previous) => {
        if (incomingUrl && incomingUrl !== previous.incomingUrl) {
          listener(incomingUrl);
        }
      }),
  };
}

/** Returns `storage` with writes that fail while the device's storage is full. */
export function limitStorage(storage: KeyValueStorage, device: Device): KeyValueStorage {
  async function setMany(entries: Record<string, string>): Promise<void> {
    if (device.getState().isStorageFull) {
      throw new Error('ENOSPC: no space left on device');
    }
    await storage.setMany(entries);
  }
  return {
    setMany,
    setItem: (key, value) => setMany({[key]: value}),
    getItem: key => storage.getItem(key),
    getMany: keys => storage.getMany(keys),
    getAllKeys: () => storage.getAllKeys(),
    removeItem: key => storage.removeItem(key),
    removeMany: keys => storage.removeMany(keys),
  };
}

type DeviceServices = Omit<
  CoreServices,
  'publicBaseUrl' | 'auth' | 'firestore' | 'storage' | 'files' | 'components'
>;

export function createFakeDeviceServices(device: Device): DeviceServices {
  return {
    clock: {getTime: () => Date.now() + device.getState().clockOffsetMs},
    network: {
      subscribe: listener =>
        watchDevice(device, ({isOnline, isWifi}) => ({isOnline, isWifi}), listener),
    },
    lifecycle: {subscribe: listener => watchDevice(device, state => state.isForeground, listener)},
    permissions: createFakePermissions(device),
    geolocation: createFakeGeolocation(device),
    links: createFakeLinks(device),
    share: {
      async open(content) {
        device.setState(({sharedContents}) => ({sharedContents: [...sharedContents, content]}));
        return 'shared';
      },
      copyText: clipboardText => device.setState({clipboardText}),
    },
    haptics: {
      trigger: feedback =>
        device.setState(({hapticFeedbacks}) => ({hapticFeedbacks: [...hapticFeedbacks, feedback]})),
    },
    setNativeTheme: () => {},
    getDeviceDetails: async () => ({
      appVersion: '1.0.0',
      buildNumber: '1',
      model: 'Simulated phone',
      systemName: 'Preview',
      systemVersion: '1',
      freeDiskByteCount: device.getState().isStorageFull ? 0 : 32e9,
    }),
  };
}
