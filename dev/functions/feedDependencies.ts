import type {FeedDependencies} from '../../functions/feeds/feedModule';
import type {DevAddresses} from '../addresses';

export function createDevFeedDependencies(_addresses: DevAddresses): FeedDependencies {
  return {};
}
