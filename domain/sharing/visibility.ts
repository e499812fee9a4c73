import type {Relation} from '../friends/friendship';
import type {Visibility} from '../trips/trip';

/** Returns whether someone other than the owner may see a trip. A guest's `relation` is `none`. */
export function canViewTrip(visibility: Visibility, relation: Relation): boolean {
  if (relation === 'blocked' || relation === 'blockedByOther') {
    return false;
  }
  return visibility === 'public' || (visibility === 'friends' && relation === 'friend');
}
