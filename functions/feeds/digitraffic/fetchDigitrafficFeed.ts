import type {AxiosResponse} from 'axios';
import {
  parseDigitrafficSites,
  parseDigitrafficStatuses,
  parseDigitrafficTariffs,
} from '../../../domain/feeds/digitraffic/parseDigitraffic';
import type {FeedRequest, FeedResponse} from '../feedAdapter';
import {requestFeed} from '../requestFeed';

// Digitraffic answers 406 or 429 when one of these is missing.
const HEADERS = {
  'Digitraffic-User': 'Wayvolt',
  Accept: 'application/json, application/geo+json',
  'Accept-Encoding': 'gzip',
};

function fetchList(request: FeedRequest, path: string, listName: string): Promise<unknown[]> {
  return requestFeed(
    request,
    {url: `${request.feed.baseUrl}${path}`, headers: HEADERS},
    (response: AxiosResponse<Record<string, unknown> | null>) => {
      const records = response.data?.[listName];
      if (!Array.isArray(records)) {
        throw new Error(`GET ${path} did not return an object with a ${listName} array`);
      }
      return records;
    },
  );
}

export async function fetchDigitrafficFeed(request: FeedRequest): Promise<FeedResponse> {
  const {feed, log, isFullPollDue} = request;
  const tariffs = isFullPollDue ? await fetchList(request, '/tariffs/all', 'tariffs') : [];
  const features = isFullPollDue ? await fetchList(request, '/locations/all', 'features') : [];
  const statuses = parseDigitrafficStatuses(
    await fetchList(request, '/locations/statuses/all', 'statuses'),
    log,
  );
  if (statuses.length === 0) {
    throw new Error('GET /locations/statuses/all returned no valid status');
  }
  return {
    update: {
      sites: parseDigitrafficSites(features, feed.id, log),
      isComplete: isFullPollDue,
      tariffs: parseDigitrafficTariffs(tariffs, log),
      statuses,
      batteryLevels: [],
    },
    hasNewData: true,
    cacheValidators: {},
  };
}
