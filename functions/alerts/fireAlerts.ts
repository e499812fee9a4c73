import type {DocumentReference} from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import {ALERT_COLLECTION, type ConnectorAlert} from '../../domain/alerts/connectorAlert';
import {buildAlertPayload} from '../../domain/alerts/pushPayload';
import type {ConnectorType} from '../../domain/stations/station';
import type {Dependencies} from '../dependencies';
import {enqueuePush} from '../push/pushOutbox';
import {FIRESTORE_CONCURRENCY, queryByValues} from './alertCollections';

function fireAlert(dependencies: Dependencies, reference: DocumentReference): Promise<void> {
  return dependencies.firestore.runTransaction(async transaction => {
    const alert = (await transaction.get(reference)).data() as ConnectorAlert | undefined;
    if (alert?.state === 'active') {
      transaction.update(reference, {state: 'fired', endedAt: dependencies.clock.getTime()});
      enqueuePush(dependencies, transaction, alert.userId, buildAlertPayload(alert));
    }
  });
}

/** Fires the active alerts on `freedTypes`, the connector types that became free, by station id. */
export async function fireAlerts(
  dependencies: Dependencies,
  freedTypes: Map<string, Set<ConnectorType>>,
): Promise<void> {
  const candidates = await queryByValues([...freedTypes.keys()], stationIds =>
    dependencies.firestore
      .collectionGroup(ALERT_COLLECTION)
      .where('stationId', 'in', stationIds)
      .where('state', '==', 'active'),
  );
  const matches = candidates.filter(alert =>
    freedTypes.get(alert.get('stationId'))?.has(alert.get('connectorType')),
  );
  await pLimit(FIRESTORE_CONCURRENCY).map(matches, ({ref}) => fireAlert(dependencies, ref));
}
