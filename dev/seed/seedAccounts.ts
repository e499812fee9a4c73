import {saveProfile} from '../../functions/accounts/profileStore';
import type {Dependencies} from '../../functions/dependencies';
import {TEST_LOGINS} from './testLogins';

export async function seedAccounts({auth, firestore}: Dependencies): Promise<void> {
  for (const {email, password, ...profile} of TEST_LOGINS) {
    const {users} = await auth.getUsers([{uid: profile.userId}]);
    if (users.length === 0) {
      await auth.createUser({uid: profile.userId, email, password, emailVerified: true});
    }
    await saveProfile(firestore, profile);
  }
}
