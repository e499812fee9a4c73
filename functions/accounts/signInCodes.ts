import {randomInt, randomUUID, timingSafeEqual} from 'node:crypto';
import {Timestamp} from 'firebase-admin/firestore';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  type CodeChannel,
} from '@/domain/accounts/signInSchemas';
import type {Dependencies} from '../dependencies';
import {HttpError} from '../http/httpError';
import {computeKeyedHash} from './computeKeyedHash';

export const SIGN_IN_CODES_PATH = 'signInCodes';
const MAX_ATTEMPT_COUNT = 5;

export interface CodeRecipient {
  channel: CodeChannel;
  recipient: string;
}

interface StoredCode extends CodeRecipient {
  codeHash: string;
  attemptCount: number;
  expiresAt: Timestamp;
}

/** The code works only together with `challengeId`, so a stranger cannot use up its attempts. */
export async function createSignInCode(
  {firestore, clock, signInSecret}: Dependencies,
  {channel, recipient}: CodeRecipient,
): Promise<{challengeId: string; code: string}> {
  const challengeId = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await firestore.doc(`${SIGN_IN_CODES_PATH}/${challengeId}`).create({
    channel,
    recipient,
    codeHash: computeKeyedHash(signInSecret, challengeId, code),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(clock.getTime() + CODE_LIFETIME_MINUTES * 60_000),
  } satisfies StoredCode);
  return {challengeId, code};
}

/** Returns the recipient that `code` proves, and deletes the code. */
export async function redeemSignInCode(
  {firestore, clock, signInSecret}: Dependencies,
  challengeId: string,
  code: string,
): Promise<CodeRecipient> {
  const document = firestore.doc(`${SIGN_IN_CODES_PATH}/${challengeId}`);
  const codeHash = Buffer.from(computeKeyedHash(signInSecret, challengeId, code));
  const redeemed = await firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(document)).data() as StoredCode | undefined;
    if (
      !stored ||
      stored.expiresAt.toMillis() <= clock.getTime() ||
      stored.attemptCount >= MAX_ATTEMPT_COUNT
    ) {
      throw new HttpError(400, 'code-expired', `Challenge ${challengeId} is expired or used up`);
    }
    if (timingSafeEqual(codeHash, Buffer.from(stored.codeHash))) {
      transaction.delete(document);
      return stored;
    }
    // Throwing here would roll the count back.
    transaction.update(document, {attemptCount: stored.attemptCount + 1});
    return null;
  });
  if (!redeemed) {
    throw new HttpError(400, 'code-incorrect', `code does not match challenge ${challengeId}`);
  }
  return redeemed;
}
