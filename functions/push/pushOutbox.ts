import {
  FieldValue,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import type {PushPayload} from '../../domain/alerts/pushPayload';
import type {Dependencies} from '../dependencies';
import {queryDevices} from './pushDevices';
import {PUSH_LIFETIME_S, SEND_TIMEOUT_MS} from './pushSender';

/** Longer than a send, so that postponing the next attempt also locks the entry. */
const FIRST_RETRY_DELAY_MS = 45_000;
const RETENTION_MS = 7 * 24 * 3_600_000;
const DELIVERY_CONCURRENCY = 20;

/** The document `pushOutbox/{payload.id}`. It outlives delivery, so that a repeat is detected. */
interface OutboxEntry {
  userId: string;
  payload: PushPayload;
  attemptCount: number;
  /** Null once every device has the push, or it has expired. */
  nextAttemptAt: number | null;
  expiresAt: number;
  deliveredDeviceIds: string[];
  /** The field of Firestore's time-to-live policy. */
  deleteAt: Date;
}

export function getOutbox(firestore: Firestore): CollectionReference {
  return firestore.collection('pushOutbox');
}

export function enqueuePush(
  {firestore, clock}: Dependencies,
  transaction: Transaction,
  userId: string,
  payload: PushPayload,
): void {
  const time = clock.getTime();
  const entry: OutboxEntry = {
    userId,
    payload,
    attemptCount: 0,
    nextAttemptAt: time,
    expiresAt: time + PUSH_LIFETIME_S * 1000,
    deliveredDeviceIds: [],
    deleteAt: new Date(time + RETENTION_MS),
  };
  transaction.create(getOutbox(firestore).doc(payload.id), entry);
}

/** Returns the entry and schedules its retry, or returns null when it is not due or has expired. */
function claimEntry(reference: DocumentReference, time: number): Promise<OutboxEntry | null> {
  return reference.firestore.runTransaction(async transaction => {
    const entry = (await transaction.get(reference)).data() as OutboxEntry | undefined;
    if (!entry || entry.nextAttemptAt === null || entry.nextAttemptAt > time) {
      return null;
    }
    if (time >= entry.expiresAt) {
      transaction.update(reference, {nextAttemptAt: null});
      return null;
    }
    transaction.update(reference, {
      attemptCount: entry.attemptCount + 1,
      nextAttemptAt: time + FIRST_RETRY_DELAY_MS * 2 ** entry.attemptCount,
    });
    return entry;
  });
}

/** Returns whether the device needs no further attempt. */
async function sendToDevice(
  {firestore, pushSender, logger}: Dependencies,
  device: QueryDocumentSnapshot,
  payload: PushPayload,
): Promise<boolean> {
  try {
    // The libraries' own timeouts restart with every byte that a slow server sends.
    const outcome = await pTimeout(pushSender.send(device.get('token'), payload), {
      milliseconds: 2 * SEND_TIMEOUT_MS,
    });
    const entry = getOutbox(firestore).doc(payload.id);
    await (outcome === 'gone'
      ? device.ref.delete()
      : entry.update({deliveredDeviceIds: FieldValue.arrayUnion(device.id)}));
    return true;
  } catch (error) {
    const reason = (error as Error).message;
    logger.warn('Push failed', {pushId: payload.id, deviceId: device.id, reason});
    return false;
  }
}

async function deliverEntry(
  dependencies: Dependencies,
  reference: DocumentReference,
): Promise<void> {
  const entry = await claimEntry(reference, dependencies.clock.getTime());
  if (!entry) {
    return;
  }
  const {docs: devices} = await queryDevices(dependencies.firestore, entry.userId).get();
  const completions = await Promise.all(
    devices
      .filter(device => !entry.deliveredDeviceIds.includes(device.id))
      .map(device => sendToDevice(dependencies, device, entry.payload)),
  );
  if (completions.every(Boolean)) {
    await reference.update({nextAttemptAt: null});
  }
}

/** Sends each due outbox entry to the devices of its user that do not have it yet. */
export async function deliverDuePushes(dependencies: Dependencies): Promise<void> {
  const {docs} = await getOutbox(dependencies.firestore)
    .where('nextAttemptAt', '<=', dependencies.clock.getTime())
    .select()
    .get();
  await pLimit(DELIVERY_CONCURRENCY).map(docs, ({ref}) => deliverEntry(dependencies, ref));
}
