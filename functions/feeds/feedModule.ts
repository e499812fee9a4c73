import type {Dependencies} from '../dependencies';

export type FeedDependencies = object;

export function loadFeedDependencies(_environment: NodeJS.ProcessEnv): FeedDependencies {
  return {};
}

export async function pollFeeds(_dependencies: Dependencies): Promise<void> {}
