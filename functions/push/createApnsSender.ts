import {Notification, type Provider} from '@parse/node-apn';
import {PUSH_LIFETIME_S, type PushSender} from './pushSender';

const GONE_REASONS = ['Unregistered', 'ExpiredToken', 'BadDeviceToken'];

export function createApnsSender(provider: Provider, bundleId: string): PushSender {
  return {
    async send(deviceToken, payload) {
      const notification = new Notification({
        topic: bundleId,
        pushType: 'alert',
        collapseId: payload.id,
        expiry: Math.floor(Date.now() / 1000) + PUSH_LIFETIME_S,
        alert: {title: payload.title, body: payload.body},
        sound: 'default',
        payload,
      });
      const [failure] = (await provider.send(notification, deviceToken)).failed;
      if (!failure) {
        return 'sent';
      }
      const reason = failure.response?.reason ?? String(failure.error?.message);
      if (GONE_REASONS.includes(reason)) {
        return 'gone';
      }
      throw new Error(`APNs did not accept push ${payload.id}: ${reason}`);
    },
  };
}
