import {generateStations} from '../../dev/server/feeds/generateStations';
import {pollFeeds} from '../../functions/feeds/feedModule';
import {pollFeed} from '../../functions/feeds/pollFeed';
import {acquireLease, getPollStateReference} from '../../functions/feeds/pollState';
import {buildConnector, buildStation} from '../support/builders';
import {buildEnergyElement} from '../support/ocpiBuilders';
import {startFeedBackend, type FeedBackend} from '../support/testFeed';

const HOUR_MS = 3_600_000;
const FIRST = buildStation({id: 'a'});
const SECOND = buildStation({id: 'b'});
const OCCUPIED = {connectors: [buildConnector({status: 'occupied'})]};

let backend: FeedBackend;
beforeAll(async () => {
  backend = await startFeedBackend();
});
afterAll(() => backend.stop());

function getStateReference(feedId: string) {
  return getPollStateReference(backend.dependencies.firestore, feedId);
}

test('imports a paged feed with its tariffs, hours and battery levels', async () => {
  const feed = backend.createFeed({hasSessions: true});
  const stations = generateStations(520, 7);

  await feed.pollStations(stations);

  const storedStations = new Map((await feed.readStations()).map(item => [item.id, item]));
  expect(storedStations.size).toBe(520);
  for (const {id, feedId, updatedAt, ...fields} of stations) {
    expect(storedStations.get(feed.getStationId(id))).toMatchObject(fields);
  }
});

test('writes no station when only the timestamps changed', async () => {
  const feed = backend.createFeed();
  await feed.pollStations([FIRST, SECOND]);

  expect(await feed.pollStations([SECOND, FIRST])).toMatchObject({writeCount: 0});
});

test('writes only the station that changed', async () => {
  const feed = backend.createFeed();
  await feed.pollStations([FIRST, SECOND]);

  expect(await feed.pollStations([FIRST, {...SECOND, ...OCCUPIED}])).toMatchObject({writeCount: 1});
});

test('skips and logs a malformed record, and keeps the others', async () => {
  const feed = backend.createFeed();
  feed.setStations([FIRST, SECOND]);
  feed.data.locations[0].coordinates = null;

  expect(await feed.poll()).toMatchObject({outcome: 'succeeded', stationCount: 1});
  expect(backend.logs.at(-1)).toMatchObject({
    level: 'warn',
    details: {skippedRecordExamples: [expect.stringContaining('id "a": coordinates')]},
  });
});

test('keeps a station that is absent from one poll, and removes it after 24 hours', async () => {
  const feed = backend.createFeed();
  await feed.pollStations([FIRST, SECOND]);

  await feed.pollStations([FIRST]);
  expect(await feed.readStations()).toHaveLength(2);

  backend.clock.time += 24 * HOUR_MS;
  await feed.poll();
  expect(await feed.readStations()).toMatchObject([{id: feed.getStationId('a')}]);
});

test('removes a station as soon as its location is unpublished', async () => {
  const feed = backend.createFeed();
  await feed.pollStations([FIRST, SECOND]);
  feed.data.locations[1].publish = false;

  await feed.poll();

  expect(await feed.readStations()).toHaveLength(1);
});

test('a price follows the time of day between full polls', async () => {
  const feed = backend.createFeed({fullPollIntervalS: 48 * 3600});
  backend.clock.time = Date.parse('2026-10-01T21:50+02:00');
  feed.setStations([FIRST]);
  const nightRate = buildEnergyElement(0.2, {start_time: '22:00', end_time: '06:00'});
  feed.data.tariffs[0].elements = [nightRate, buildEnergyElement(0.5)];
  await feed.poll();

  backend.clock.time += HOUR_MS;
  await feed.poll();

  expect((await feed.readStations())[0].connectors[0].tariff?.pricePerKwh).toBe(0.2);
});

test('skips a feed whose lease is held, and takes the lease over once it expires', async () => {
  const feed = backend.createFeed();
  const lease = await acquireLease(getStateReference(feed.config.id), backend.clock.time, 0);

  expect(await feed.pollStations([FIRST])).toEqual({outcome: 'skipped'});

  backend.clock.time += 10 * 60_000;
  expect(await feed.poll()).toMatchObject({outcome: 'succeeded'});
  await expect(lease!.update({snapshotId: 'late'})).rejects.toThrow('has expired');
});

test('skips a feed that was polled within the minimum interval', async () => {
  const feed = backend.createFeed();
  await feed.pollStations([FIRST]);

  expect(await pollFeed(backend.dependencies, feed.config, 1)).toEqual({outcome: 'skipped'});
});

test('repairs the documents that an interrupted poll wrote', async () => {
  const feed = backend.createFeed();
  await feed.pollStations([FIRST]);
  const [station] = await feed.readStations();
  const collection = backend.dependencies.firestore.collection('stations');
  await collection.doc(station.id).set({...station, ...OCCUPIED});
  await collection.doc('orphan').set({...station, id: 'orphan'});
  await getStateReference(feed.config.id).update({hasUncommittedWrites: true});

  await feed.poll();

  expect(await feed.readStations()).toEqual([station]);
});

test('keeps only the latest snapshot', async () => {
  const feed = backend.createFeed();
  await feed.pollStations([FIRST]);
  await feed.poll();

  const chunks = await getStateReference(feed.config.id).collection('snapshotChunks').get();

  expect(chunks.size).toBe(1);
});

test('one failing feed does not stop another', async () => {
  const [failingFeed, workingFeed] = [backend.createFeed(), backend.createFeed()];
  failingFeed.intercept = (_request, response) => response.sendStatus(500);
  workingFeed.setStations([FIRST]);

  await pollFeeds({...backend.dependencies, feeds: [failingFeed.config, workingFeed.config]});

  expect(await workingFeed.readStations()).toHaveLength(1);
});
