import {findStationsNear} from '@/entities/station/model/findStationsNear';
import {getFreshnessStore} from '@/entities/station/model/freshnessStore';
import {getStationCache} from '@/entities/station/model/stationCache';
import {getChargingPreferences} from '@/features/charging/model/chargingPreferences';
import {getStationSync} from '@/features/charging/model/stationSync';
import {generateStations} from '../../dev/server/feeds/generateStations';
import {buildConnector, buildStation} from '../support/builders';
import {createFakePhone, type FakePhoneOptions} from '../support/fakePhone';
import {publishTestFeed} from '../support/publishTestFeed';
import {startTestBackend, type TestBackend} from '../support/testBackend';

const LUCERNE = {lat: 47.05, lon: 8.3};
const VIEWPORT = {center: LUCERNE, bounds: {south: 47, west: 8.2, north: 47.1, east: 8.4}};
const OFFLINE = {isOnline: false};

let backend: TestBackend;
beforeEach(async () => void (backend = await startTestBackend()));
afterEach(() => backend.stop());

async function openMap(options: FakePhoneOptions = {}) {
  const phone = await createFakePhone({addresses: backend.addresses, ...options});
  const sync = getStationSync(phone.container);
  const {store} = getStationCache(phone.container);
  await sync.setDemand({viewport: VIEWPORT, isFiltered: false, isScreenFocused: true});
  return {
    ...phone,
    sync,
    store,
    listStations: () => [...store.getState().tiles.values()].flatMap(tile => tile.stations),
    refreshAfter(elapsedMs: number) {
      phone.device.setState(({clockOffsetMs}) => ({clockOffsetMs: clockOffsetMs + elapsedMs}));
      return sync.refresh();
    },
  };
}

function buildRow(count: number) {
  return Array.from({length: count}, (_, index) =>
    buildStation({id: `s${index}`, lon: 8 + index / 1000}),
  );
}

test('downloads a distant country only once it is saved', async () => {
  await publishTestFeed(backend, generateStations(2_000, 1));
  const phone = await openMap();
  const hasFinland = () => phone.listStations().some(station => station.country === 'FI');
  expect(hasFinland()).toBe(false);

  await getChargingPreferences(phone.container).save({savedCountries: ['FI']});
  await phone.sync.refresh();

  expect(hasFinland()).toBe(true);
});

test('restores the stations after a restart without a network', async () => {
  await publishTestFeed(backend, [buildStation()]);
  const {disk} = await openMap();

  const phone = await openMap({disk, device: OFFLINE});

  expect(phone.listStations()).toMatchObject([{name: 'Riverside Hub'}]);
});

test('findStationsNear reads the disk when the map was never opened', async () => {
  await publishTestFeed(backend, [buildStation(), buildStation({id: 'distant', lat: 47.06})]);
  const {disk} = await openMap();
  const {container} = await createFakePhone({disk, device: OFFLINE});

  expect(await findStationsNear(container, LUCERNE, 100)).toMatchObject([{id: 'station-1'}]);
});

test('refreshes the status after a minute with a single request', async () => {
  await publishTestFeed(backend, [buildStation()]);
  const phone = await openMap();
  await publishTestFeed(backend, [
    buildStation({connectors: [buildConnector({status: 'occupied'})]}),
  ]);
  const requestSpy = jest.spyOn(phone.container.publicApi, 'get');

  await phone.refreshAfter(60_000);

  expect(phone.listStations()[0].connectors[0].status).toBe('occupied');
  expect(requestSpy.mock.calls.map(([path]) => path)).toEqual([
    '/station-tiles/status?tileIds=feed-1.CH.',
  ]);
});

test("never applies a newer tile's status to the older stations", async () => {
  await publishTestFeed(backend, [buildStation({id: 'b'})]);
  const phone = await openMap();
  const added = buildStation({id: 'a', connectors: [buildConnector({status: 'offline'})]});
  await publishTestFeed(backend, [added, buildStation({id: 'b'})]);
  const seenStatuses = new Set();
  phone.store.subscribe(() => seenStatuses.add(phone.listStations().at(-1)!.connectors[0].status));

  await phone.refreshAfter(60_000);

  expect([phone.listStations().length, [...seenStatuses]]).toEqual([2, ['available']]);
});

test('replaces a tile by its parts without a duplicate', async () => {
  await publishTestFeed(backend, buildRow(500));
  const {disk, refreshAfter} = await openMap();
  await publishTestFeed(backend, buildRow(501));

  await refreshAfter(60_000);

  expect((await openMap({disk, device: OFFLINE})).listStations()).toHaveLength(501);
});

test('deletes a tile that the server no longer has from the disk', async () => {
  await publishTestFeed(backend, [buildStation()]);
  const {disk, refreshAfter} = await openMap();
  await publishTestFeed(backend, []);

  await refreshAfter(60_000);

  expect((await disk.app.getAllKeys()).filter(key => key.includes('feed-1'))).toEqual([]);
});

test.each([
  [11, ['feed-1']],
  [1, []],
])(
  'with data aged %s min and a wrong phone clock, the stale feeds are %j',
  async (ageMinutes, expected) => {
    await publishTestFeed(backend, [buildStation()], ageMinutes * 60_000);

    const {sync} = await openMap({device: {clockOffsetMs: 86_400_000}});

    expect(sync.staleFeeds.getState().ids).toEqual(expected);
  },
);

test('keeps the cached stations when the server fails', async () => {
  await publishTestFeed(backend, [buildStation()]);
  const {disk} = await openMap();

  const phone = await openMap({disk, addresses: {apiUrl: `${backend.addresses.apiUrl}/absent`}});

  expect(phone.listStations()).toHaveLength(1);
  expect(getFreshnessStore(phone.container).getState().isServerUnreachable).toBe(true);
});

test('shows stations from memory when the storage is full', async () => {
  await publishTestFeed(backend, [buildStation()]);
  const {disk} = await createFakePhone();

  const phone = await openMap({disk, device: {isStorageFull: true}});

  expect([phone.listStations().length, phone.store.getState().hasWriteFailed]).toEqual([1, true]);
});

test('quarantines a damaged tile and downloads it again', async () => {
  await publishTestFeed(backend, [buildStation()]);
  const {disk} = await openMap();
  await disk.app.setItem('stations/v1/data/feed-1.CH.', '{"records":');

  const {container, listStations} = await openMap({disk});

  expect([container.database.quarantine.store.getState().count, listStations().length]).toEqual([
    1, 1,
  ]);
});
