import {listCellIds} from '../../domain/alerts/areaGrid';
import type {AreaFields, AreaSubscription} from '../../domain/alerts/areaSubscription';
import {MAX_AREA_SUBSCRIPTIONS} from '../../domain/limits';
import type {CoreDependencies} from '../coreDependencies';
import {HttpError} from '../http/httpError';
import {getAreaCollection, QUOTA_TRANSACTION_OPTIONS} from './alertCollections';

/** Creates or replaces a subscription. The app chooses `id`, so a repeated request is harmless. */
export function saveArea(
  {firestore, clock}: CoreDependencies,
  userId: string,
  id: string,
  {name, centerLat, centerLon, radiusKm}: AreaFields,
): Promise<AreaSubscription> {
  const collection = getAreaCollection(firestore, userId);
  const circle = {centerLat, centerLon, radiusKm};
  return firestore.runTransaction(async transaction => {
    const {docs} = await transaction.get(collection);
    const existing = docs.find(document => document.id === id);
    if (!existing && docs.length >= MAX_AREA_SUBSCRIPTIONS) {
      const message = `The user has ${MAX_AREA_SUBSCRIPTIONS} area subscriptions`;
      throw new HttpError(409, 'area-limit', message);
    }
    const area: AreaSubscription = {
      id,
      userId,
      name,
      ...circle,
      cellIds: listCellIds(circle),
      createdAt: existing?.get('createdAt') ?? clock.getTime(),
      latestMatch: existing?.get('latestMatch') ?? null,
    };
    transaction.set(collection.doc(id), area);
    return area;
  }, QUOTA_TRANSACTION_OPTIONS);
}
