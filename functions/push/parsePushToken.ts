import type {PushSubscription} from 'web-push';
import {object, string} from 'yup';
import {isPublicHttpsUrl} from './isPublicHttpsUrl';

const WEB_PUSH_PREFIX = 'webpush:';

export type PushTarget =
  {transport: 'apns'; deviceToken: string} | {transport: 'webPush'; subscription: PushSubscription};

const apnsTokenSchema = string()
  .matches(/^apns:[0-9a-f]{64,200}$/i, 'token must be apns:<hexadecimal> or webpush:<JSON>')
  .required();

const subscriptionSchema = object({
  endpoint: string()
    .required()
    .test('public', 'endpoint must be a public HTTPS URL', isPublicHttpsUrl),
  // URL-safe Base64 of a 65-byte P-256 point and of a 16-byte secret (RFC 8291).
  keys: object({
    p256dh: string()
      .matches(/^[\w-]{87}=?$/)
      .required(),
    auth: string()
      .matches(/^[\w-]{22}(==)?$/)
      .required(),
  }),
})
  .json()
  .required();

/** Throws a `ValidationError` for a malformed token, or a Web Push endpoint that is not public. */
export function parsePushToken(token: string): PushTarget {
  if (token.startsWith(WEB_PUSH_PREFIX)) {
    const subscription = subscriptionSchema.validateSync(token.slice(WEB_PUSH_PREFIX.length));
    return {transport: 'webPush', subscription};
  }
  const [, deviceToken] = apnsTokenSchema.validateSync(token).split(':');
  return {transport: 'apns', deviceToken};
}
