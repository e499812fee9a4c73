import type {Agent} from 'node:https';
import {sendNotification, type PushSubscription, type RequestOptions} from 'web-push';
import {PUSH_LIFETIME_S, SEND_TIMEOUT_MS, type PushSender} from './pushSender';

const GONE_STATUSES = [404, 410];

export function createWebPushSender(
  vapidDetails: RequestOptions['vapidDetails'],
  agent: Agent,
): PushSender<PushSubscription> {
  return {
    async send(subscription, payload) {
      try {
        await sendNotification(subscription, JSON.stringify(payload), {
          vapidDetails,
          agent,
          topic: payload.id,
          urgency: 'high',
          TTL: PUSH_LIFETIME_S,
          timeout: SEND_TIMEOUT_MS,
        });
        return 'sent';
      } catch (error) {
        if (GONE_STATUSES.includes((error as {statusCode: number}).statusCode)) {
          return 'gone';
        }
        throw error;
      }
    },
  };
}
