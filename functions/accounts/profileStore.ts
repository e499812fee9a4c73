import {randomInt} from 'node:crypto';
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {displayNameSchema, type Profile} from '@/domain/accounts/profile';
import {buildSearchPrefixes} from '@/domain/friends/profileSearch';
import {getProfilePath} from '@/domain/sync/firestorePaths';
import type {CoreDependencies} from '../coreDependencies';
import {toProfile} from '../friends/profiles';
import {HttpError} from '../http/httpError';

export const HANDLES_PATH = 'handles';
const DEFAULT_DISPLAY_NAME = 'Traveller';

/** `handles/{handle}` names the handle's user, which makes the handle unique. */
async function writeProfile(
  firestore: Firestore,
  transaction: Transaction,
  profile: Profile,
  previousHandle: string | undefined,
): Promise<void> {
  const {userId, handle} = profile;
  const handles = firestore.collection(HANDLES_PATH);
  const claim = await transaction.get(handles.doc(handle));
  if (claim.exists && claim.get('userId') !== userId) {
    throw new HttpError(409, 'handle-taken', `handle ${handle} belongs to another user`);
  }
  if (previousHandle && previousHandle !== handle) {
    transaction.delete(handles.doc(previousHandle));
  }
  transaction.set(claim.ref, {userId});
  transaction.set(firestore.doc(getProfilePath(userId)), {
    ...profile,
    searchPrefixes: buildSearchPrefixes(profile),
  });
}

export function saveProfile(firestore: Firestore, profile: Profile): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const previous = await transaction.get(firestore.doc(getProfilePath(profile.userId)));
    await writeProfile(firestore, transaction, profile, previous.get('handle'));
  });
}

/** Others can search profiles, so the default reveals nothing of the e-mail address. */
export async function loadOrCreateProfile(
  {auth, firestore}: CoreDependencies,
  userId: string,
): Promise<Profile> {
  const document = firestore.doc(getProfilePath(userId));
  const existing = await document.get();
  if (existing.exists) {
    return toProfile(existing);
  }
  const {displayName} = await auth.getUser(userId);
  const profile = {
    userId,
    displayName: await displayNameSchema.validate(displayName).catch(() => DEFAULT_DISPLAY_NAME),
    handle: `traveller${randomInt(1e7, 1e8)}`,
  };
  return firestore.runTransaction(async transaction => {
    const concurrent = await transaction.get(document);
    if (concurrent.exists) {
      return toProfile(concurrent);
    }
    await writeProfile(firestore, transaction, profile, undefined);
    return profile;
  });
}
