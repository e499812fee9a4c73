import type {Dependencies} from '../dependencies';
import {readFeedConfigs, type FeedConfig} from './feedConfig';
import {pollFeed} from './pollFeed';

/** The scheduler fires some seconds early or late, which must not postpone a poll by a whole run. */
const MIN_INTERVAL_FRACTION = 0.8;

export interface FeedDependencies {
  feeds: FeedConfig[];
}

export function loadFeedDependencies(environment: NodeJS.ProcessEnv): FeedDependencies {
  return {feeds: readFeedConfigs(environment)};
}

/** Polls the feeds that are due, concurrently, so that a slow or failing one delays no other. */
export async function pollFeeds(dependencies: Dependencies): Promise<void> {
  await Promise.all(
    dependencies.feeds.map(feed =>
      pollFeed(dependencies, feed, feed.pollIntervalS * 1000 * MIN_INTERVAL_FRACTION).catch(
        (error: Error) =>
          dependencies.logger.error('Feed poll was interrupted', {
            feedId: feed.id,
            stack: error.stack,
          }),
      ),
    ),
  );
}
