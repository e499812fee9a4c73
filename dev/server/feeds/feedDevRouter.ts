import {json, Router} from 'express';
import pLimit from 'p-limit';
import type {Station} from '../../../domain/stations/station';
import type {Dependencies} from '../../../functions/dependencies';
import {pollFeeds} from '../../../functions/feeds/feedModule';
import {pollFeed} from '../../../functions/feeds/pollFeed';
import type {DevAddresses} from '../../addresses';
import {createManualFeedConfig, MANUAL_FEED_ID} from '../../functions/feedDependencies';
import {convertToOcpi, getPolledStationId} from './convertToOcpi';
import {createOcpiRouter} from './createOcpiRouter';
import {generateStations} from './generateStations';
import {loadSwissFeed} from './loadSwissFeed';
import {simulateUsage} from './simulateUsage';

const GENERATED_STATION_COUNT = 2_000;
const GENERATOR_SEED = 1;
const POLL_INTERVAL_MS = 30_000;

async function createAutomaticFeedRouter({clock}: Dependencies): Promise<Router> {
  const realDataDirectory = process.env.REAL_DATA_DIRECTORY;
  if (realDataDirectory) {
    return Router().use('/feeds/ch', createOcpiRouter(await loadSwissFeed(realDataDirectory)));
  }
  const stations = generateStations(GENERATED_STATION_COUNT, GENERATOR_SEED);
  // Older than the poller's overlap, so that a status poll receives only the simulated changes.
  const feed = convertToOcpi(stations, clock.getTime() - 10 * 60_000);
  setInterval(() => simulateUsage(feed, clock.getTime()), POLL_INTERVAL_MS).unref();
  return Router().use('/feeds/demo', createOcpiRouter(feed));
}

/**
 * `PUT /feeds/manual/stations` adds or replaces the `Station[]` in its body in a feed that never
 * changes by itself, runs the poller on that feed, and answers with the ids that the app sees.
 */
function createManualFeedRouter(dependencies: Dependencies, addresses: DevAddresses): Router {
  const config = createManualFeedConfig(addresses);
  const stations = new Map<string, Station>();
  const feed = convertToOcpi([], 0);
  const runExclusively = pLimit(1);

  async function pollStations(updatedStations: Station[]): Promise<void> {
    updatedStations.forEach(station => stations.set(station.id, station));
    Object.assign(feed, convertToOcpi([...stations.values()], dependencies.clock.getTime()));
    const result = await pollFeed(dependencies, config);
    if (result.outcome !== 'succeeded') {
      throw new Error(`The poll of feed ${config.id} ended with ${JSON.stringify(result)}`);
    }
  }

  return Router()
    .use(`/feeds/${MANUAL_FEED_ID}`, createOcpiRouter(feed))
    .put(`/feeds/${MANUAL_FEED_ID}/stations`, json(), async (request, response) => {
      const updatedStations: Station[] = request.body;
      await runExclusively(() => pollStations(updatedStations));
      response.json(updatedStations.map(({id}) => getPolledStationId(MANUAL_FEED_ID, id)));
    });
}

export async function createFeedDevRouter(
  dependencies: Dependencies,
  addresses: DevAddresses,
): Promise<Router> {
  return Router()
    .use(await createAutomaticFeedRouter(dependencies))
    .use(createManualFeedRouter(dependencies, addresses));
}

/** Resolves after the first poll, and keeps polling. */
export async function startPolling(dependencies: Dependencies): Promise<void> {
  await pollFeeds(dependencies);
  setInterval(() => void pollFeeds(dependencies), POLL_INTERVAL_MS).unref();
}
