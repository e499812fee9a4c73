import {createFeedConfig, type FeedConfig} from '../../functions/feeds/feedConfig';
import type {FeedDependencies} from '../../functions/feeds/feedModule';
import type {DevAddresses} from '../addresses';

export const MANUAL_FEED_ID = 'manual';

function createInventedFeedConfig(
  {devServerUrl}: DevAddresses,
  settings: Partial<FeedConfig>,
): FeedConfig {
  return createFeedConfig({
    credit: 'Invented stations from the Wayvolt development server',
    licence: 'CC0',
    format: 'ocpi',
    baseUrl: `${devServerUrl}/feeds/${settings.id}`,
    hasSessions: true,
    ...settings,
  });
}

/** The feed that tests fill. It is polled on request, so its long interval only keeps it fresh. */
export function createManualFeedConfig(addresses: DevAddresses): FeedConfig {
  return createInventedFeedConfig(addresses, {
    id: MANUAL_FEED_ID,
    name: 'Test stations',
    pollIntervalS: 3_600,
    fullPollIntervalS: 0,
  });
}

export function createDevFeedDependencies(addresses: DevAddresses): FeedDependencies {
  const feed = process.env.REAL_DATA_DIRECTORY
    ? createFeedConfig({id: 'ch', baseUrl: `${addresses.devServerUrl}/feeds/ch`})
    : createInventedFeedConfig(addresses, {id: 'demo', name: 'Demo network', pollIntervalS: 30});
  return {feeds: [feed]};
}
