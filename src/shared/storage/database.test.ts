import {createMemoryStorage} from '../../../dev/fakes/core/memoryStorage';
import {buildMoment, buildTrip, buildVehicle} from '../../../tests/support/builders';
import {openDatabase} from './database';

const clock = {getTime: () => 1_000};

async function openVehicles(storage = createMemoryStorage()) {
  const database = await openDatabase(storage, clock);
  return {storage, database, vehicles: database.repositories.vehicles};
}

async function openAlicesVehicles() {
  const opened = await openVehicles();
  await opened.database.switchPartition('alice');
  return opened;
}

test('a record survives a restart', async () => {
  const {storage, vehicles} = await openVehicles();
  await vehicles.create(buildVehicle({id: 'v1', name: 'Ioniq'}));

  const restarted = await openVehicles(storage);

  expect(restarted.vehicles.get('v1')?.name).toBe('Ioniq');
});

test('a deleted record stays pending as a tombstone', async () => {
  const {vehicles} = await openVehicles();
  await vehicles.create(buildVehicle({id: 'v1'}));

  await vehicles.remove('v1');

  expect(vehicles.getPending('v1')).toMatchObject({id: 'v1', isDeleted: true, fields: {}});
});

test('a record is no longer pending once the server has it', async () => {
  const {vehicles} = await openAlicesVehicles();
  await vehicles.create(buildVehicle({id: 'v1'}));
  const uploaded = vehicles.getPending('v1')!;

  await vehicles.acknowledgeUpload('alice', uploaded, uploaded);

  expect(vehicles.getPending('v1')).toBeUndefined();
});

test('an edit made during an upload stays pending', async () => {
  const {vehicles} = await openAlicesVehicles();
  await vehicles.create(buildVehicle({id: 'v1'}));
  const uploaded = vehicles.getPending('v1')!;
  await vehicles.update('v1', {name: 'Renamed'});

  await vehicles.acknowledgeUpload('alice', uploaded, uploaded);

  expect(vehicles.getPending('v1')).toMatchObject({fields: {name: 'Renamed'}});
});

test("one user's records are absent from another user's partition", async () => {
  const {database, vehicles} = await openVehicles();
  await database.switchPartition('alice');
  await vehicles.create(buildVehicle());

  await database.switchPartition('bob');

  expect(vehicles.list()).toEqual([]);
});

test('an invalid change is refused and leaves the record as it was', async () => {
  const {vehicles} = await openVehicles();
  await vehicles.create(buildVehicle({id: 'v1', batteryKwh: 60}));

  await expect(vehicles.update('v1', {batteryKwh: -1})).rejects.toThrow('batteryKwh');

  expect(vehicles.get('v1')?.batteryKwh).toBe(60);
});

test('a record that fails to parse is kept in quarantine and counted', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('guest/vehicles/v1', '{"id":"v1","fie');

  const {database} = await openVehicles(storage);

  const [key] = (await storage.getAllKeys()).filter(name => name.startsWith('quarantine/'));
  expect(await storage.getItem(key)).toBe('{"id":"v1","fie');
  expect(database.quarantine.store.getState().count).toBe(1);
});

test.each([
  ['lacks a field', {schemaVersion: 1, fields: {name: 'Ioniq'}}],
  ['has an unknown schema version', {schemaVersion: 2, fields: buildVehicle()}],
])('a stored record that %s is quarantined', async (_problem, record) => {
  const storage = createMemoryStorage();
  await storage.setItem(
    'guest/vehicles/v1',
    JSON.stringify({id: 'v1', isDeleted: false, clocks: {}, ...record}),
  );

  const {database} = await openVehicles(storage);

  expect(database.quarantine.store.getState().count).toBe(1);
});

test("moved guest records are pending in the user's partition and gone from the guest's", async () => {
  const {database, vehicles} = await openVehicles();
  await vehicles.create(buildVehicle({id: 'v1'}));

  await database.switchPartition('alice', {movesAllRecords: true});
  expect(vehicles.getPending('v1')?.fields.name).toBe('Ioniq');

  await database.switchPartition(null);
  expect(vehicles.list()).toEqual([]);
});

test('a move that cannot be stored leaves the guest and the records as they were', async () => {
  const {storage, database, vehicles} = await openVehicles();
  await vehicles.create(buildVehicle({id: 'v1'}));
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(database.switchPartition('alice', {movesAllRecords: true})).rejects.toThrow();

  const restarted = await openVehicles(storage);
  expect(restarted.database.partition.getState().userId).toBeNull();
  expect(restarted.vehicles.list()).toHaveLength(1);
});

test.each([
  ['sign-in', null, 'alice'],
  ['sign-out', 'alice', null],
])('only a running recording and its moments follow a %s', async (_name, before, after) => {
  const {database} = await openVehicles();
  const {trips, moments} = database.repositories;
  await database.switchPartition(before);
  for (const state of ['paused', 'finished'] as const) {
    await trips.create(buildTrip({id: state, state}));
    await moments.create(buildMoment({id: `${state}-note`, tripId: state}));
  }

  await database.switchPartition(after);

  expect([...trips.list(), ...moments.list()].map(({id}) => id)).toEqual(['paused', 'paused-note']);
});

test('the active user survives a restart', async () => {
  const {storage} = await openAlicesVehicles();

  const {database} = await openVehicles(storage);

  expect(database.partition.getState().userId).toBe('alice');
});

test("the time follows the server's after a restart", async () => {
  const {storage, database} = await openVehicles();
  await database.setServerTime(900_000);

  const restarted = await openVehicles(storage);

  expect(restarted.database.getTime()).toBe(900_000);
});

test("a deleted record's last version is kept across a restart until it is forgotten", async () => {
  const {storage, vehicles} = await openAlicesVehicles();
  await vehicles.create(buildVehicle({id: 'v1', name: 'Ioniq'}));
  await vehicles.remove('v1');

  const restarted = await openVehicles(storage);
  expect(restarted.vehicles.listDeleted()).toMatchObject([{id: 'v1', name: 'Ioniq'}]);

  await restarted.vehicles.forgetDeleted('v1');
  expect(await storage.getItem('user/alice/vehicles/v1')).not.toContain('Ioniq');
});
