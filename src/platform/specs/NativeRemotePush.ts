import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

/**
 * APNs on iOS, and Web Push through a UnifiedPush distributor on Android.
 *
 * A message is the JSON `{id, title, body, url}`: the Web Push body on Android, and the custom keys
 * beside `aps` on iOS. While the app is not visible, the system or native code shows it as a
 * notification, whose tap opens `url` as a deep link.
 */
export interface Spec extends TurboModule {
  /** False on an Android phone without a distributor app. */
  isSupported(): Promise<boolean>;
  /**
   * Returns the APNs device token in hexadecimal, or the Web Push subscription as the JSON
   * `{endpoint, keys: {p256dh, auth}}`. iOS ignores `vapidPublicKey`. Rejects with the code
   * `registration_failed`, and stays pending while the push service is unreachable.
   */
  registerDevice(vapidPublicKey: string): Promise<string>;
  /** Shows `message` as if it had been pushed, for an Android phone without a distributor. */
  showNotification(message: string): Promise<void>;
  /** Returns the URL of the last tapped notification or link, once. Android uses an intent instead. */
  takeTappedUrl(): Promise<string | null>;
  /** Emitted when `takeTappedUrl` has a value. */
  readonly onTap: CodegenTypes.EventEmitter<void>;
  /** Emits a message that arrives while the app is visible. No notification is shown for it. */
  readonly onMessage: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('RemotePush');
