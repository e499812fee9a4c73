import type {DocumentReference, Firestore, Query, Transaction} from 'firebase-admin/firestore';
import {
  applyFriendAction,
  createEmptyFriendship,
  getRelation,
  type FriendAction,
  type Friendship,
  type Relation,
} from '@/domain/friends/friendship';
import {MAX_FRIENDS} from '@/domain/limits';
import {HttpError} from '../http/httpError';

function getFriendshipDocument(
  firestore: Firestore,
  userId: string,
  otherId: string,
): DocumentReference {
  return firestore.collection('friendships').doc([userId, otherId].sort().join('~'));
}

export function queryFriendships(firestore: Firestore, userId: string): Query {
  return firestore.collection('friendships').where('userIds', 'array-contains', userId);
}

export async function loadRelation(
  firestore: Firestore,
  viewerId: string,
  otherId: string,
): Promise<Relation> {
  const snapshot = await getFriendshipDocument(firestore, viewerId, otherId).get();
  return snapshot.exists ? getRelation(snapshot.data() as Friendship, viewerId) : 'none';
}

/** Returns the relation to each user with whom `viewerId` has a friendship, request or block. */
export async function loadRelations(
  firestore: Firestore,
  viewerId: string,
): Promise<Map<string, Relation>> {
  const {docs} = await queryFriendships(firestore, viewerId).get();
  return new Map(
    docs
      .map(doc => doc.data() as Friendship)
      .map(friendship => [
        friendship.userIds.find(id => id !== viewerId)!,
        getRelation(friendship, viewerId),
      ]),
  );
}

async function assertBelowFriendLimit(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  errorCode: string,
): Promise<void> {
  const friends = queryFriendships(firestore, userId).where('state', '==', 'accepted');
  if ((await transaction.get(friends.count())).data().count >= MAX_FRIENDS) {
    throw new HttpError(409, errorCode, `User ${userId} already has ${MAX_FRIENDS} friends`);
  }
}

/** Applies `action` and returns the resulting relation as `actorId` sees it. */
export function changeFriendship(
  firestore: Firestore,
  actorId: string,
  otherId: string,
  action: FriendAction,
): Promise<Relation> {
  const document = getFriendshipDocument(firestore, actorId, otherId);
  return firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(document)).data() as Friendship | undefined;
    const before = stored ?? createEmptyFriendship(actorId, otherId);
    const after = applyFriendAction(before, actorId, action);
    if (after.state !== before.state && after.state !== 'none') {
      await assertBelowFriendLimit(firestore, transaction, actorId, 'friend-limit');
      await assertBelowFriendLimit(firestore, transaction, otherId, 'other-friend-limit');
    }
    if (after.state === 'none' && after.blockerIds.length === 0) {
      transaction.delete(document);
    } else {
      transaction.set(document, after);
    }
    return getRelation(after, actorId);
  });
}
