import {runTransaction, type Transaction} from 'firebase/firestore';
import {withFirestoreTimeout} from '@/shared/api/timeouts';
import {assertActive, type SyncContext} from '../model/syncSource';

/**
 * Sync writes only in transactions: a plain write would wait in the SDK's own queue while offline.
 * It makes one attempt, because the retry queue has the backoff.
 */
export function commitTransaction<T>(
  context: SyncContext,
  update: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  assertActive(context);
  const {firestore} = context.container.services;
  return withFirestoreTimeout(runTransaction(firestore, update, {maxAttempts: 1}));
}
