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

/** Returns the id of the account of a recipient who proved their address, creating it if needed. */
export async function resolveProvenUser(
  dependencies: CoreDependencies,
  {channel, recipient}: CodeRecipient,
): Promise<string> {
  const {auth} = dependencies;
  const isEmail = channel === 'email';
  const identifier = isEmail ? {email: recipient} : {phoneNumber: recipient};
  const user = (await auth.getUsers([identifier])).users.at(0);
  if (!user) {
    return (await auth.createUser({...identifier, emailVerified: isEmail})).uid;
  }
  if (isEmail && !user.emailVerified) {
    await revokeUnverifiedAccess(dependencies, user);
  }
  return user.uid;
}
