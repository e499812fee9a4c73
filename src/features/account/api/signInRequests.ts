import {
  createUserWithEmailAndPassword,
  OAuthProvider,
  sendEmailVerification,
  signInWithCredential,
  updateProfile,
  type UserCredential,
} from 'firebase/auth';
import type {AppContainer} from '@/shared/container/appContainer';
import type {OAuthProviderId} from '@/shared/services/accountServices';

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
