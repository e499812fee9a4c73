import type {DocumentSnapshot, Firestore} from 'firebase-admin/firestore';
import type {Profile} from '@/domain/accounts/profile';
import {MIN_SEARCH_LENGTH, toSearchPrefix} from '@/domain/friends/profileSearch';
import {getProfilePath} from '@/domain/sync/firestorePaths';

const MAX_SEARCH_RESULT_COUNT = 20;

/** Copies the public fields by name, so that a field added to the document stays on the server. */
export function toProfile(snapshot: DocumentSnapshot): Profile {
  return {
    userId: snapshot.id,
    displayName: snapshot.get('displayName'),
    handle: snapshot.get('handle'),
  };
}

/** Omits users who have no profile. */
export async function loadProfiles(firestore: Firestore, userIds: string[]): Promise<Profile[]> {
  if (userIds.length === 0) {
    return [];
  }
  const snapshots = await firestore.getAll(...userIds.map(id => firestore.doc(getProfilePath(id))));
  return snapshots.filter(snapshot => snapshot.exists).map(toProfile);
}

/** Returns the profile whose handle is `text`, then those whose name or handle starts with it. */
export async function searchProfiles(firestore: Firestore, text: string): Promise<Profile[]> {
  const prefix = toSearchPrefix(text);
  if (prefix.length < MIN_SEARCH_LENGTH) {
    return [];
  }
  const profiles = firestore.collection('profiles');
  const results = await Promise.all([
    profiles.where('handle', '==', text.trim().replace(/^@/, '').toLowerCase()).limit(1).get(),
    profiles.where('searchPrefixes', 'array-contains', prefix).limit(MAX_SEARCH_RESULT_COUNT).get(),
  ]);
  const snapshotsById = new Map(results.flatMap(({docs}) => docs.map(doc => [doc.id, doc])));
  return [...snapshotsById.values()].map(toProfile);
}
