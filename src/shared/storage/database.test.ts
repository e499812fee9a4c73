import {createMemoryStorage} from '../../../dev/fakes/core/memoryStorage';
import {buildVehicle} from '../../../tests/support/builders';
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
