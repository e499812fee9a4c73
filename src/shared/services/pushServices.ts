import type {PushPayload} from '@/domain/alerts/pushPayload';
import type {PermissionStatus, Unsubscribe} from './coreServices';

/** Android receives pushes through a UnifiedPush distributor app, and the phone has none. */
export class NoDistributorError extends Error {
  constructor() {
    super('No UnifiedPush distributor is installed');
  }
}

export interface PushService {
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves with the token that the functions send to. May reject with `NoDistributorError`. */
  registerDevice(): Promise<string>;
  /**
   * Receives the pushes that arrive in the foreground. The system shows the others, and a tap on
   * one reaches the app as a deep link.
   */
  onMessage(handler: (payload: PushPayload) => void): Unsubscribe;
}

export interface PushServices {
  push: PushService;
  /** Shows `payload` like a push that arrived in the background. */
  showLocalNotification(payload: PushPayload): Promise<void>;
}
