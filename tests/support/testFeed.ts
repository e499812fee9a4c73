import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import express, {type Request, type RequestHandler} from 'express';
import type {PushPayload} from '@/domain/alerts/pushPayload';
import type {Station} from '@/domain/stations/station';
import {convertToOcpi, getPolledStationId} from '../../dev/server/feeds/convertToOcpi';
import {createOcpiRouter} from '../../dev/server/feeds/createOcpiRouter';
import {createFeedConfig, type FeedConfig} from '../../functions/feeds/feedConfig';
import {pollFeed} from '../../functions/feeds/pollFeed';
import type {SendOutcome} from '../../functions/push/pushSender';
import {startTestBackend} from './testBackend';

/** Starts a backend with a manual clock and a recording push sender, and a server for its feeds. */
export async function startFeedBackend(startTime = Date.parse('2026-09-12T10:00:00Z')) {
  const clock = {time: startTime, getTime: () => clock.time};
  const send = jest.fn(
    async (_token: string, _payload: PushPayload): Promise<SendOutcome> => 'sent',
  );
  const backend = await startTestBackend({clock, pushSender: {send}, feeds: []});
  const {dependencies} = backend;
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  /** Returns a feed of its own for one test. By default it is OCPI and every poll is complete. */
  function createFeed(settings: Partial<FeedConfig> = {}) {
    const id = `feed-${randomBytes(4).toString('hex')}`;
    const config = createFeedConfig({
      id,
      name: 'Test feed',
      credit: 'Test',
      licence: 'CC0',
      format: 'ocpi',
      baseUrl: `${origin}/${id}`,
      fullPollIntervalS: 0,
      retryDelayS: 0,
      ...settings,
    });
    const feed = {
      config,
      data: convertToOcpi([], 0),
      requests: [] as Request[],
      /** Runs before the OCPI endpoints, and may answer in their place. */
      intercept: ((_request, _response, next) => next()) as RequestHandler,
      getStationId: (stationId: string) => getPolledStationId(id, stationId),
      setStations(stations: Station[]) {
        Object.assign(feed.data, convertToOcpi(stations, clock.time));
      },
      /** Advances the clock by a minute, and polls. */
      poll() {
        clock.time += 60_000;
        return pollFeed(dependencies, config);
      },
      pollStations(stations: Station[]) {
        feed.setStations(stations);
        return feed.poll();
      },
      async readStations() {
        const query = dependencies.firestore.collection('stations').where('feedId', '==', id);
        return (await query.get()).docs.map(document => document.data() as Station);
      },
    };
    const recordRequest: RequestHandler = (request, response, next) => {
      feed.requests.push(request);
      return feed.intercept(request, response, next);
    };
    app.use(`/${id}`, recordRequest, createOcpiRouter(feed.data));
    return feed;
  }

  /** Returns a signed-in user with one registered device. */
  async function createPushUser() {
    const user = await backend.createUser();
    const token = createPushToken();
    await user.client.post('/push/devices', {token});
    return {...user, token};
  }

  return {
    ...backend,
    clock,
    send,
    createFeed,
    createPushUser,
    listPushes: (token: string) =>
      send.mock.calls.filter(call => call[0] === token).map(([, payload]) => payload),
    async stop() {
      server.close().closeAllConnections();
      await backend.stop();
    },
  };
}

export function createPushToken(): string {
  return `apns:${randomBytes(32).toString('hex')}`;
}

export type FeedBackend = Awaited<ReturnType<typeof startFeedBackend>>;
