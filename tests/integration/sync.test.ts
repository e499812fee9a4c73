import {signOut} from 'firebase/auth';
import {deleteTrip} from '@/entities/trip/model/deleteTrip';
import {signOutUser} from '@/features/account/model/session';
import {startSync} from '@/features/sync/model/startSync';
import {buildChargeStop, buildMoment, buildTrip, buildVehicle} from '../support/builders';
import {addPhoto, startSyncBackend, waitUntil, type SyncBackend} from '../support/syncBackend';
import {createLogin, signInContainer} from '../support/testUsers';

const YEAR_MS = 365 * 86_400_000;

let backend: SyncBackend;
beforeAll(async () => {
  backend = await startSyncBackend();
});
afterAll(() => backend.stop());

async function createPhonesWithTrip(firstClockOffsetMs = 0) {
  const login = await createLogin();
  const first = await backend.createPhone(login, {device: {clockOffsetMs: firstClockOffsetMs}});
  const second = await backend.createPhone(login);
  await first.trips.create(buildTrip({id: 't1', title: 'Original'}));
  await first.sync();
  await second.sync();
  return {login, first, second};
}

async function syncInOrder(...phones: {sync(): Promise<void>}[]) {
  for (const phone of phones) {
    await phone.sync();
  }
}

async function listServerIds(userId: string, name: string) {
  const {docs} = await backend.dependencies.firestore.collection(`users/${userId}/${name}`).get();
  return docs.map(({id}) => id);
}

const waitForLaterTime = () => new Promise(resolve => setTimeout(resolve, 20));

test('every kind of record reaches a second phone', async () => {
  const {first, second} = await createPhonesWithTrip();
  await first.moments.create(buildMoment({tripId: 't1'}));
  await first.chargeStops.create(buildChargeStop({tripId: 't1'}));
  await first.vehicles.create(buildVehicle());
  await first.favoriteStations.create({id: 'f1', stationId: 'station-1', addedAt: 1});
  await first.savedRoutes.create({id: 's1', ownerId: 'bob', tripId: 'b1', addedAt: 1});

  await syncInOrder(first, second);

  const ids = Object.values(second.container.repositories).map(({list}) => list()[0]?.id);
  expect(ids).toEqual(['t1', 'moment-1', 'charge-1', 'vehicle-1', 'f1', 's1']);
});

test('offline edits of different fields both survive', async () => {
  const {first, second} = await createPhonesWithTrip();
  await first.trips.update('t1', {title: 'From the first'});
  await second.trips.update('t1', {notes: 'From the second'});

  await syncInOrder(first, second, first);

  const expected = {title: 'From the first', notes: 'From the second'};
  expect([first.trips.get('t1'), second.trips.get('t1')]).toMatchObject([expected, expected]);
});

test.each([
  ['correct', 0],
  ['a year ahead', YEAR_MS],
  ['a year behind', -YEAR_MS],
])('the later edit of a field wins when one clock is %s', async (_description, offsetMs) => {
  const {first, second} = await createPhonesWithTrip(offsetMs);
  await first.trips.update('t1', {title: 'Earlier'});
  await second.trips.update('t1', {notes: 'Earlier'});
  first.device.setState({clockOffsetMs: offsetMs + 60_000});
  second.device.setState({clockOffsetMs: 60_000});
  await second.trips.update('t1', {title: 'Later'});
  await first.trips.update('t1', {notes: 'Later'});

  await syncInOrder(second, first, second);

  const expected = {title: 'Later', notes: 'Later'};
  expect([first.trips.get('t1'), second.trips.get('t1')]).toMatchObject([expected, expected]);
});

test('the later edit wins although it is uploaded first', async () => {
  const {first, second} = await createPhonesWithTrip();
  await first.trips.update('t1', {title: 'Earlier'});
  await waitForLaterTime();
  await second.trips.update('t1', {title: 'Later'});

  await syncInOrder(second, first);

  expect(first.trips.get('t1')?.title).toBe('Later');
});

test('a deleted trip does not return through a later edit or a moment added to it', async () => {
  const {first, second} = await createPhonesWithTrip();
  await deleteTrip(first.container, first.trips.get('t1')!);
  await second.trips.update('t1', {title: 'Edited afterwards'});
  await second.moments.create(buildMoment({tripId: 't1'}));

  await syncInOrder(first, second, first);

  for (const phone of [first, second]) {
    expect([...phone.trips.list(), ...phone.moments.list()]).toEqual([]);
  }
});

test('a refused record stays pending and does not block the others', async () => {
  const {login, first} = await createPhonesWithTrip();
  await first.vehicles.create({...buildVehicle({id: 'refused'}), role: 'admin'} as never);
  await first.vehicles.create(buildVehicle({id: 'accepted'}));

  await first.sync();

  expect(await listServerIds(login.userId, 'vehicles')).toEqual(['accepted']);
  expect([...first.vehicles.store.getState().pendingIds]).toEqual(['refused']);
});

test('an unreadable record on the server is quarantined and the rest arrive', async () => {
  const {login, first, second} = await createPhonesWithTrip();
  await first.vehicles.create(buildVehicle({id: 'v1'}));
  await first.vehicles.create(buildVehicle({id: 'v2'}));
  await first.sync();
  await backend.dependencies.firestore
    .doc(`users/${login.userId}/vehicles/v1`)
    .update({schemaVersion: 2});

  await second.sync();

  expect(second.vehicles.list().map(({id}) => id)).toEqual(['v2']);
  expect(second.container.database.quarantine.store.getState().count).toBe(1);
});

test('a pull reads past one page, and the next pull skips old records', async () => {
  const {login, first} = await createPhonesWithTrip();
  await first.vehicles.create(buildVehicle({id: 'template'}));
  const {firestore} = backend.dependencies;
  const writeOldVehicles = (ids: string[]) => {
    const batch = firestore.batch();
    for (const id of ids) {
      const data = {...first.vehicles.getPending('template'), id, syncedAt: new Date(1_000)};
      batch.set(firestore.doc(`users/${login.userId}/vehicles/${id}`), data);
    }
    return batch.commit();
  };
  await writeOldVehicles(Array.from({length: 201}, (_, index) => `v${index}`));
  const third = await backend.createPhone(login);
  await third.sync();
  await writeOldVehicles(['before-the-cursor']);

  await third.sync();

  expect(third.vehicles.list()).toHaveLength(201);
});

test('a running recording is not uploaded', async () => {
  const {login, first} = await createPhonesWithTrip();
  await first.trips.create(buildTrip({id: 'running', state: 'recording'}));
  await first.moments.create(buildMoment({tripId: 'running'}));

  await first.sync();

  expect(await listServerIds(login.userId, 'trips')).toEqual(['t1']);
  expect(await listServerIds(login.userId, 'moments')).toEqual([]);
});

test('the queue survives a restart and replays when the connection returns', async () => {
  const {login, first} = await createPhonesWithTrip();
  await first.vehicles.create(buildVehicle({id: 'v1'}));
  const restarted = await backend.createPhone(login, {disk: first.disk, device: {isOnline: false}});
  const stopSync = startSync(restarted.container);

  restarted.device.setState({isOnline: true});
  await waitUntil(() => !restarted.vehicles.getPending('v1')).finally(stopSync);

  expect(await listServerIds(login.userId, 'vehicles')).toEqual(['v1']);
});

test('a null Firebase user pauses sync and keeps the partition', async () => {
  const {login, first} = await createPhonesWithTrip();
  await signOut(first.services.auth);
  await first.trips.update('t1', {title: 'While paused'});

  await first.sync();

  expect(first.container.database.partition.getState().userId).toBe(login.userId);
  expect(first.trips.getPending('t1')?.fields.title).toBe('While paused');
});

describe('a change of user on one phone', () => {
  async function switchUserWithUnsyncedData() {
    const {login, first: phone} = await createPhonesWithTrip();
    await phone.trips.create(buildTrip({id: 'unsynced'}));
    await addPhoto(phone, 'unsynced', 'photo-1');
    await signOutUser(phone.container);
    const nextLogin = await createLogin();
    await signInContainer(phone.container, nextLogin);
    await phone.sync();
    return {phone, login, nextLogin};
  }

  test("the next user sees and uploads nothing of the previous user's", async () => {
    const {phone, nextLogin} = await switchUserWithUnsyncedData();

    const {firestore, mediaBucket} = backend.dependencies;
    const mediaUri = 'trips/unsynced/photo-1.jpg';
    expect([...phone.trips.list(), ...phone.moments.list()]).toEqual([]);
    expect(await firestore.doc(`users/${nextLogin.userId}`).listCollections()).toEqual([]);
    expect(await mediaBucket.read(nextLogin.userId, {mediaUri})).toBeNull();
  });

  test('unsynced changes upload when their user returns', async () => {
    const {phone, login} = await switchUserWithUnsyncedData();
    await signOutUser(phone.container);
    await signInContainer(phone.container, login);

    await phone.sync();

    expect(await listServerIds(login.userId, 'trips')).toEqual(['t1', 'unsynced']);
  });

  test('a pull that is in flight at sign-out adds nothing to the guest', async () => {
    const {login} = await createPhonesWithTrip();
    const phone = await backend.createPhone(login);
    const {mergeRemote} = phone.trips;
    jest.spyOn(phone.trips, 'mergeRemote').mockImplementation(async (...pulled) => {
      await signOutUser(phone.container);
      await mergeRemote(...pulled);
    });

    await phone.sync();

    expect(phone.container.database.partition.getState().userId).toBeNull();
    expect(phone.trips.list()).toEqual([]);
  });
});

test.each([
  ['a correct time', 0],
  ['its time a year behind', -YEAR_MS],
])(
  'a switch to private and back on an offline phone with %s ends the link',
  async (_, offsetMs) => {
    const {login, first} = await createPhonesWithTrip();
    await first.trips.update('t1', {visibility: 'public'});
    await first.sync();
    const owner = backend.createClient(login.idToken);
    expect((await owner.post('/my/trips/t1/link')).status).toBe(200);

    first.device.setState({clockOffsetMs: offsetMs});
    await first.trips.update('t1', {visibility: 'private'});
    await first.trips.update('t1', {visibility: 'public'});
    await first.sync();

    expect((await owner.get('/my/trips/t1/link')).data).toEqual({url: null});
  },
);
