import type {FeedUpdate} from '../../domain/feeds/feedContent';
import type {RecordLog} from '../../domain/feeds/recordLog';
import type {FeedConfig} from './feedConfig';

/** Conditional request headers, by resource path. */
export type CacheValidators = Record<string, Record<string, string>>;

export interface FeedRequest {
  feed: FeedConfig;
  time: number;
  /** When the last successful poll started; null before the first import. */
  previousPollTime: number | null;
  isFullPollDue: boolean;
  cacheValidators: CacheValidators;
  log: RecordLog;
  /** Aborts at the poll's deadline. */
  signal: AbortSignal;
}

export interface FeedResponse {
  update: FeedUpdate;
  /** False when the feed answered that its status data has not been modified. */
  hasNewData: boolean;
  cacheValidators: CacheValidators;
}

/** Reads one feed format. It rejects rather than return a partial response. */
export type FeedAdapter = (request: FeedRequest) => Promise<FeedResponse>;
