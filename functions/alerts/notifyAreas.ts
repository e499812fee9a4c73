import {createHash} from 'node:crypto';
import type {DocumentReference} from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import {getCellId} from '../../domain/alerts/areaGrid';
import {
  AREA_COLLECTION,
  findInsideCircle,
  type AreaMatch,
  type AreaSubscription,
} from '../../domain/alerts/areaSubscription';
import {buildAreaPayload} from '../../domain/alerts/pushPayload';
import {groupBy} from '../../domain/collections/groupBy';
import type {Station} from '../../domain/stations/station';
import type {Dependencies} from '../dependencies';
import {enqueuePush, getOutbox} from '../push/pushOutbox';
import {FIRESTORE_CONCURRENCY, queryByValues} from './alertCollections';

function notifyArea(
  dependencies: Dependencies,
  reference: DocumentReference,
  stations: Station[],
): Promise<void> {
  const {firestore, clock} = dependencies;
  const latestMatch: AreaMatch = {
    stationId: stations[0].id,
    stationName: stations[0].name,
    stationCount: stations.length,
    foundAt: clock.getTime(),
  };
  // A poll that repeats an interrupted one finds the same stations, and so derives the same id.
  const pushKey = [reference.path, ...stations.map(station => station.id).sort()].join(' ');
  const pushId = createHash('sha256').update(pushKey).digest('hex').slice(0, 32);
  return firestore.runTransaction(async transaction => {
    const [area, entry] = await transaction.getAll(reference, getOutbox(firestore).doc(pushId));
    if (area.exists && !entry.exists) {
      const payload = buildAreaPayload(pushId, area.get('name'), latestMatch);
      transaction.update(reference, {latestMatch});
      enqueuePush(dependencies, transaction, area.get('userId'), payload);
    }
  });
}

/** Enqueues one push for each subscription whose circle contains any of `newStations`. */
export async function notifyAreas(
  dependencies: Dependencies,
  newStations: Station[],
): Promise<void> {
  const stationsByCell = groupBy(newStations, getCellId);
  const candidates = await queryByValues([...stationsByCell.keys()], cellIds =>
    dependencies.firestore
      .collectionGroup(AREA_COLLECTION)
      .where('cellIds', 'array-contains-any', cellIds),
  );
  await pLimit(FIRESTORE_CONCURRENCY).map(candidates, async document => {
    const area = document.data() as AreaSubscription;
    const nearbyStations = area.cellIds.flatMap(cellId => stationsByCell.get(cellId) ?? []);
    const stations = findInsideCircle(nearbyStations, area);
    if (stations.length > 0) {
      await notifyArea(dependencies, document.ref, stations);
    }
  });
}
