import {createHmac} from 'node:crypto';

/** A plain hash of a six-digit code or an IP address would be reversed by enumeration. */
export function computeKeyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');
}
