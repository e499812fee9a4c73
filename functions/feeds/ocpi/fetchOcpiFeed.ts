import {parseBatteryLevels} from '../../../domain/feeds/ocpi/parseBatteryLevels';
import {parseLocation} from '../../../domain/feeds/ocpi/parseLocation';
import {parseStatuses} from '../../../domain/feeds/ocpi/parseStatuses';
import {tariffSchema, type OcpiTariff} from '../../../domain/feeds/ocpi/tariffSchema';
import {parseRecords} from '../../../domain/feeds/recordLog';
import type {BatteryLevel, Site, StatusUpdate} from '../../../domain/feeds/site';
import type {FeedRequest, FeedResponse} from '../feedAdapter';
import {fetchOcpiList} from './fetchOcpiList';

const PAGE_LIMIT = '1000';
const STATUS_LIMIT = 5_000;
/** Covers clock skew, and records that were updated while the previous poll was paging. */
const OVERLAP_MS = 5 * 60_000;
const MAX_STATUS_WINDOW_MS = 24 * 3_600_000;
/** The battery level of a session that has not been updated for this long is out of date. */
const SESSION_WINDOW_MS = 15 * 60_000;

/** OCPI limits a timestamp to 25 characters, and some servers reject fractional seconds. */
function formatTimestamp(time: number): string {
  return new Date(time).toISOString().replace(/\.\d+Z$/, 'Z');
}

function fetchSites(request: FeedRequest, query: Record<string, string>): Promise<Site[]> {
  return fetchOcpiList(request, '/locations', {...query, limit: PAGE_LIMIT}, records =>
    records.flatMap(record => parseLocation(record, request.feed.id, request.log) ?? []),
  );
}

function fetchTariffs(request: FeedRequest): Promise<OcpiTariff[]> {
  return fetchOcpiList(request, '/tariffs', {limit: PAGE_LIMIT}, records =>
    parseRecords(tariffSchema, records, request.log),
  );
}

function fetchBatteryLevels(request: FeedRequest): Promise<BatteryLevel[]> {
  const query = {date_from: formatTimestamp(request.time - SESSION_WINDOW_MS), limit: PAGE_LIMIT};
  return fetchOcpiList(request, '/sessions', query, records =>
    parseBatteryLevels(records, request.feed.id, request.log),
  );
}

/** `/status` cuts its answer at the limit without paging, so a full answer halves the window. */
async function fetchStatuses(request: FeedRequest, windowMs: number): Promise<StatusUpdate[]> {
  const query = {date_from: formatTimestamp(request.time - windowMs), limit: String(STATUS_LIMIT)};
  const records = await fetchOcpiList(request, '/status', query, page => page);
  if (records.length !== STATUS_LIMIT) {
    return parseStatuses(records, request.feed.id, request.log);
  }
  if (windowMs <= OVERLAP_MS) {
    throw new Error(`/status is truncated at ${STATUS_LIMIT} records from ${query.date_from}`);
  }
  return fetchStatuses(request, Math.max(OVERLAP_MS, windowMs / 2));
}

export async function fetchOcpiFeed(request: FeedRequest): Promise<FeedResponse> {
  const {feed, time, isFullPollDue} = request;
  const changesStartTime = (request.previousPollTime ?? 0) - OVERLAP_MS;
  const statusWindowMs = Math.min(time - changesStartTime, MAX_STATUS_WINDOW_MS);
  const siteQuery: Record<string, string> = isFullPollDue
    ? {}
    : {date_from: formatTimestamp(changesStartTime)};
  const needsSites = isFullPollDue || !feed.hasStatusEndpoint;

  return {
    update: {
      isComplete: isFullPollDue,
      tariffs: isFullPollDue ? await fetchTariffs(request) : [],
      sites: needsSites ? await fetchSites(request, siteQuery) : [],
      statuses: feed.hasStatusEndpoint ? await fetchStatuses(request, statusWindowMs) : [],
      batteryLevels: feed.hasSessions ? await fetchBatteryLevels(request) : [],
    },
    hasNewData: true,
    cacheValidators: {},
  };
}
