import type {Account} from '@/domain/accounts/account';
import type {CoreDependencies} from '../coreDependencies';
import {listPasskeys} from './passkeyStore';
import {loadOrCreateProfile} from './profileStore';

export async function loadAccount(
  dependencies: CoreDependencies,
  userId: string,
): Promise<Account> {
  const [user, profile, passkeys] = await Promise.all([
    dependencies.auth.getUser(userId),
    loadOrCreateProfile(dependencies, userId),
    listPasskeys(dependencies.firestore, userId),
  ]);
  return {
    profile,
    passkeys,
    contact: user.email ?? user.phoneNumber ?? profile.handle,
    isVerified: user.emailVerified || user.email === undefined,
  };
}
