import {randomBytes} from 'node:crypto';
import type {UserRecord} from 'firebase-admin/auth';
import type {CoreDependencies} from '../coreDependencies';
import {queryPasskeys} from './passkeyStore';
import type {CodeRecipient} from './signInCodes';

/** Anyone can sign up with another person's address, so its proven owner evicts them. */
async function revokeUnverifiedAccess(
  {auth, firestore}: CoreDependencies,
  {uid, providerData}: UserRecord,
): Promise<void> {
  const providersToUnlink = providerData
    .map(({providerId}) => providerId)
    .filter(providerId => providerId !== 'password');
  await auth.updateUser(uid, {password: randomBytes(32).toString('base64url'), providersToUnlink});
  // A phone account can add a passkey first and link an unverified address afterwards.
  const {docs: passkeys} = await queryPasskeys(firestore, uid).get();
  await Promise.all(passkeys.map(passkey => passkey.ref.delete()));
  await auth.revokeRefreshTokens(uid);
  // Last, so that the next code repeats the revocation if a step above fails.
  await auth.updateUser(uid, {emailVerified: true});
}

async function resolveEmailUser(dependencies: CoreDependencies, email: string): Promise<string> {
  const {auth} = dependencies;
  const user = (await auth.getUsers([{email}])).users.at(0);
  if (!user) {
    return (await auth.createUser({email, emailVerified: true})).uid;
  }
  if (!user.emailVerified) {
    await revokeUnverifiedAccess(dependencies, user);
  }
  return user.uid;
}

/**
 * The app never links an address to a phone account. One that has an address may have passed to
 * that address's owner through a password reset, so the number no longer opens it.
 */
async function resolvePhoneUser({auth}: CoreDependencies, phoneNumber: string): Promise<string> {
  const user = (await auth.getUsers([{phoneNumber}])).users.at(0);
  if (user && user.email === undefined) {
    return user.uid;
  }
  if (user) {
    await auth.updateUser(user.uid, {phoneNumber: null});
  }
  return (await auth.createUser({phoneNumber})).uid;
}

/** Returns the id of the account of a recipient who proved their address, creating it if needed. */
export function resolveProvenUser(
  dependencies: CoreDependencies,
  {channel, recipient}: CodeRecipient,
): Promise<string> {
  return channel === 'email'
    ? resolveEmailUser(dependencies, recipient)
    : resolvePhoneUser(dependencies, recipient);
}
