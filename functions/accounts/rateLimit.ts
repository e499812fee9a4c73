import type {Request} from 'express';
import {Timestamp} from 'firebase-admin/firestore';
import ipaddr from 'ipaddr.js';
import type {Dependencies} from '../dependencies';
import {HttpError} from '../http/httpError';
import {computeKeyedHash} from './computeKeyedHash';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowMs: number;
}

export const HOUR_MS = 3_600_000;

/** Reads from the end of `X-Forwarded-For`, because the caller chooses its first entries. */
function getCallerAddress({trustedProxyCount}: Dependencies, request: Request): string {
  const forwardedAddresses = request.get('X-Forwarded-For')?.split(',');
  return forwardedAddresses?.at(-trustedProxyCount)?.trim() ?? request.socket.remoteAddress ?? '';
}

/** Returns the caller's IPv4 address, or its IPv6 /64 network: one connection has all of that. */
export function getCallerNetwork(dependencies: Dependencies, request: Request): string {
  const text = getCallerAddress(dependencies, request);
  if (!ipaddr.IPv6.isValid(text)) {
    return text;
  }
  const address = ipaddr.IPv6.parse(text);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${text}/64`).toString();
}

/** Counts one request of `subject` in a fixed window, or throws a 429. */
export async function consumeRateLimit(
  {firestore, clock, signInSecret}: Dependencies,
  {name, maxRequestCount, windowMs}: RateLimit,
  subject: string,
): Promise<void> {
  const document = firestore.doc(`rateLimits/${computeKeyedHash(signInSecret, name, subject)}`);
  await firestore.runTransaction(async transaction => {
    const now = clock.getTime();
    const window = (await transaction.get(document)).data();
    if (!window || window.expiresAt.toMillis() <= now) {
      transaction.set(document, {requestCount: 1, expiresAt: Timestamp.fromMillis(now + windowMs)});
    } else if (window.requestCount < maxRequestCount) {
      transaction.update(document, {requestCount: window.requestCount + 1});
    } else {
      throw new HttpError(429, 'rate-limited', `Limit ${name} allows ${maxRequestCount} requests`);
    }
  });
}
