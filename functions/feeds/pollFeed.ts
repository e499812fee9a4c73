import type {DocumentReference} from 'firebase-admin/firestore';
import {buildStations} from '../../domain/feeds/buildStations';
import {applyFeedUpdate, type FeedContent, type FeedUpdate} from '../../domain/feeds/feedContent';
import {findFreedConnectorTypes} from '../../domain/feeds/findFreedConnectorTypes';
import {createRecordLog} from '../../domain/feeds/recordLog';
import type {ConnectorType, Station} from '../../domain/stations/station';
import {fireAlerts} from '../alerts/fireAlerts';
import {notifyAreas} from '../alerts/notifyAreas';
import type {Dependencies} from '../dependencies';
import {deliverDuePushes} from '../push/pushOutbox';
import {publishStations} from '../stations/publishStations';
import {fetchDigitrafficFeed} from './digitraffic/fetchDigitrafficFeed';
import type {FeedAdapter, FeedResponse} from './feedAdapter';
import type {FeedConfig} from './feedConfig';
import {fetchNdwFeed} from './ndw/fetchNdwFeed';
import {fetchOcpiFeed} from './ocpi/fetchOcpiFeed';
import {acquireLease, getPollStateReference, type Lease} from './pollState';
import {
  deleteOtherSnapshots,
  loadSnapshot,
  saveSnapshot,
  type StationHashes,
} from './snapshotStore';
import {
  findOrphanedIds,
  findStationChanges,
  writeStations,
  type StationChanges,
} from './stationWrites';

/** Leaves part of the poller function's timeout for the writes. */
const FETCH_DEADLINE_MS = 5 * 60_000;

const ADAPTERS: Record<FeedConfig['format'], FeedAdapter> = {
  ocpi: fetchOcpiFeed,
  ndw: fetchNdwFeed,
  digitraffic: fetchDigitrafficFeed,
};

export type PollResult =
  | {outcome: 'skipped'}
  | {outcome: 'failed'; reason: string}
  | {outcome: 'succeeded'; stationCount: number; writeCount: number};

interface Poll {
  dependencies: Dependencies;
  feed: FeedConfig;
  lease: Lease;
  time: number;
}

interface MergeResult {
  content: FeedContent;
  freedTypes: Map<string, Set<ConnectorType>>;
  previousHashes: StationHashes;
}

async function fetchFeed({dependencies, feed, lease, time}: Poll): Promise<FeedResponse> {
  const {succeededAt, fullPollAt, cacheValidators} = lease.state;
  const log = createRecordLog();
  const response = await ADAPTERS[feed.format]({
    feed,
    time,
    previousPollTime: succeededAt,
    isFullPollDue: time - fullPollAt >= feed.fullPollIntervalS * 1000,
    cacheValidators,
    log,
    signal: AbortSignal.timeout(FETCH_DEADLINE_MS),
  });
  if (log.skippedRecordCount > 0 || log.omittedConnectorCounts.size > 0) {
    dependencies.logger.warn('Feed records were skipped', {
      feedId: feed.id,
      ...log,
      omittedConnectorCounts: Object.fromEntries(log.omittedConnectorCounts),
    });
  }
  if (response.update.isComplete && response.update.sites.length === 0) {
    throw new Error('The complete listing has no valid location');
  }
  return response;
}

/** Returns nothing that refers to the previous sites, so that their memory is free for the rest. */
async function mergeUpdate(
  {dependencies, lease}: Poll,
  reference: DocumentReference,
  update: FeedUpdate,
): Promise<MergeResult> {
  const previous = await loadSnapshot(reference, lease.state.snapshotId, update.sites);
  const content = applyFeedUpdate(previous.content, update, dependencies.clock.getTime());
  return {
    content,
    freedTypes: findFreedConnectorTypes(previous.content.sites, content.sites),
    previousHashes: previous.stationHashes,
  };
}

/** Returns the number of station documents that were written or deleted. */
async function storeStations(
  {dependencies: {firestore}, feed, lease}: Poll,
  stations: Station[],
  changes: StationChanges,
): Promise<number> {
  // After an interrupted poll the snapshot's hashes may not describe the documents.
  const [writtenStations, removedIds] = lease.state.hasUncommittedWrites
    ? [stations, await findOrphanedIds(firestore, feed.id, stations)]
    : [changes.changedStations, changes.removedIds];
  const writeCount = writtenStations.length + removedIds.length;
  if (writeCount > 0) {
    await lease.update({hasUncommittedWrites: true});
    await writeStations(firestore, writtenStations, removedIds);
  }
  return writeCount;
}

/** The snapshot is committed last, so the next poll repeats whatever an interrupted one left out. */
async function runPoll(poll: Poll): Promise<PollResult> {
  const {dependencies, feed, lease, time} = poll;
  const reference = getPollStateReference(dependencies.firestore, feed.id);
  const {update, hasNewData, cacheValidators} = await fetchFeed(poll);
  const {content, freedTypes, previousHashes} = await mergeUpdate(poll, reference, update);
  const stations = buildStations(
    {sites: content.sites.values(), tariffs: content.tariffs, batteryLevels: update.batteryLevels},
    time,
  );
  const changes = findStationChanges(previousHashes, stations);
  const dataReceivedAt = hasNewData ? time : lease.state.dataReceivedAt;

  const writeCount = await storeStations(poll, stations, changes);
  await publishStations(dependencies, feed, stations, dataReceivedAt);
  const isFirstImport = lease.state.snapshotId === null;
  if (!isFirstImport) {
    await fireAlerts(dependencies, freedTypes);
    await notifyAreas(dependencies, changes.newStations);
  }

  await saveSnapshot(reference, lease.id, {content, stationHashes: changes.stationHashes});
  await lease.update({
    snapshotId: lease.id,
    hasUncommittedWrites: false,
    succeededAt: time,
    fullPollAt: update.isComplete ? time : lease.state.fullPollAt,
    dataReceivedAt,
    cacheValidators,
  });
  await deleteOtherSnapshots(reference, lease.id);
  return {outcome: 'succeeded', stationCount: stations.length, writeCount};
}

/**
 * Polls `feed` and sends the pushes that are due, unless another poll of it is running or started
 * less than `minIntervalMs` ago.
 */
export async function pollFeed(
  dependencies: Dependencies,
  feed: FeedConfig,
  minIntervalMs = 0,
): Promise<PollResult> {
  const {firestore, clock, logger} = dependencies;
  const time = clock.getTime();
  const lease = await acquireLease(getPollStateReference(firestore, feed.id), time, minIntervalMs);
  if (!lease) {
    return {outcome: 'skipped'};
  }
  // Only the message is logged: an axios error also holds the request headers, with the token.
  const result = await runPoll({dependencies, feed, lease, time}).catch(
    (error: Error): PollResult => ({outcome: 'failed', reason: error.message}),
  );
  if (result.outcome === 'failed') {
    logger.error('Feed poll failed', {feedId: feed.id, reason: result.reason});
  }
  await lease.release({lastError: result.outcome === 'failed' ? result.reason : null});
  await deliverDuePushes(dependencies);
  return result;
}
