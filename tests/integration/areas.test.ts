import {randomUUID} from 'node:crypto';
import {notifyAreas} from '../../functions/alerts/notifyAreas';
import {deliverDuePushes} from '../../functions/push/pushOutbox';
import {buildStation} from '../support/builders';
import {startFeedBackend, type FeedBackend} from '../support/testFeed';

const AREA = {name: 'Home', centerLat: 47, centerLon: 8, radiusKm: 10};
const EXISTING = buildStation({id: 'existing', lat: 47.01, lon: 8});
const JUST_INSIDE = buildStation({id: 'inside', name: 'Edge Park', lat: 46.9101, lon: 8});
const JUST_OUTSIDE = buildStation({id: 'outside', lat: 46.91, lon: 8});

let backend: FeedBackend;
beforeAll(async () => {
  backend = await startFeedBackend();
});
afterAll(() => backend.stop());

/** Returns a user who subscribed to `AREA` before a feed's first import of `EXISTING`. */
async function setUpArea() {
  const {client, token} = await backend.createPushUser();
  const path = `/areas/${randomUUID()}`;
  await client.put(path, AREA);
  const feed = backend.createFeed();
  await feed.pollStations([EXISTING]);
  return {client, path, feed, listPushes: () => backend.listPushes(token)};
}

test('a first import notifies nobody', async () => {
  expect((await setUpArea()).listPushes()).toEqual([]);
});

test('a new station inside the circle notifies once', async () => {
  const {feed, client, listPushes} = await setUpArea();

  await feed.pollStations([EXISTING, JUST_INSIDE]);
  await feed.poll();

  const url = `wayvolt://station/${feed.getStationId('inside')}`;
  expect(listPushes()).toMatchObject([{title: '1 new station in Home', body: 'Edge Park', url}]);
  expect((await client.get('/areas')).data).toMatchObject([
    {latestMatch: {stationName: 'Edge Park', stationCount: 1}},
  ]);
});

test('a new station just outside the circle notifies nobody', async () => {
  const {feed, listPushes} = await setUpArea();

  await feed.pollStations([EXISTING, JUST_OUTSIDE]);

  expect(listPushes()).toEqual([]);
});

test('several new stations make one push, which names the nearest', async () => {
  const {feed, listPushes} = await setUpArea();
  const nearest = buildStation({id: 'near', name: 'Centre Park', lat: 47.001, lon: 7.999});

  await feed.pollStations([EXISTING, JUST_INSIDE, JUST_OUTSIDE, nearest]);

  expect(listPushes()).toMatchObject([
    {title: '2 new stations in Home', body: 'Centre Park and 1 more'},
  ]);
});

test('a station that was removed and returns is not new', async () => {
  const {feed, listPushes} = await setUpArea();
  await feed.pollStations([JUST_OUTSIDE]);
  backend.clock.time += 25 * 3_600_000;
  expect(await feed.poll()).toMatchObject({stationCount: 1});

  expect(await feed.pollStations([JUST_OUTSIDE, EXISTING])).toMatchObject({stationCount: 2});

  expect(listPushes()).toEqual([]);
});

test('a poll that repeats an interrupted one sends no second push', async () => {
  const {listPushes} = await setUpArea();

  for (let attempt = 0; attempt < 2; attempt++) {
    await notifyAreas(backend.dependencies, [JUST_INSIDE]);
    await deliverDuePushes(backend.dependencies);
  }

  expect(listPushes()).toHaveLength(1);
});

test('an edited area matches by its new circle', async () => {
  const {feed, client, path, listPushes} = await setUpArea();
  await client.put(path, {...AREA, name: ' Wider ', radiusKm: 11});

  await feed.pollStations([EXISTING, JUST_OUTSIDE]);

  expect(listPushes()).toMatchObject([{title: '1 new station in Wider'}]);
});

test('a deleted area notifies nobody', async () => {
  const {feed, client, path, listPushes} = await setUpArea();
  await client.delete(path);

  await feed.pollStations([EXISTING, JUST_INSIDE]);

  expect(listPushes()).toEqual([]);
});

test('a 21st area is refused, and an existing one can still be edited', async () => {
  const {client} = await backend.createUser();
  const paths = Array.from({length: 21}, () => `/areas/${randomUUID()}`);
  const farArea = {...AREA, centerLat: 10};
  for (const path of paths.slice(0, 20)) {
    await client.put(path, farArea);
  }

  expect((await client.put(paths[20], farArea)).data.code).toBe('area-limit');
  expect((await client.put(paths[0], {...farArea, name: 'Renamed'})).status).toBe(200);
});

test.each([undefined, {...AREA, radiusKm: 51}, {...AREA, centerLat: 'north'}])(
  'the body %j is refused',
  async body => {
    const {client} = await backend.createUser();

    expect((await client.put(`/areas/${randomUUID()}`, body)).status).toBe(400);
  },
);

test('a guest cannot save an area', async () => {
  expect((await backend.guest.put(`/areas/${randomUUID()}`, AREA)).status).toBe(401);
});
