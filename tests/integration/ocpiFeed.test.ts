import type {RequestHandler} from 'express';
import {setEvseStatus} from '../../dev/server/feeds/ocpiFeed';
import {getPollStateReference} from '../../functions/feeds/pollState';
import {buildConnector, buildStation} from '../support/builders';
import {buildOcpiLocation} from '../support/ocpiBuilders';
import {startFeedBackend, type FeedBackend} from '../support/testFeed';

const STATION = buildStation();
const OCCUPIED_STATION = buildStation({connectors: [buildConnector({status: 'occupied'})]});
const PAGE = {status_code: 1000, data: [buildOcpiLocation()]};

let backend: FeedBackend;
beforeAll(async () => {
  backend = await startFeedBackend();
});
afterAll(() => backend.stop());

function interceptPath(path: string, handler: RequestHandler): RequestHandler {
  return (request, response, next) =>
    request.path === path ? handler(request, response, next) : next();
}

function listPaths(requests: {originalUrl: string}[]): string[] {
  return requests.map(({originalUrl}) => /\/(\w+)\?/.exec(originalUrl)![1]);
}

test.each([
  [true, 'Token c2VjcmV0'],
  [false, 'Token secret'],
])('with isTokenBase64 %s it sends "%s" and the request ids', async (isTokenBase64, expected) => {
  const feed = backend.createFeed({token: 'secret', isTokenBase64});

  await feed.pollStations([STATION]);

  expect(feed.requests[0].headers).toMatchObject({
    authorization: expected,
    'x-request-id': expect.any(String),
    'x-correlation-id': expect.any(String),
  });
});

test('between full polls it asks for the locations changed since five minutes before', async () => {
  const feed = backend.createFeed({fullPollIntervalS: 3600});
  backend.clock.time = Date.parse('2026-09-13T09:59:00Z');
  await feed.pollStations([STATION]);

  await feed.pollStations([OCCUPIED_STATION]);

  expect(listPaths(feed.requests)).toEqual(['tariffs', 'locations', 'locations']);
  expect(feed.requests[2].query.date_from).toBe('2026-09-13T09:55:00Z');
  expect(await feed.readStations()).toMatchObject([{connectors: [{status: 'occupied'}]}]);
});

test('with a status endpoint it merges deltas and asks for no location', async () => {
  const feed = backend.createFeed({fullPollIntervalS: 3600, hasStatusEndpoint: true});
  await feed.pollStations([STATION]);
  const [location] = feed.data.locations;
  setEvseStatus(location, location.evses[0], 'OUTOFORDER', backend.clock.time);

  await feed.poll();

  expect(listPaths(feed.requests)).toEqual(['tariffs', 'locations', 'status', 'status']);
  expect(await feed.readStations()).toMatchObject([{connectors: [{status: 'offline'}]}]);
});

test('it narrows a truncated status window, and fails when the shortest is truncated', async () => {
  const feed = backend.createFeed({hasStatusEndpoint: true});
  const fullPage = {status_code: 1000, data: Array(5000).fill({})};
  feed.intercept = interceptPath('/status', (_request, response) => response.json(fullPage));

  expect(await feed.pollStations([STATION])).toMatchObject({
    reason: expect.stringContaining('/status is truncated at 5000 records'),
  });
  expect(listPaths(feed.requests).filter(path => path === 'status')).toHaveLength(10);
});

test('a list of changes with null data is empty', async () => {
  const feed = backend.createFeed({fullPollIntervalS: 3600});
  await feed.pollStations([STATION]);
  feed.intercept = (_request, response) => response.json({status_code: 1000, data: null});

  expect(await feed.poll()).toEqual({outcome: 'succeeded', stationCount: 1, writeCount: 0});
});

test('it retries a server error within the poll', async () => {
  const feed = backend.createFeed();
  feed.intercept = (_request, response, next) =>
    feed.requests.length === 1 ? response.sendStatus(503) : next();

  expect(await feed.pollStations([STATION])).toMatchObject({outcome: 'succeeded'});
});

interface FailureCase {
  name: string;
  handler: RequestHandler;
  reason: string;
  requestCount: number;
  requestTimeoutS?: number;
}

const FAILURES: FailureCase[] = [
  {name: '500', handler: (_, reply) => reply.sendStatus(500), reason: '500', requestCount: 3},
  {name: '403', handler: (_, reply) => reply.sendStatus(403), reason: '403', requestCount: 1},
  {name: '429', handler: (_, reply) => reply.sendStatus(429), reason: '429', requestCount: 1},
  {
    name: 'a body that never ends',
    handler: (_, reply) => reply.type('json').write('{"data": ['),
    reason: 'exceeded requestTimeoutS 1',
    requestCount: 3,
    requestTimeoutS: 1,
  },
  {
    name: 'a truncated body',
    handler: (_, reply) => reply.type('json').send(JSON.stringify(PAGE).slice(0, -20)),
    reason: 'did not return an OCPI envelope',
    requestCount: 3,
  },
  {
    name: 'an empty array',
    handler: (_, reply) => reply.json({...PAGE, data: []}),
    reason: 'no valid location',
    requestCount: 1,
  },
  {
    name: 'OCPI status 2001 on HTTP 200',
    handler: (_, reply) => reply.json({...PAGE, status_code: 2001}),
    reason: 'OCPI status 2001',
    requestCount: 3,
  },
  {
    name: 'a Link to the same page',
    handler: (request, reply) => reply.links({next: request.originalUrl}).json(PAGE),
    reason: 'does not advance',
    requestCount: 2,
  },
  {
    name: 'a Link whose offset the server ignores',
    handler: (request, reply) =>
      reply.links({next: `?offset=${Number(request.query.offset ?? 0) + 1}`}).json(PAGE),
    reason: 'does not advance',
    requestCount: 2,
  },
  {
    name: 'a Link to another origin',
    // The same server under another name, so that following it would count as a request.
    handler: ({socket, originalUrl}, reply) =>
      reply.links({next: `http://localhost:${socket.localPort}${originalUrl}`}).json(PAGE),
    reason: 'leaves the origin',
    requestCount: 1,
  },
];

test.each(FAILURES)('$name fails the poll and changes nothing', async failure => {
  const feed = backend.createFeed({token: 'secret-token', isTokenBase64: false});
  await feed.pollStations([STATION]);
  const importTime = backend.clock.time;
  const importedStations = await feed.readStations();
  feed.requests.length = 0;
  feed.config.requestTimeoutS = failure.requestTimeoutS ?? 60;
  feed.intercept = interceptPath('/locations', failure.handler);

  const result = await feed.pollStations([OCCUPIED_STATION]);

  const state = await getPollStateReference(backend.dependencies.firestore, feed.config.id).get();
  const locationRequests = listPaths(feed.requests).filter(path => path === 'locations');
  expect(result).toEqual({outcome: 'failed', reason: expect.stringContaining(failure.reason)});
  expect(locationRequests).toHaveLength(failure.requestCount);
  expect(await feed.readStations()).toEqual(importedStations);
  expect(state.data()).toMatchObject({leaseId: null, dataReceivedAt: importTime});
  expect(JSON.stringify(backend.logs)).not.toContain('secret-token');
});
