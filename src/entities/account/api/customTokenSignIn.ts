import type {PublicKeyCredentialRequestOptionsJSON} from '@simplewebauthn/browser';
import type {AxiosInstance} from 'axios';
import {signInWithCustomToken, type Auth, type UserCredential} from 'firebase/auth';
import type {CodeChannel} from '@/domain/accounts/signInSchemas';
import type {Passkeys} from '@/shared/services/accountServices';

/** The part of the app's container that the web viewer has as well. */
export interface SignInContext {
  publicApi: AxiosInstance;
  services: {auth: Auth; passkeys: Omit<Passkeys, 'create'>};
}

export interface CodeChallenge {
  challengeId: string;
  channel: CodeChannel;
  recipient: string;
}

export async function fetchHasPhoneCodes({publicApi}: SignInContext): Promise<boolean> {
  return (await publicApi.get('/sign-in/methods')).data.hasPhoneCodes;
}

export async function requestCode(
  {publicApi}: SignInContext,
  channel: CodeChannel,
  recipient: string,
): Promise<CodeChallenge> {
  const {data} = await publicApi.post('/sign-in/codes', {channel, recipient});
  return {challengeId: data.challengeId, channel, recipient};
}

export async function signInWithCode(
  {publicApi, services}: SignInContext,
  challengeId: string,
  code: string,
): Promise<UserCredential> {
  const {data} = await publicApi.post('/sign-in/codes/verify', {challengeId, code});
  return signInWithCustomToken(services.auth, data.customToken);
}

/** Resolves with null when the user cancels. */
export async function signInWithPasskey({
  publicApi,
  services,
}: SignInContext): Promise<UserCredential | null> {
  const {
    data: {challengeId, options},
  } = await publicApi.post<{challengeId: string; options: PublicKeyCredentialRequestOptionsJSON}>(
    '/sign-in/passkeys/options',
  );
  const credential = await services.passkeys.get(options);
  if (!credential) {
    return null;
  }
  const {data} = await publicApi.post('/sign-in/passkeys/verify', {challengeId, credential});
  return signInWithCustomToken(services.auth, data.customToken);
}
