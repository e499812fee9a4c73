import {randomBytes} from 'node:crypto';
import type {Auth, UserRecord} from 'firebase-admin/auth';
import type {CodeRecipient} from './signInCodes';

/** Anyone can sign up with another person's address, so its proven owner evicts them. */
async function revokeUnverifiedAccess(auth: Auth, {uid, providerData}: UserRecord): Promise<void> {
  const providersToUnlink = providerData
    .map(({providerId}) => providerId)
    .filter(providerId => providerId !== 'password');
  await auth.updateUser(uid, {password: randomBytes(32).toString('base64url'), providersToUnlink});
  await auth.revokeRefreshTokens(uid);
  // Last, so that the next code repeats the revocation if a step above fails.
  await auth.updateUser(uid, {emailVerified: true});
}

/** Returns the id of the account of a recipient who proved their address, creating it if needed. */
export async function resolveProvenUser(
  auth: Auth,
  {channel, recipient}: CodeRecipient,
): Promise<string> {
  const isEmail = channel === 'email';
  const identifier = isEmail ? {email: recipient} : {phoneNumber: recipient};
  const user = (await auth.getUsers([identifier])).users.at(0);
  if (!user) {
    return (await auth.createUser({...identifier, emailVerified: isEmail})).uid;
  }
  if (isEmail && !user.emailVerified) {
    await revokeUnverifiedAccess(auth, user);
  }
  return user.uid;
}
