import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import {Router} from 'express';
import type {Account} from '@/domain/accounts/account';
import {
  passkeyIdSchema,
  passkeyRegistrationSchema,
  passkeyVerificationSchema,
} from '@/domain/accounts/signInSchemas';
import type {Dependencies} from '../dependencies';
import {requireUserId} from '../http/authenticate';
import {HttpError} from '../http/httpError';
import {loadAccount} from './loadAccount';
import {consumeChallenge, PASSKEYS_PATH, saveChallenge, type StoredPasskey} from './passkeyStore';
import {consumeRateLimit, getCallerNetwork, HOUR_MS} from './rateLimit';

const CHALLENGE_LIMIT = {name: 'passkeyChallenges', maxRequestCount: 120, windowMs: HOUR_MS};

/** The library reports a bad response either by throwing or by `verified: false`. */
async function requireVerified<T extends {verified: boolean}>(
  verification: Promise<T>,
): Promise<T & {verified: true}> {
  const result = await verification.catch((error: Error) => {
    throw new HttpError(400, 'passkey-rejected', error.message);
  });
  if (!result.verified) {
    throw new HttpError(400, 'passkey-rejected', 'The signature of credential is invalid');
  }
  return result as T & {verified: true};
}

export function createPasskeyRouter(dependencies: Dependencies): Router {
  const {auth, firestore, clock, passkeyRelyingParty} = dependencies;
  const rpID = passkeyRelyingParty.id;
  const relyingParty = {expectedRPID: rpID, expectedOrigin: passkeyRelyingParty.origins};
  const passkeys = firestore.collection(PASSKEYS_PATH);
  const router = Router();

  /** Without this check, whoever signs up with another person's address could keep a way back in. */
  async function loadVerifiedAccount(userId: string): Promise<Account> {
    const account = await loadAccount(dependencies, userId);
    if (!account.isVerified) {
      throw new HttpError(403, 'unverified', 'A passkey needs a verified e-mail or phone number');
    }
    return account;
  }

  async function loadEmail(userId: string): Promise<string | null> {
    return (await auth.getUser(userId)).email ?? null;
  }

  router.post('/account/passkeys/options', async (request, response) => {
    const userId = await requireUserId(auth, request);
    const account = await loadVerifiedAccount(userId);
    await consumeRateLimit(dependencies, CHALLENGE_LIMIT, userId);
    const options = await generateRegistrationOptions({
      rpID,
      rpName: 'Wayvolt',
      userID: new TextEncoder().encode(userId),
      userName: account.contact,
      userDisplayName: account.profile.displayName,
      excludeCredentials: account.passkeys.map(({id}) => ({id})),
      authenticatorSelection: {residentKey: 'required', userVerification: 'required'},
    });
    const challengeId = await saveChallenge(dependencies, options.challenge, userId);
    response.json({challengeId, options});
  });

  router.post('/account/passkeys', async (request, response) => {
    const userId = await requireUserId(auth, request);
    const body = await passkeyRegistrationSchema.validate(request.body);
    await loadVerifiedAccount(userId);
    const expectedChallenge = await consumeChallenge(dependencies, body.challengeId, userId);
    const {registrationInfo} = await requireVerified(
      verifyRegistrationResponse({
        ...relyingParty,
        expectedChallenge,
        response: body.credential as RegistrationResponseJSON,
      }),
    );
    const {id, publicKey, counter} = registrationInfo.credential;
    await passkeys.doc(id).create({
      id,
      userId,
      email: await loadEmail(userId),
      counter,
      publicKey: Buffer.from(publicKey).toString('base64url'),
      deviceName: body.deviceName,
      createdAt: clock.getTime(),
    } satisfies StoredPasskey);
    response.status(204).end();
  });

  router.delete('/account/passkeys/:passkeyId', async (request, response) => {
    const userId = await requireUserId(auth, request);
    const passkeyId = await passkeyIdSchema.validate(request.params.passkeyId);
    const passkey = await passkeys.doc(passkeyId).get();
    if (passkey.get('userId') !== userId) {
      throw new HttpError(404, 'not-found', `The user has no passkey with id ${passkeyId}`);
    }
    await passkey.ref.delete();
    response.status(204).end();
  });

  router.post('/sign-in/passkeys/options', async (request, response) => {
    await consumeRateLimit(dependencies, CHALLENGE_LIMIT, getCallerNetwork(dependencies, request));
    const options = await generateAuthenticationOptions({rpID, userVerification: 'required'});
    const challengeId = await saveChallenge(dependencies, options.challenge, null);
    response.json({challengeId, options});
  });

  router.post('/sign-in/passkeys/verify', async (request, response) => {
    const {challengeId, credential} = await passkeyVerificationSchema.validate(request.body);
    const expectedChallenge = await consumeChallenge(dependencies, challengeId, null);
    const snapshot = await passkeys.doc(credential.id).get();
    const passkey = snapshot.data() as StoredPasskey | undefined;
    if (!passkey) {
      throw new HttpError(400, 'passkey-rejected', 'credential.id is not registered');
    }
    // An account whose address changed may have passed to the owner of the new address.
    if (passkey.email !== undefined && passkey.email !== (await loadEmail(passkey.userId))) {
      throw new HttpError(400, 'passkey-rejected', 'credential.id belongs to an earlier address');
    }
    const {authenticationInfo} = await requireVerified(
      verifyAuthenticationResponse({
        ...relyingParty,
        expectedChallenge,
        response: credential as unknown as AuthenticationResponseJSON,
        credential: {...passkey, publicKey: Buffer.from(passkey.publicKey, 'base64url')},
      }),
    );
    await snapshot.ref.update({counter: authenticationInfo.newCounter});
    response.json({customToken: await auth.createCustomToken(passkey.userId)});
  });

  return router;
}
