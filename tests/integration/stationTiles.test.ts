import {generateStations} from '../../dev/server/feeds/generateStations';
import {publishStations} from '../../functions/stations/publishStations';
import {buildConnector, buildStation} from '../support/builders';
import {publishTestFeed, TEST_FEED} from '../support/publishTestFeed';
import {startTestBackend, type TestBackend} from '../support/testBackend';

let backend: TestBackend;
beforeEach(async () => void (backend = await startTestBackend()));
afterEach(() => backend.stop());

async function readWriteTimes(collectionName: string) {
  const {docs} = await backend.dependencies.firestore.collection(collectionName).get();
  return Object.fromEntries(docs.map(document => [document.id, document.updateTime.valueOf()]));
}

async function getFirstTilePath() {
  const [{id, version}] = (await backend.guest.get('/station-tiles')).data.tiles;
  return `/station-tiles/${id}/${version}`;
}

test('a guest reads a tile that the manifest lists', async () => {
  await publishTestFeed(backend, [buildStation()]);

  const {data} = await backend.guest.get(await getFirstTilePath());

  expect(data.records).toEqual([
    ['station-1', 'Riverside Hub', 'Uferstrasse 12, 6003 Luzern', 47.05, 8.3, 0],
  ]);
});

test('answers a matching ETag with 304, for a tile and for the manifest after another poll', async () => {
  await publishTestFeed(backend, [buildStation()]);
  for (const path of ['/station-tiles', await getFirstTilePath()]) {
    const {etag} = (await backend.guest.get(path)).headers;
    await publishTestFeed(backend, [buildStation()]);

    const response = await backend.guest.get(path, {headers: {'If-None-Match': etag}});

    expect(response.status).toBe(304);
  }
});

test('writes no tile when only the order of the stations changes', async () => {
  const stations = generateStations(300, 1);
  const readAllTimes = () =>
    Promise.all(['stationTiles', 'stationTileStatuses'].map(readWriteTimes));
  await publishTestFeed(backend, stations);
  const timesBefore = await readAllTimes();

  await publishTestFeed(backend, stations.reverse());

  expect(await readAllTimes()).toEqual(timesBefore);
});

test('a status change leaves the static tile valid', async () => {
  await publishTestFeed(backend, [buildStation()]);
  const tilePath = await getFirstTilePath();
  const connectors = [buildConnector({status: 'occupied', vehicleBatteryPct: 64})];

  await publishTestFeed(backend, [buildStation({connectors, updatedAt: '2027-01-01T00:00:00Z'})]);

  const {data} = await backend.guest.get('/station-tiles/status?tileIds=feed-1.CH.,absent');
  expect(await getFirstTilePath()).toBe(tilePath);
  expect(data).toMatchObject([{statusCodes: '1', batteryLevels: [{pct: 64}]}]);
});

test('refuses an outdated tile version', async () => {
  await publishTestFeed(backend, [buildStation()]);
  const outdatedPath = await getFirstTilePath();

  await publishTestFeed(backend, [buildStation({name: 'Renamed'})]);

  expect((await backend.guest.get(outdatedPath)).data.code).toBe('tile-not-found');
});

test('deletes a tile that has no stations left', async () => {
  await publishTestFeed(backend, [buildStation(), buildStation({id: 'dutch', country: 'NL'})]);

  await publishTestFeed(backend, [buildStation()]);

  expect(Object.keys(await readWriteTimes('stationTiles'))).toEqual(['feed-1.CH.']);
});

test('publishes no configuration beyond FeedInfo', async () => {
  const configuration = {...TEST_FEED, token: 'secret'};

  await publishStations(backend.dependencies, configuration, [], Date.now());

  expect((await backend.guest.get('/station-tiles')).data).toEqual({feeds: [TEST_FEED], tiles: []});
});

test("serves one station with the age of its feed's data", async () => {
  await backend.dependencies.firestore.doc('stations/station-1').set(buildStation());
  await publishTestFeed(backend, [buildStation()], 3_600_000);

  const {data} = await backend.guest.get('/stations/station-1');

  expect([data.station.name, Math.floor(data.dataAgeMs / 3_600_000)]).toEqual(['Riverside Hub', 1]);
});

test.each([
  ['/stations/absent', 404],
  ['/stations/a%2Fb%2Fc', 400],
  ['/stations/__name__', 400],
  ['/station-tiles/status', 400],
  ['/station-tiles/status?tileIds=', 400],
  [`/station-tiles/status?tileIds=${Array(51).fill('a')}`, 400],
])('answers %s with %s', async (path, expectedStatus) => {
  expect((await backend.guest.get(path)).status).toBe(expectedStatus);
});
