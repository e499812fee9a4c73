import {createHash} from 'node:crypto';
import type {Firestore} from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import type {Station} from '../../domain/stations/station';
import type {StationHashes} from './snapshotStore';

const BATCH_SIZE = 250;
const BATCH_CONCURRENCY = 4;

export interface StationChanges {
  changedStations: Station[];
  /** The changed stations whose id has never been seen before. */
  newStations: Station[];
  removedIds: string[];
  stationHashes: StationHashes;
}

/** Leaves out `updatedAt`, which some operators renew without changing anything. */
function hashStation({updatedAt, ...station}: Station): string {
  return createHash('sha256').update(JSON.stringify(station)).digest('base64url').slice(0, 16);
}

export function findStationChanges(
  previousHashes: StationHashes,
  stations: Station[],
): StationChanges {
  const stationHashes: StationHashes = new Map();
  previousHashes.forEach((_, id) => stationHashes.set(id, null));
  stations.forEach(station => stationHashes.set(station.id, hashStation(station)));
  const hasChanged = (id: string): boolean => stationHashes.get(id) !== previousHashes.get(id);
  return {
    changedStations: stations.filter(({id}) => hasChanged(id)),
    newStations: stations.filter(({id}) => !previousHashes.has(id)),
    removedIds: [...previousHashes.keys()].filter(id => !stationHashes.get(id) && hasChanged(id)),
    stationHashes,
  };
}

/** Returns the ids of the feed's station documents that are not among `stations`. */
export async function findOrphanedIds(
  firestore: Firestore,
  feedId: string,
  stations: Station[],
): Promise<string[]> {
  const currentIds = new Set(stations.map(station => station.id));
  const {docs} = await firestore
    .collection('stations')
    .where('feedId', '==', feedId)
    .select()
    .get();
  return docs.map(document => document.id).filter(id => !currentIds.has(id));
}

export async function writeStations(
  firestore: Firestore,
  stations: Station[],
  removedIds: string[],
): Promise<void> {
  const collection = firestore.collection('stations');
  const writes = [...stations, ...removedIds];
  const batchIndexes = Array.from({length: Math.ceil(writes.length / BATCH_SIZE)}, (_, i) => i);
  await pLimit(BATCH_CONCURRENCY).map(batchIndexes, async batchIndex => {
    const batch = firestore.batch();
    for (const write of writes.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE)) {
      if (typeof write === 'string') {
        batch.delete(collection.doc(write));
      } else {
        batch.set(collection.doc(write.id), write);
      }
    }
    await batch.commit();
  });
}
