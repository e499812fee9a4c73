import type {Dependencies} from '../../functions/dependencies';
import {getProfilePath} from '@/domain/sync/firestorePaths';
import {TEST_LOGINS} from './testLogins';

export async function seedAccounts({auth, firestore}: Dependencies): Promise<void> {
  for (const {email, password, ...profile} of TEST_LOGINS) {
    const {users} = await auth.getUsers([{uid: profile.userId}]);
    if (users.length === 0) {
      await auth.createUser({uid: profile.userId, email, password, emailVerified: true});
    }
    await firestore.doc(getProfilePath(profile.userId)).set(profile);
  }
}
