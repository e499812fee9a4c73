import pTimeout from 'p-timeout';

const FIRESTORE_TIMEOUT_MS = 30_000;
export const MEDIA_TIMEOUT_MS = 120_000;

/** Firestore has no timeout of its own: without a connection some calls never settle. */
export function withFirestoreTimeout<T>(request: Promise<T>): Promise<T> {
  return pTimeout(request, {milliseconds: FIRESTORE_TIMEOUT_MS});
}

export function withMediaTimeout<T>(request: Promise<T>): Promise<T> {
  return pTimeout(request, {milliseconds: MEDIA_TIMEOUT_MS});
}
