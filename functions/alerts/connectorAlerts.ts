import {randomUUID} from 'node:crypto';
import type {AlertCreation, AlertRequest, ConnectorAlert} from '../../domain/alerts/connectorAlert';
import {MAX_ACTIVE_ALERTS} from '../../domain/limits';
import {isDataStale} from '../../domain/stations/freshness';
import type {CoreDependencies} from '../coreDependencies';
import type {Dependencies} from '../dependencies';
import {HttpError} from '../http/httpError';
import {requireStation} from '../stations/readStations';
import {getAlertCollection, QUOTA_TRANSACTION_OPTIONS} from './alertCollections';

/** Bounds the collection, which the app and the quota check read whole. */
const MAX_ENDED_ALERTS = 30;

function storeAlert(
  {firestore}: CoreDependencies,
  newAlert: ConnectorAlert,
): Promise<ConnectorAlert> {
  const collection = getAlertCollection(firestore, newAlert.userId);
  return firestore.runTransaction(async transaction => {
    const {docs} = await transaction.get(collection);
    const alerts = docs.map(document => document.data() as ConnectorAlert);
    const activeAlerts = alerts.filter(alert => alert.state === 'active');
    const duplicate = activeAlerts.find(
      ({stationId, connectorType}) =>
        stationId === newAlert.stationId && connectorType === newAlert.connectorType,
    );
    if (duplicate) {
      return duplicate;
    }
    if (activeAlerts.length >= MAX_ACTIVE_ALERTS) {
      throw new HttpError(409, 'alert-limit', `The user has ${MAX_ACTIVE_ALERTS} active alerts`);
    }
    alerts
      .filter(alert => alert.state !== 'active')
      .sort((a, b) => b.endedAt! - a.endedAt!)
      .slice(MAX_ENDED_ALERTS)
      .forEach(alert => transaction.delete(collection.doc(alert.id)));
    transaction.create(collection.doc(newAlert.id), newAlert);
    return newAlert;
  }, QUOTA_TRANSACTION_OPTIONS);
}

/** Returns the user's active alert on the station and type, creating it if there is none. */
export async function createAlert(
  dependencies: Dependencies,
  userId: string,
  {stationId, connectorType}: AlertRequest,
): Promise<AlertCreation> {
  const {station, dataAgeMs} = await requireStation(dependencies, stationId);
  const connectors = station.connectors.filter(({type}) => type === connectorType);
  if (connectors.length === 0) {
    const message = `Station ${stationId} has no ${connectorType} connector`;
    throw new HttpError(400, 'connector-not-found', message);
  }
  const alert = await storeAlert(dependencies, {
    id: randomUUID(),
    userId,
    stationId,
    stationName: station.name,
    connectorType,
    state: 'active',
    createdAt: dependencies.clock.getTime(),
    endedAt: null,
  });
  const feed = dependencies.feeds.find(({id}) => id === station.feedId);
  const isStale = isDataStale(dataAgeMs, feed?.pollIntervalS ?? 0);
  return {alert, isAvailableNow: !isStale && connectors.some(({status}) => status === 'available')};
}

/** Returns the alert in its final state. One that has already ended keeps its state. */
export function cancelAlert(
  {firestore, clock}: CoreDependencies,
  userId: string,
  alertId: string,
): Promise<ConnectorAlert> {
  const reference = getAlertCollection(firestore, userId).doc(alertId);
  return firestore.runTransaction(async transaction => {
    const alert = (await transaction.get(reference)).data() as ConnectorAlert | undefined;
    if (!alert) {
      throw new HttpError(404, 'alert-not-found', `The user has no alert with the id ${alertId}`);
    }
    if (alert.state !== 'active') {
      return alert;
    }
    const cancelledAlert: ConnectorAlert = {...alert, state: 'cancelled', endedAt: clock.getTime()};
    transaction.set(reference, cancelledAlert);
    return cancelledAlert;
  });
}
