import type {PushPayload} from '@/domain/alerts/pushPayload';
import type {PermissionStatus, Unsubscribe} from './coreServices';

/** The `code` of the error with which `registerDevice` rejects on Android without a distributor. */
export const NO_DISTRIBUTOR_CODE = 'no_distributor';

export interface PushMessage extends PushPayload {
  /** True for a notification that the user tapped, false for a push received in the foreground. */
  wasTapped: boolean;
}

export interface PushService {
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves with the token that the functions send to. */
  registerDevice(): Promise<string>;
  /** A tap that launched the app reaches the first handler. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

export interface LocalNotifications {
  show(payload: PushPayload): Promise<void>;
}

export interface PushServices {
  push: PushService;
  localNotifications: LocalNotifications;
}
