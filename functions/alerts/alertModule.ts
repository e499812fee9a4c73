import {Router} from 'express';
import {areaFieldsSchema} from '../../domain/alerts/areaSubscription';
import {alertRequestSchema, recordIdSchema} from '../../domain/alerts/connectorAlert';
import {pushDeviceSchema} from '../../domain/alerts/pushPayload';
import type {Dependencies} from '../dependencies';
import {requireUserId} from '../http/authenticate';
import {loadPushSender} from '../push/loadPushSender';
import {queryDevices, registerDevice, removeDevice} from '../push/pushDevices';
import {getOutbox} from '../push/pushOutbox';
import type {PushSender} from '../push/pushSender';
import {getAlertCollection, getAreaCollection, listNewestFirst} from './alertCollections';
import {cancelAlert, createAlert} from './connectorAlerts';
import {saveArea} from './saveArea';

export interface AlertDependencies {
  pushSender: PushSender;
}

export function loadAlertDependencies(environment: NodeJS.ProcessEnv): AlertDependencies {
  return {pushSender: loadPushSender(environment)};
}

export function createAlertRouter(dependencies: Dependencies): Router {
  const {auth, firestore} = dependencies;
  const router = Router();

  router.get('/alerts', async (request, response) => {
    const alerts = getAlertCollection(firestore, await requireUserId(auth, request));
    response.set('Cache-Control', 'no-store').json(await listNewestFirst(alerts));
  });

  router.post('/alerts', async (request, response) => {
    const userId = await requireUserId(auth, request);
    const alertRequest = await alertRequestSchema.validate(request.body);
    response.json(await createAlert(dependencies, userId, alertRequest));
  });

  router.post('/alerts/:id/cancellation', async (request, response) => {
    const userId = await requireUserId(auth, request);
    const id = await recordIdSchema.validate(request.params.id);
    response.json(await cancelAlert(dependencies, userId, id));
  });

  router.get('/areas', async (request, response) => {
    const areas = getAreaCollection(firestore, await requireUserId(auth, request));
    response.set('Cache-Control', 'no-store').json(await listNewestFirst(areas));
  });

  router.put('/areas/:id', async (request, response) => {
    const userId = await requireUserId(auth, request);
    const id = await recordIdSchema.validate(request.params.id);
    const fields = await areaFieldsSchema.validate(request.body);
    response.json(await saveArea(dependencies, userId, id, fields));
  });

  router.delete('/areas/:id', async (request, response) => {
    const userId = await requireUserId(auth, request);
    const id = await recordIdSchema.validate(request.params.id);
    await getAreaCollection(firestore, userId).doc(id).delete();
    response.sendStatus(204);
  });

  router.post('/push/devices', async (request, response) => {
    const userId = await requireUserId(auth, request);
    const {token} = await pushDeviceSchema.validate(request.body);
    await registerDevice(dependencies, userId, token);
    response.sendStatus(204);
  });

  // The token is the credential: a phone that signed out offline has no ID token when it retries.
  router.post('/push/removals', async (request, response) => {
    const {token} = await pushDeviceSchema.validate(request.body);
    await removeDevice(firestore, token);
    response.sendStatus(204);
  });

  return router;
}

export async function deleteAlertData({firestore}: Dependencies, userId: string): Promise<void> {
  const queries = [
    getAlertCollection(firestore, userId),
    getAreaCollection(firestore, userId),
    queryDevices(firestore, userId),
    getOutbox(firestore).where('userId', '==', userId),
  ];
  for (const query of queries) {
    const {docs} = await query.select().get();
    await Promise.all(docs.map(({ref}) => ref.delete()));
  }
}
