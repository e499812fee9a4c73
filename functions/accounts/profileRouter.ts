import {Router} from 'express';
import type {Session} from '@/domain/accounts/account';
import {profileFieldsSchema} from '@/domain/accounts/profile';
import {appleAuthorizationSchema} from '@/domain/accounts/signInSchemas';
import type {Dependencies} from '../dependencies';
import {requireUserId} from '../http/authenticate';
import {deleteAccount, type UserDataDeleter} from './deleteAccount';
import {loadAccount} from './loadAccount';
import {loadOrCreateProfile, saveProfile} from './profileStore';
import {revokeAppleGrant} from './revokeAppleGrant';

export function createProfileRouter(
  dependencies: Dependencies,
  deleters: UserDataDeleter[],
): Router {
  const {auth, firestore, clock} = dependencies;
  const router = Router();

  router.use('/account', (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  router.get('/account', async (request, response) => {
    response.json(await loadAccount(dependencies, await requireUserId(auth, request)));
  });

  router.get('/account/session', async (request, response) => {
    const profile = await loadOrCreateProfile(dependencies, await requireUserId(auth, request));
    response.json({profile, serverTime: clock.getTime()} satisfies Session);
  });

  router.put('/account/profile', async (request, response) => {
    const userId = await requireUserId(auth, request);
    const {displayName, handle} = await profileFieldsSchema.validate(request.body);
    const profile = {userId, displayName, handle};
    await saveProfile(firestore, profile);
    response.json(profile);
  });

  router.post('/account/apple-revocations', async (request, response) => {
    const userId = await requireUserId(auth, request);
    const authorization = await appleAuthorizationSchema.validate(request.body);
    await revokeAppleGrant(dependencies, userId, authorization);
    response.status(204).end();
  });

  router.delete('/account', async (request, response) => {
    await deleteAccount(dependencies, await requireUserId(auth, request), deleters);
    response.status(204).end();
  });

  return router;
}
