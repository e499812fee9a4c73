import {randomUUID} from 'node:crypto';
import {Timestamp, type Firestore, type Query} from 'firebase-admin/firestore';
import type {PasskeySummary} from '@/domain/accounts/account';
import type {CoreDependencies} from '../coreDependencies';
import {HttpError} from '../http/httpError';

export const PASSKEYS_PATH = 'passkeys';
export const PASSKEY_CHALLENGES_PATH = 'passkeyChallenges';
const CHALLENGE_LIFETIME_MS = 5 * 60_000;

/** Stored at `passkeys/{credential id}`. */
export interface StoredPasskey extends PasskeySummary {
  userId: string;
  /** The account's address at registration, or null for a phone account. Version 1.0 stored none. */
  email?: string | null;
  /** The COSE key in base64url. */
  publicKey: string;
  counter: number;
}

export function queryPasskeys(firestore: Firestore, userId: string): Query {
  return firestore.collection(PASSKEYS_PATH).where('userId', '==', userId);
}

export async function listPasskeys(
  firestore: Firestore,
  userId: string,
): Promise<PasskeySummary[]> {
  const {docs} = await queryPasskeys(firestore, userId)
    .select('id', 'deviceName', 'createdAt')
    .get();
  return docs
    .map(document => document.data() as PasskeySummary)
    .sort((first, second) => first.createdAt - second.createdAt);
}

/** Returns the challenge's id. `userId` is the registering user, or null for a sign-in. */
export async function saveChallenge(
  {firestore, clock}: CoreDependencies,
  challenge: string,
  userId: string | null,
): Promise<string> {
  const challengeId = randomUUID();
  const expiresAt = Timestamp.fromMillis(clock.getTime() + CHALLENGE_LIFETIME_MS);
  await firestore
    .doc(`${PASSKEY_CHALLENGES_PATH}/${challengeId}`)
    .create({challenge, userId, expiresAt});
  return challengeId;
}

/** Returns the challenge and deletes it, so that a signed response cannot be replayed. */
export function consumeChallenge(
  {firestore, clock}: CoreDependencies,
  challengeId: string,
  userId: string | null,
): Promise<string> {
  const document = firestore.doc(`${PASSKEY_CHALLENGES_PATH}/${challengeId}`);
  return firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(document)).data();
    if (stored?.userId !== userId || stored.expiresAt.toMillis() <= clock.getTime()) {
      throw new HttpError(400, 'passkey-rejected', `Challenge ${challengeId} is expired or used`);
    }
    transaction.delete(document);
    return stored.challenge;
  });
}
