import {createHash} from 'node:crypto';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import type {CoreDependencies} from '../coreDependencies';
import {parsePushToken} from './parsePushToken';

const MAX_DEVICES_PER_USER = 10;

function getDeviceCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('pushDevices');
}

/** The token determines the id, so a phone belongs to the user who registered it last. */
function getDeviceReference(firestore: Firestore, token: string): DocumentReference {
  return getDeviceCollection(firestore).doc(createHash('sha256').update(token).digest('hex'));
}

export function queryDevices(firestore: Firestore, userId: string): Query {
  return getDeviceCollection(firestore).where('userId', '==', userId);
}

/** Beyond the limit, the devices that registered longest ago are dropped. */
export async function registerDevice(
  {firestore, clock}: CoreDependencies,
  userId: string,
  token: string,
): Promise<void> {
  const {transport} = parsePushToken(token);
  const device = {userId, token, transport, registeredAt: clock.getTime()};
  await getDeviceReference(firestore, token).set(device);
  const {docs} = await queryDevices(firestore, userId).get();
  const newestFirst = docs.sort((a, b) => b.get('registeredAt') - a.get('registeredAt'));
  await Promise.all(newestFirst.slice(MAX_DEVICES_PER_USER).map(({ref}) => ref.delete()));
}

export async function removeDevice(firestore: Firestore, token: string): Promise<void> {
  await getDeviceReference(firestore, token).delete();
}
