import type {
  CollectionReference,
  Firestore,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import {AREA_COLLECTION} from '../../domain/alerts/areaSubscription';
import {ALERT_COLLECTION} from '../../domain/alerts/connectorAlert';

/** Firestore's limit on the values of an `in` or `array-contains-any` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

export const FIRESTORE_CONCURRENCY = 10;

/** Concurrent requests of one user conflict, and each round lets at least one of them commit. */
export const QUOTA_TRANSACTION_OPTIONS = {maxAttempts: 20};

export function getAlertCollection(firestore: Firestore, userId: string): CollectionReference {
  return firestore.collection('users').doc(userId).collection(ALERT_COLLECTION);
}

export function getAreaCollection(firestore: Firestore, userId: string): CollectionReference {
  return firestore.collection('users').doc(userId).collection(AREA_COLLECTION);
}

export async function listNewestFirst(collection: CollectionReference): Promise<object[]> {
  const {docs} = await collection.orderBy('createdAt', 'desc').get();
  return docs.map(document => document.data());
}

/** Runs a query for each group of `values`, and returns every matching document once. */
export async function queryByValues(
  values: string[],
  buildQuery: (group: string[]) => Query,
): Promise<QueryDocumentSnapshot[]> {
  const groups = Array.from({length: Math.ceil(values.length / MAX_FILTER_VALUE_COUNT)}, (_, i) =>
    values.slice(i * MAX_FILTER_VALUE_COUNT, (i + 1) * MAX_FILTER_VALUE_COUNT),
  );
  const results = await pLimit(FIRESTORE_CONCURRENCY).map(groups, group => buildQuery(group).get());
  const documents = results.flatMap(result => result.docs);
  return [...new Map(documents.map(document => [document.ref.path, document])).values()];
}
