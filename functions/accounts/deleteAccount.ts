import {getProfilePath} from '@/domain/sync/firestorePaths';
import type {Dependencies} from '../dependencies';
import {PASSKEY_CHALLENGES_PATH, queryPasskeys} from './passkeyStore';
import {HANDLES_PATH} from './profileStore';
import {SIGN_IN_CODES_PATH} from './signInCodes';

/** Removes what one topic keeps about a user outside `users/{userId}`. It must be repeatable. */
export type UserDataDeleter = (dependencies: Dependencies, userId: string) => Promise<void>;

/** Deletes the sign-in last, so that the user can repeat a deletion that failed part-way. */
export async function deleteAccount(
  dependencies: Dependencies,
  userId: string,
  deleters: UserDataDeleter[],
): Promise<void> {
  const {auth, firestore, mediaBucket} = dependencies;
  for (const deleteUserData of deleters) {
    await deleteUserData(dependencies, userId);
  }
  await firestore.recursiveDelete(firestore.doc(`users/${userId}`));
  await mediaBucket.removeAll(userId);

  const {email, phoneNumber} = await auth.getUser(userId);
  const queries = [
    queryPasskeys(firestore, userId),
    firestore.collection(PASSKEY_CHALLENGES_PATH).where('userId', '==', userId),
    firestore.collection(HANDLES_PATH).where('userId', '==', userId),
    firestore.collection(SIGN_IN_CODES_PATH).where('recipient', '==', email ?? phoneNumber ?? ''),
  ];
  const batch = firestore.batch().delete(firestore.doc(getProfilePath(userId)));
  for (const {docs} of await Promise.all(queries.map(query => query.get()))) {
    docs.forEach(document => batch.delete(document.ref));
  }
  await batch.commit();
  await auth.deleteUser(userId);
}
