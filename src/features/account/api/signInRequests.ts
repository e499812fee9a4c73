import type {PublicKeyCredentialRequestOptionsJSON} from '@simplewebauthn/browser';
import {
  createUserWithEmailAndPassword,
  OAuthProvider,
  sendEmailVerification,
  signInWithCredential,
  signInWithCustomToken,
  updateProfile,
  type UserCredential,
} from 'firebase/auth';
import type {CodeChannel} from '@/domain/accounts/signInSchemas';
import type {AppContainer} from '@/shared/container/appContainer';
import type {OAuthProviderId} from '@/shared/services/accountServices';

export interface CodeChallenge {
  challengeId: string;
  channel: CodeChannel;
  recipient: string;
}

export async function fetchHasPhoneCodes({publicApi}: AppContainer): Promise<boolean> {
  return (await publicApi.get('/sign-in/methods')).data.hasPhoneCodes;
}

export async function signUpWithPassword(
  {services}: AppContainer,
  {displayName, email, password}: {displayName: string; email: string; password: string},
): Promise<UserCredential> {
  const credential = await createUserWithEmailAndPassword(services.auth, email, password);
  // The account exists by now, and the Account screen offers both steps again.
  await Promise.allSettled([
    updateProfile(credential.user, {displayName}),
    sendEmailVerification(credential.user),
  ]);
  return credential;
}

export async function requestCode(
  {publicApi}: AppContainer,
  channel: CodeChannel,
  recipient: string,
): Promise<CodeChallenge> {
  const {data} = await publicApi.post('/sign-in/codes', {channel, recipient});
  return {challengeId: data.challengeId, channel, recipient};
}

export async function signInWithCode(
  {publicApi, services}: AppContainer,
  challengeId: string,
  code: string,
): Promise<UserCredential> {
  const {data} = await publicApi.post('/sign-in/codes/verify', {challengeId, code});
  return signInWithCustomToken(services.auth, data.customToken);
}

/** Resolves with null when the user cancels. */
export async function signInWithOAuth(
  {services}: AppContainer,
  providerId: OAuthProviderId,
): Promise<UserCredential | null> {
  const identity = await services.oauth.authorize(providerId);
  if (!identity) {
    return null;
  }
  const {idToken, rawNonce, displayName} = identity;
  const credential = await signInWithCredential(
    services.auth,
    new OAuthProvider(providerId).credential({idToken, rawNonce}),
  );
  if (displayName && !credential.user.displayName) {
    await updateProfile(credential.user, {displayName});
  }
  return credential;
}

/** Resolves with null when the user cancels. */
export async function signInWithPasskey({
  publicApi,
  services,
}: AppContainer): Promise<UserCredential | null> {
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
