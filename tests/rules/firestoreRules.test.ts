import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {serverTimestamp, setLogLevel, Timestamp} from 'firebase/firestore';
import {applyChanges, createEmptyRecord, createTombstone} from '@/domain/sync/storedRecord';
import {buildChargeStop, buildMoment, buildTrip, buildVehicle} from '../support/builders';

const RECORDS = {
  trips: buildTrip(),
  moments: buildMoment(),
  chargeStops: buildChargeStop(),
  vehicles: buildVehicle(),
  favoriteStations: {id: '', stationId: 'station-1', addedAt: 1},
  savedRoutes: {id: '', ownerId: 'bob', tripId: 'trip-1', addedAt: 1},
};

const OWNER_READABLE_COLLECTIONS = ['users/alice/alerts', 'users/alice/areaSubscriptions'];

const SERVER_COLLECTIONS = [
  'users',
  'users/alice/photoQuotas',
  'users/alice/takedowns',
  'profiles',
  'handles',
  'passkeys',
  'passkeyChallenges',
  'signInCodes',
  'rateLimits',
  'stations',
  'publishedFeeds',
  'stationTiles',
  'stationTileStatuses',
  'feedPolls',
  'feedPolls/feed-1/snapshotChunks',
  'pushDevices',
  'pushOutbox',
  'tripCards',
  'shareLinks',
  'friendships',
  'reports',
  'secrets',
];

let environment: RulesTestEnvironment;
let clients: Record<
  'owner' | 'other user' | 'guest',
  ReturnType<ReturnType<RulesTestEnvironment['unauthenticatedContext']>['firestore']>
>;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: {rules: readFileSync('firestore.rules', 'utf8')},
  });
  clients = {
    owner: environment.authenticatedContext('alice').firestore(),
    'other user': environment.authenticatedContext('bob').firestore(),
    guest: environment.unauthenticatedContext().firestore(),
  };
});
afterAll(() => environment.cleanup());

function buildRecordDocument(name: string, changes: object = {}) {
  const {id: _id, ...fields} = {...RECORDS[name], ...changes};
  const record = applyChanges(createEmptyRecord(randomUUID()), fields, 1_000, 'device-1');
  return {path: `users/alice/${name}/${record.id}`, data: {...record, syncedAt: serverTimestamp()}};
}

function writeAsOwner({path, data}: {path: string; data: object}, extraData: object = {}) {
  return clients.owner.doc(path).set({...data, ...extraData});
}

describe.each(Object.keys(RECORDS))('%s', name => {
  test('the owner creates, updates, reads and lists a record', async () => {
    const record = buildRecordDocument(name);

    await assertSucceeds(writeAsOwner(record));
    await assertSucceeds(writeAsOwner(record));
    await assertSucceeds(clients.owner.doc(record.path).get());
    await assertSucceeds(clients.owner.collection(`users/alice/${name}`).get());
  });

  test.each(['other user', 'guest'] as const)('the %s has no access', async caller => {
    const record = buildRecordDocument(name);
    const document = clients[caller].doc(record.path);
    await assertFails(document.set(record.data));
    await writeAsOwner(record);

    await assertFails(document.get());
    await assertFails(document.parent.get());
    await assertFails(document.set(record.data));
    await assertFails(document.delete());
  });

  test.each(['role', 'plan', 'shareToken', 'unlistedField'])('%s cannot be written', async key => {
    await assertFails(writeAsOwner(buildRecordDocument(name, {[key]: 'value'})));
    await assertFails(writeAsOwner(buildRecordDocument(name), {[key]: 'value'}));
  });

  test("another user's ownerId cannot be written on the document", async () => {
    await assertFails(writeAsOwner(buildRecordDocument(name), {ownerId: 'bob'}));
  });

  test('a tombstone can be neither overwritten nor deleted', async () => {
    const record = buildRecordDocument(name);
    await assertSucceeds(writeAsOwner(record, createTombstone(record.data.id)));

    await assertFails(writeAsOwner(record));
    await assertFails(clients.owner.doc(record.path).delete());
  });
});

describe('the values of a trip', () => {
  test.each([
    ["another user's ownerId", {ownerId: 'bob'}],
    ['a title of 121 characters', {title: 'a'.repeat(121)}],
    ['an unknown visibility', {visibility: 'everyone'}],
    ['an unlisted field in the summary', {summary: {...RECORDS.trips.summary, role: 'admin'}}],
  ])('%s is refused', async (_description, changes) => {
    await assertFails(writeAsOwner(buildRecordDocument('trips', changes)));
  });

  test.each([
    ['an id that differs from the path', {id: 'other-id'}],
    ["a syncedAt that is not the server's time", {syncedAt: Timestamp.fromMillis(0)}],
    ['an unknown schemaVersion', {schemaVersion: 2}],
  ])('%s is refused', async (_description, extraData) => {
    await assertFails(writeAsOwner(buildRecordDocument('trips'), extraData));
  });

  test.each(['ü'.repeat(120), '🚗'.repeat(60)])('a longest title is accepted: %#', async title => {
    await assertSucceeds(writeAsOwner(buildRecordDocument('trips', {title})));
  });

  test('a public trip is still unreadable for another user', async () => {
    const record = buildRecordDocument('trips', {visibility: 'public'});
    await writeAsOwner(record);

    await assertFails(clients['other user'].doc(record.path).get());
    await assertFails(clients['other user'].collectionGroup('trips').get());
  });
});

describe('track chunks', () => {
  const path = 'users/alice/trips/trip-1/chunks/r1_0';

  test('the owner writes, reads and deletes a chunk of 32 KB', async () => {
    await assertSucceeds(clients.owner.doc(path).set({data: 'a'.repeat(32_768)}));
    await assertSucceeds(clients.owner.doc(path).get());
    await assertSucceeds(clients.owner.doc(path).delete());
  });

  test.each(['other user', 'guest'] as const)('the %s has no access', async caller => {
    await assertFails(clients[caller].doc(path).get());
    await assertFails(clients[caller].doc(path).set({data: 'a'}));
    await assertFails(clients[caller].doc(path).delete());
  });

  test('a chunk over 32 KB is refused', async () => {
    await assertFails(clients.owner.doc(path).set({data: 'a'.repeat(32_769)}));
  });

  test('a chunk with an unlisted field is refused', async () => {
    await assertFails(clients.owner.doc(path).set({data: 'a', role: 'admin'}));
  });
});

describe.each(OWNER_READABLE_COLLECTIONS)('%s', path => {
  test('only the owner reads', async () => {
    await assertSucceeds(clients.owner.collection(path).get());
    await assertFails(clients['other user'].collection(path).get());
    await assertFails(clients.guest.collection(path).get());
  });

  test('no client writes', async () => {
    for (const client of Object.values(clients)) {
      await assertFails(client.doc(`${path}/id-1`).set({state: 'active'}));
      await assertFails(client.doc(`${path}/id-1`).delete());
    }
  });
});

test.each(SERVER_COLLECTIONS)('no client reads or writes %s', async path => {
  for (const client of Object.values(clients)) {
    await assertFails(client.doc(`${path}/alice`).get());
    await assertFails(client.doc(`${path}/alice`).set({userId: 'alice', role: 'admin'}));
    await assertFails(client.doc(`${path}/alice`).delete());
  }
});
