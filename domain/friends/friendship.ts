import {object, string} from 'yup';
import type {Profile} from '../accounts/profile';

/** Everything between two users. One record per pair, so crossing requests cannot duplicate it. */
export interface Friendship {
  userIds: string[];
  state: 'none' | 'pending' | 'accepted';
  requesterId: string | null;
  blockerIds: string[];
}

/** How the other user relates to the viewer. `blockedByOther` never leaves the server. */
export type Relation = 'none' | 'outgoing' | 'incoming' | 'friend' | 'blocked' | 'blockedByOther';

export interface Person extends Profile {
  relation: Exclude<Relation, 'blockedByOther'>;
}

export interface FriendList {
  /** The viewer's own profile. */
  profile: Profile;
  people: Person[];
}

/** `remove` declines a request, cancels one or ends a friendship. */
const FRIEND_ACTIONS = ['request', 'accept', 'remove', 'block', 'unblock'] as const;
export type FriendAction = (typeof FRIEND_ACTIONS)[number];

export const friendActionRequestSchema = object({
  action: string().oneOf(FRIEND_ACTIONS).required(),
}).required();

export function createEmptyFriendship(userId: string, otherId: string): Friendship {
  return {userIds: [userId, otherId].sort(), state: 'none', requesterId: null, blockerIds: []};
}

export function getRelation(friendship: Friendship, viewerId: string): Relation {
  if (friendship.blockerIds.length > 0) {
    return friendship.blockerIds.includes(viewerId) ? 'blocked' : 'blockedByOther';
  }
  if (friendship.state === 'pending') {
    return friendship.requesterId === viewerId ? 'outgoing' : 'incoming';
  }
  return friendship.state === 'accepted' ? 'friend' : 'none';
}

/** Returns `friendship` after `actorId` takes `action`. An action that does not apply changes nothing. */
export function applyFriendAction(
  friendship: Friendship,
  actorId: string,
  action: FriendAction,
): Friendship {
  const relation = getRelation(friendship, actorId);
  const ended: Friendship = {...friendship, state: 'none', requesterId: null};
  const accepted: Friendship = {...friendship, state: 'accepted'};
  const otherBlockerIds = friendship.blockerIds.filter(id => id !== actorId);
  switch (action) {
    case 'request':
      if (relation === 'none') {
        return {...friendship, state: 'pending', requesterId: actorId};
      }
      return relation === 'incoming' ? accepted : friendship;
    case 'accept':
      return relation === 'incoming' ? accepted : friendship;
    case 'remove':
      return ended;
    case 'block':
      return {...ended, blockerIds: [...otherBlockerIds, actorId]};
    case 'unblock':
      return {...friendship, blockerIds: otherBlockerIds};
  }
}
