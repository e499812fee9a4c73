import type {Request} from 'express';
import type {Auth} from 'firebase-admin/auth';
import {HttpError} from './httpError';

const REJECTED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

/** Returns the id of the user whose ID token is in the Bearer header, or throws a 401. */
export async function requireUserId(auth: Auth, request: Request): Promise<string> {
  const idToken = /^Bearer (.+)$/.exec(request.get('Authorization') ?? '')?.[1];
  if (!idToken) {
    throw new HttpError(401, 'unauthenticated', 'The Authorization header has no Bearer token');
  }
  try {
    return (await auth.verifyIdToken(idToken, true)).uid;
  } catch (error) {
    const {code} = error as {code: string};
    if (REJECTED_TOKEN_CODES.includes(code)) {
      throw new HttpError(401, 'unauthenticated', `The ID token was rejected: ${code}`);
    }
    throw error;
  }
}

/** Like `requireUserId`, but returns null for a request without an Authorization header. */
export async function findUserId(auth: Auth, request: Request): Promise<string | null> {
  return request.get('Authorization') ? requireUserId(auth, request) : null;
}
