import {Router} from 'express';
import type {Profile} from '@/domain/accounts/profile';
import {friendActionRequestSchema, type Person, type Relation} from '@/domain/friends/friendship';
import {peopleSearchRequestSchema} from '@/domain/friends/profileSearch';
import {documentIdSchema} from '@/domain/sharing/requests';
import {loadOrCreateProfile} from '../accounts/profileStore';
import type {CoreDependencies} from '../coreDependencies';
import {requireUserId} from '../http/authenticate';
import {HttpError} from '../http/httpError';
import {changeFriendship, loadRelation, loadRelations} from './friendships';
import {loadProfiles, searchProfiles} from './profiles';

/** Omits a user who blocked the viewer, exactly as if the account did not exist. */
function toPeople(profile: Profile, relation: Relation): Person[] {
  return relation === 'blockedByOther' ? [] : [{...profile, relation}];
}

export function createFriendRouter(dependencies: CoreDependencies): Router {
  const {auth, firestore} = dependencies;
  const router = Router();

  router.get('/friends', async (request, response) => {
    const userId = await requireUserId(auth, request);
    const relations = await loadRelations(firestore, userId);
    const ownProfile = await loadOrCreateProfile(dependencies, userId);
    const profiles = await loadProfiles(firestore, [...relations.keys()]);
    const people = profiles
      .flatMap(profile => toPeople(profile, relations.get(profile.userId)!))
      .sort((first, second) => first.displayName.localeCompare(second.displayName));
    response.json({profile: ownProfile, people});
  });

  router.post('/friends/search', async (request, response) => {
    const userId = await requireUserId(auth, request);
    const {text} = await peopleSearchRequestSchema.validate(request.body);
    const profiles = await searchProfiles(firestore, text);
    const people = await Promise.all(
      profiles
        .filter(profile => profile.userId !== userId)
        .map(async profile =>
          toPeople(profile, await loadRelation(firestore, userId, profile.userId)),
        ),
    );
    response.json({people: people.flat()});
  });

  router.post('/friends/:otherId/actions', async (request, response) => {
    const userId = await requireUserId(auth, request);
    const otherId = await documentIdSchema.label('otherId').validate(request.params.otherId);
    const {action} = await friendActionRequestSchema.validate(request.body);
    const [profile] = otherId === userId ? [] : await loadProfiles(firestore, [otherId]);
    const relation = profile && (await changeFriendship(firestore, userId, otherId, action));
    if (!relation || (relation === 'blockedByOther' && action !== 'unblock')) {
      throw new HttpError(404, 'not-found', `No other user has the id ${otherId}`);
    }
    response.json({relation: relation === 'blockedByOther' ? 'none' : relation});
  });

  return router;
}
