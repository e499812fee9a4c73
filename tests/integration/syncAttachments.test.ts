import {Transaction} from 'firebase/firestore';
import {summarizeTrack} from '@/domain/track/summarizeTrack';
import {getPhotoFiles} from '@/entities/moment/model/photoFiles';
import {getSettingsStore} from '@/entities/settings/model/settingsStore';
import {deleteTrip} from '@/entities/trip/model/deleteTrip';
import {saveTrackAsTrip} from '@/entities/trip/model/saveTrackAsTrip';
import {getTrackStore} from '@/entities/trip/model/trackStore';
import {getSyncEngine} from '@/features/sync/model/syncEngine';
import {trimTrip} from '@/features/trip-track/model/editTrack';
import {generateTrack} from '../../dev/routes/generateTrack';
import {START_TIME} from '../support/builders';
import {addPhoto, startSyncBackend, type SyncBackend} from '../support/syncBackend';
import {createLogin} from '../support/testUsers';

let backend: SyncBackend;
beforeAll(async () => {
  backend = await startSyncBackend();
});
afterAll(() => backend.stop());
afterEach(() => jest.restoreAllMocks());

function generateDrive(pointCount: number) {
  const waypoints = [
    {lat: 47, lon: 8},
    {lat: 47, lon: 8 + pointCount / 10_000},
  ];
  return generateTrack({waypoints, startAt: START_TIME, speedMps: 10, pointCount});
}

async function createPhoneWithTrip(pointCount = 200) {
  const login = await createLogin();
  const phone = await backend.createPhone(login);
  const trip = await saveTrackAsTrip(phone.container, generateDrive(pointCount), {
    activity: 'driving',
    source: 'recorded',
  });
  const {firestore, mediaBucket} = backend.dependencies;
  const chunks = firestore.collection(`users/${login.userId}/trips/${trip.id}/chunks`);
  return {
    login,
    phone,
    trip,
    listChunkIds: async () => (await chunks.listDocuments()).map(({id}) => id),
    readPhoto: async (photo: {mediaUri: string}) =>
      (await mediaBucket.read(login.userId, photo))?.toString() ?? null,
  };
}

test('a 100,000-point trip with photos resumes after an interruption and opens identically', async () => {
  const {login, phone, trip, listChunkIds} = await createPhoneWithTrip(100_000);
  const photos = [await addPhoto(phone, trip.id, 'p1'), await addPhoto(phone, trip.id, 'p2')];
  const {set} = Transaction.prototype;
  let chunkWriteCount = 0;
  jest.spyOn(Transaction.prototype, 'set').mockImplementation(function (document, data) {
    if (document.path.includes('/chunks/')) {
      chunkWriteCount++;
      phone.device.setState({isOnline: false});
    }
    return set.call(this, document, data);
  });
  await phone.sync();
  const second = await backend.createPhone(login);
  await second.sync();
  expect(await listChunkIds()).toHaveLength(8);
  expect(second.trips.list()).toEqual([]);

  await (await backend.createPhone(login, {disk: phone.disk})).sync();
  await second.sync();

  expect(chunkWriteCount).toBe(trip.summary.chunkCount);
  expect(second.trips.list()).toEqual([trip]);
  expect(await getTrackStore(second.container).readChunks(trip)).toBeNull();
  const tracks = await Promise.all(
    [phone, second].map(({container}) => getTrackStore(container).loadTrack(trip)),
  );
  expect(tracks[1].flat()).toHaveLength(100_000);
  expect(JSON.stringify(tracks[1]) === JSON.stringify(tracks[0])).toBe(true);
  await getPhotoFiles(second.container).load(second.moments.list());
  const {files} = second.services;
  expect(
    await Promise.all(photos.map(({mediaUri}) => files.read(files.getUri(mediaUri), 'utf8'))),
  ).toEqual(['p1', 'p2']);
});

test("a new track revision replaces the previous one's chunks", async () => {
  const {phone, trip, listChunkIds} = await createPhoneWithTrip();
  await phone.sync();
  const {summary, chunks, route} = summarizeTrack(generateDrive(100), 'driving', 'trimmed');
  await getTrackStore(phone.container).writeTrack({...trip, summary}, chunks, route);
  await phone.trips.update(trip.id, {summary});

  await phone.sync();

  expect(await listChunkIds()).toEqual(['trimmed_0']);
});

test("a second phone drops a trimmed trip's old chunks when it syncs", async () => {
  const {login, phone, trip} = await createPhoneWithTrip();
  await phone.sync();
  const second = await backend.createPhone(login);
  await second.sync();
  await getTrackStore(second.container).loadTrack(trip);
  expect(await getTrackStore(second.container).readChunks(trip)).toHaveLength(1);
  await trimTrip(phone.container, trip, {...trip.summary, startAt: START_TIME + 10_000});
  await phone.sync();

  await second.sync();

  expect(await getTrackStore(second.container).readChunks(trip)).toBeNull();
});

test('deleting a trip removes its track and photos from the server and from other phones', async () => {
  const {login, phone, trip, listChunkIds, readPhoto} = await createPhoneWithTrip();
  const photo = await addPhoto(phone, trip.id, 'p1');
  await phone.sync();
  const second = await backend.createPhone(login);
  await second.sync();
  await deleteTrip(second.container, trip);

  await second.sync();
  await phone.sync();

  expect(await listChunkIds()).toEqual([]);
  expect(await readPhoto(photo)).toBeNull();
  expect(phone.services.files.listPaths()).toEqual([]);
  expect(await getTrackStore(phone.container).readChunks(trip)).toBeNull();
});

test('a refused photo stays pending while its trip syncs, and uploads on a retry', async () => {
  const {phone, trip, readPhoto} = await createPhoneWithTrip();
  const photo = await addPhoto(phone, trip.id, 'p1');
  phone.services.accountOutcomes.setState({media: 'refusing'});
  await phone.sync();
  expect(phone.trips.getPending(trip.id)).toBeUndefined();
  expect(phone.moments.get('p1')?.mediaUrl).toBeNull();

  phone.services.accountOutcomes.setState({media: 'available'});
  await phone.sync();

  expect(await readPhoto(photo)).toBe('p1');
});

test('an unresponsive upload times out and counts as a failure to retry', async () => {
  const {phone, trip} = await createPhoneWithTrip();
  await phone.sync();
  await addPhoto(phone, trip.id, 'p1');
  jest.spyOn(phone.services.mediaStore, 'put').mockReturnValue(new Promise(() => {}));
  const {attachmentQueue} = getSyncEngine(phone.container);

  jest.useFakeTimers();
  const pass = attachmentQueue.run();
  await jest.advanceTimersByTimeAsync(120_000).finally(() => jest.useRealTimers());
  await pass;

  expect(attachmentQueue.status.getState()).toEqual({isRunning: false, failedCount: 1});
});

test('with the Wi-Fi setting on, a photo waits for Wi-Fi', async () => {
  const {phone, trip, readPhoto} = await createPhoneWithTrip();
  const photo = await addPhoto(phone, trip.id, 'p1');
  await getSettingsStore(phone.container).save({uploadsPhotosOnWifiOnly: true});
  phone.device.setState({isWifi: false});
  await phone.sync();
  expect(await readPhoto(photo)).toBeNull();

  phone.device.setState({isWifi: true});
  await phone.sync();

  expect(await readPhoto(photo)).toBe('p1');
});
