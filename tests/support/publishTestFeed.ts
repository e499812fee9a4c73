import type {FeedInfo} from '@/domain/feeds/feedInfo';
import type {Station} from '@/domain/stations/station';
import {publishStations} from '../../functions/stations/publishStations';
import type {TestBackend} from './testBackend';

export const TEST_FEED: FeedInfo = {
  id: 'feed-1',
  name: 'Test feed',
  credit: 'Test operator',
  licence: 'CC0',
  websiteUrl: null,
  pollIntervalS: 60,
};

/** Publishes `stations` as the whole of `TEST_FEED`, as if its data had arrived `dataAgeMs` ago. */
export function publishTestFeed({dependencies}: TestBackend, stations: Station[], dataAgeMs = 0) {
  const feedStations = stations.map(station => ({...station, feedId: TEST_FEED.id}));
  return publishStations(dependencies, TEST_FEED, feedStations, Date.now() - dataAgeMs);
}
