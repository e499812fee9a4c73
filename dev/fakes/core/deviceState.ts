import {createStore, type StoreApi} from 'zustand/vanilla';
import type {
  PermissionName,
  PermissionStatus,
  Position,
  ShareContent,
} from '@/shared/services/coreServices';

/** The simulated phone. Tests and the dev panel change it with `setState`. */
export interface DeviceState {
  /** Added to the real time, so that a replayed route can run fast. */
  clockOffsetMs: number;
  isOnline: boolean;
  isWifi: boolean;
  isForeground: boolean;
  isStorageFull: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  /** What the user chooses in the next system prompt. */
  permissionPromptResult: PermissionStatus;
  isLocationPrecise: boolean;
  isLocationEnabled: boolean;
  position: Position;
  /** `links.open` rejects every other scheme, as when the app is not installed. */
  openableSchemes: string[];
  /** Setting it opens the link in a running app; at launch it is the initial URL. */
  incomingUrl: string | null;
  openedUrls: string[];
  sharedContents: ShareContent[];
  clipboardText: string;
  hapticFeedbacks: string[];
}

export type Device = StoreApi<DeviceState>;

export function createDevice(overrides: Partial<DeviceState> = {}): Device {
  return createStore<DeviceState>(() => ({
    clockOffsetMs: 0,
    isOnline: true,
    isWifi: true,
    isForeground: true,
    isStorageFull: false,
    permissions: {
      location: 'granted',
      backgroundLocation: 'granted',
      camera: 'granted',
      notifications: 'granted',
    },
    permissionPromptResult: 'granted',
    isLocationPrecise: true,
    isLocationEnabled: true,
    position: {lat: 47.3769, lon: 8.5417, accuracyM: 6},
    openableSchemes: ['https', 'http'],
    incomingUrl: null,
    openedUrls: [],
    sharedContents: [],
    clipboardText: '',
    hapticFeedbacks: [],
    ...overrides,
  }));
}
