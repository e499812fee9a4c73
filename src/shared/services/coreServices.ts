import type {Auth} from 'firebase/auth';
import type {Firestore} from 'firebase/firestore';
import type {LatLon} from '@/domain/geo/coordinates';
import type {KeyValueStorage} from '@/shared/storage/keyValueStorage';
import type {PlatformComponents} from './platformComponents';

export type Unsubscribe = () => void;

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
}

export interface NetworkState {
  isOnline: boolean;
  isWifi: boolean;
}

export interface Network {
  /** Calls `listener` with the current state, and again on every change. */
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

export interface Lifecycle {
  /** Calls `listener` with the current state, and again on every change. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export type PermissionName = 'location' | 'backgroundLocation' | 'camera' | 'notifications';

/** `requestable` can show the system prompt; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  /** False when the user granted only approximate location. */
  isLocationPrecise(): Promise<boolean>;
  /** False when location services are off for the whole phone. */
  isLocationEnabled(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface Position extends LatLon {
  accuracyM: number;
}

/** Foreground position. Both methods need the `location` permission. */
export interface Geolocation {
  getPosition(): Promise<Position>;
  watchPosition(onPosition: (position: Position) => void, onError: () => void): Unsubscribe;
}

/** App storage. A `path` is relative to it, because the iOS container moves on update. */
export interface Files {
  /** Returns a URI that an image component or the share sheet can open. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  /** Creates parent directories and replaces an existing file, as does `copy`. */
  write(path: string, contents: string, encoding: 'utf8' | 'base64'): Promise<void>;
  copy(sourceUri: string, path: string): Promise<void>;
  read(uri: string, encoding: 'utf8' | 'base64'): Promise<string>;
  /** Removes a file or a directory, if it exists. */
  remove(path: string): Promise<void>;
}

export type ShareContent =
  | {kind: 'text'; title: string; message: string}
  | {kind: 'files'; title: string; uris: string[]; mimeType: string};

export interface ShareSheet {
  /** Resolves when the sheet closes. */
  open(content: ShareContent): Promise<'shared' | 'dismissed'>;
  copyText(text: string): void;
}

export interface Links {
  /** Rejects when no app can open `url`. */
  open(url: string): Promise<void>;
  /** Returns the link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface Haptics {
  trigger(feedback: 'selection' | 'impact' | 'success' | 'warning'): void;
}

export interface DeviceDetails {
  appVersion: string;
  buildNumber: string;
  model: string;
  systemName: string;
  systemVersion: string;
  freeDiskByteCount: number;
}

export interface CoreServices {
  /** The base URL of the HTTP function, without a trailing slash. */
  publicBaseUrl: string;
  auth: Auth;
  firestore: Firestore;
  clock: Clock;
  storage: KeyValueStorage;
  files: Files;
  network: Network;
  lifecycle: Lifecycle;
  permissions: Permissions;
  geolocation: Geolocation;
  share: ShareSheet;
  links: Links;
  haptics: Haptics;
  getDeviceDetails(): Promise<DeviceDetails>;
  /** Applies the theme setting to system UI, such as the keyboard and pickers. */
  setNativeTheme(theme: 'system' | 'light' | 'dark'): void;
  components: PlatformComponents;
}
