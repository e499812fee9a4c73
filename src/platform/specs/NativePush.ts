import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

/**
 * Registers with APNs on iOS and with the UnifiedPush connector on Android.
 *
 * A payload is the JSON text of `{id, title, body, url}`. On Android it is the decrypted content of
 * the message. On iOS it is the string under the `payload` key of the notification's `userInfo`.
 *
 * A push that arrives in the foreground is emitted and not shown. Otherwise iOS shows it, and on
 * Android the push service shows it as `showNotification` does, without JavaScript.
 */
export interface Spec extends TurboModule {
  /**
   * Resolves with `apns:<hexadecimal device token>` on iOS, which ignores `vapidPublicKey`, and with
   * `webpush:{"endpoint":…,"keys":{"p256dh":…,"auth":…}}` on Android. It is called on every launch,
   * and shows no permission prompt. Rejects with the code `no_distributor` when Android has no
   * UnifiedPush distributor, and otherwise with `registration_failed`.
   */
  register(vapidPublicKey: string): Promise<string>;
  /** Shows a notification with sound, replacing an earlier one with the same `id`. */
  showNotification(payload: string): Promise<void>;
  /**
   * Returns the payload of the last tapped notification once, and then null. It is always null on
   * Android, where a tap opens the payload's `url` in this app with an `ACTION_VIEW` intent.
   */
  takeTappedPayload(): Promise<string | null>;
  /** Emitted when `takeTappedPayload` has a payload. */
  readonly onTap: CodegenTypes.EventEmitter<void>;
  /** Emits the payload of a push that arrived in the foreground. */
  readonly onMessage: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Push');
