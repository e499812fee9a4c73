import {randomUUID} from 'node:crypto';
import type {DocumentReference, Firestore} from 'firebase-admin/firestore';
import type {CacheValidators} from './feedAdapter';

/** Outlasts the poller function's timeout, so that a lease expires only after its holder ends. */
const LEASE_DURATION_MS = 10 * 60_000;

/** The document `feedPolls/{feedId}`. Times are epoch milliseconds. */
export interface PollState {
  leaseId: string | null;
  leaseExpiresAt: number;
  attemptedAt: number;
  succeededAt: number | null;
  fullPollAt: number;
  dataReceivedAt: number;
  lastError: string | null;
  /** Null until the first import has finished. */
  snapshotId: string | null;
  cacheValidators: CacheValidators;
  /** True from a poll's first station write until it commits the matching snapshot. */
  hasUncommittedWrites: boolean;
}

const INITIAL_STATE: PollState = {
  leaseId: null,
  leaseExpiresAt: 0,
  attemptedAt: 0,
  succeededAt: null,
  fullPollAt: 0,
  dataReceivedAt: 0,
  lastError: null,
  snapshotId: null,
  cacheValidators: {},
  hasUncommittedWrites: false,
};

export interface Lease {
  id: string;
  /** The state before the lease was acquired. */
  state: PollState;
  /** Rejects when the lease has passed to another poll. */
  update(changes: Partial<PollState>): Promise<void>;
  release(changes: Partial<PollState>): Promise<void>;
}

export function getPollStateReference(firestore: Firestore, feedId: string): DocumentReference {
  return firestore.collection('feedPolls').doc(feedId);
}

function createLease(reference: DocumentReference, id: string, state: PollState): Lease {
  function update(changes: Partial<PollState>): Promise<void> {
    return reference.firestore.runTransaction(async transaction => {
      if ((await transaction.get(reference)).get('leaseId') !== id) {
        throw new Error(`Lease ${id} on feed ${reference.id} has expired`);
      }
      transaction.update(reference, changes);
    });
  }
  return {
    id,
    state,
    update,
    release: changes => update({...changes, leaseId: null, leaseExpiresAt: 0}),
  };
}

/** Returns null while another poll holds the lease, or within `minIntervalMs` of the last attempt. */
export function acquireLease(
  reference: DocumentReference,
  time: number,
  minIntervalMs: number,
): Promise<Lease | null> {
  return reference.firestore.runTransaction(async transaction => {
    const state = {...INITIAL_STATE, ...(await transaction.get(reference)).data()};
    if (time < state.leaseExpiresAt || time - state.attemptedAt < minIntervalMs) {
      return null;
    }
    const leaseId = randomUUID();
    const leaseExpiresAt = time + LEASE_DURATION_MS;
    transaction.set(reference, {...state, leaseId, leaseExpiresAt, attemptedAt: time});
    return createLease(reference, leaseId, state);
  });
}
