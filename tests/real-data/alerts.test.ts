import {readFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';
import pLimit from 'p-limit';
import type {ConnectorType} from '@/domain/stations/station';
import {loadSwissFeed} from '../../dev/server/feeds/loadSwissFeed';
import {applyStatuses, type StatusRecord} from '../../dev/server/feeds/ocpiFeed';
import {createAlert} from '../../functions/alerts/connectorAlerts';
import {pollFeed} from '../../functions/feeds/pollFeed';
import {registerDevice} from '../../functions/push/pushDevices';
import {getRealDataPath} from '../support/realData';
import {createPushToken, startFeedBackend, type FeedBackend} from '../support/testFeed';

const STANDARDS: Partial<Record<ConnectorType, string>> = {
  Type2: 'IEC_62196_T2',
  CCS2: 'IEC_62196_T2_COMBO',
  CHAdeMO: 'CHADEMO',
};

function readSwissFile(name: string) {
  const bytes = readFileSync(getRealDataPath(`feeds/switzerland/${name}.json.gz`));
  return JSON.parse(String(gunzipSync(bytes)));
}

const getEvseKey = (record: StatusRecord) =>
  `${record.party_id}/${record.location_id}/${record.evse_uid}`;
const findLatestTime = (records: StatusRecord[]) =>
  Math.max(...records.map(record => Date.parse(record.last_updated)));

const previousStatuses: StatusRecord[] = readSwissFile('status.previous');
const currentStatuses: StatusRecord[] = readSwissFile('status');
const statusesBefore = new Map(previousStatuses.map(record => [getEvseKey(record), record.status]));
const changedRecords = currentStatuses.filter(
  record => statusesBefore.get(getEvseKey(record)) !== record.status,
);
const freedRecords = changedRecords.filter(record => record.status === 'AVAILABLE');

/** Returns `name latitude standard` for each connector of the EVSEs in `records`, from the raw files only. */
function listRawConnectors(records: StatusRecord[]): Set<string> {
  const keys = new Set(records.map(getEvseKey));
  const descriptions = readSwissFile('locations').flatMap(location =>
    location.evses
      .filter(evse => keys.has(`${location.party_id}/${location.id}/${evse.uid}`))
      .flatMap(evse => evse.connectors)
      .filter(connector => Object.values(STANDARDS).includes(connector.standard))
      .map(connector => `${describeLocation(location)} ${connector.standard}`),
  );
  return new Set(descriptions);
}

function describeLocation({name, coordinates}): string {
  return `${name.replace(/\s+/g, ' ').trim()} ${Number(coordinates.latitude)}`;
}

let backend: FeedBackend;
beforeAll(async () => {
  backend = await startFeedBackend(findLatestTime(previousStatuses));
});
afterAll(() => backend.stop());

test('69 EVSEs at 66 locations become available between the two snapshots', () => {
  const locationKeys = freedRecords.map(record => `${record.party_id}/${record.location_id}`);

  expect([freedRecords.length, new Set(locationKeys).size]).toEqual([69, 66]);
});

test('two concurrent polls fire exactly the predicted alerts, once each', async () => {
  const {dependencies, clock} = backend;
  const feed = backend.createFeed({hasStatusEndpoint: true, fullPollIntervalS: 3600});
  Object.assign(feed.data, await loadSwissFeed(getRealDataPath('.'), 'status.previous.json.gz'));
  await pollFeed(dependencies, feed.config);

  // One user for each connector type of every station where any status changes, in any direction.
  const changedLocations = [...listRawConnectors(changedRecords)];
  const watches = (await feed.readStations())
    .filter(({name, lat}) => changedLocations.some(text => text.startsWith(`${name} ${lat} `)))
    .flatMap(({id, name, lat, connectors}) =>
      [...new Set(connectors.map(connector => connector.type))].map(connectorType => ({
        request: {stationId: id, connectorType},
        description: `${name} ${lat} ${STANDARDS[connectorType]}`,
        token: createPushToken(),
      })),
    );
  await pLimit(8).map(watches, async ({request, token}, index) => {
    await registerDevice(dependencies, `user-${index}`, token);
    await createAlert(dependencies, `user-${index}`, request);
  });

  applyStatuses(feed.data, currentStatuses);
  clock.time = findLatestTime(currentStatuses) + 1_000;
  await Promise.all([pollFeed(dependencies, feed.config), pollFeed(dependencies, feed.config)]);
  await feed.poll();

  const predicted = [...listRawConnectors(freedRecords)].sort();
  const pushed = watches.flatMap(watch =>
    backend.listPushes(watch.token).map(() => watch.description),
  );
  const alerts = await dependencies.firestore.collectionGroup('alerts').get();
  expect(watches.length).toBeGreaterThan(predicted.length);
  expect(pushed.sort()).toEqual(predicted);
  expect(alerts.docs.filter(alert => alert.get('state') === 'fired')).toHaveLength(
    predicted.length,
  );
});
