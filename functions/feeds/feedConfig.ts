import {array, boolean, number, object, string, type ObjectSchema} from 'yup';
import type {FeedInfo} from '../../domain/feeds/feedInfo';

const FEED_FORMATS = ['ocpi', 'ndw', 'digitraffic'] as const;

export interface FeedConfig extends FeedInfo {
  format: (typeof FEED_FORMATS)[number];
  /** Without a trailing slash. */
  baseUrl: string;
  /** Seconds between complete listings of locations and tariffs. */
  fullPollIntervalS: number;
  /** The time limit for one response, including its body. */
  requestTimeoutS: number;
  /** The wait before the first retry of a request. It doubles for the next one. */
  retryDelayS: number;
  token: string | null;
  isTokenBase64: boolean;
  hasSessions: boolean;
  hasStatusEndpoint: boolean;
}

const feedConfigSchema: ObjectSchema<FeedConfig> = object({
  id: string()
    .matches(/^[a-z0-9-]{1,32}$/)
    .required(),
  name: string().required(),
  credit: string().required(),
  licence: string().required(),
  websiteUrl: string().url().nullable().default(null),
  format: string().oneOf(FEED_FORMATS).required(),
  baseUrl: string()
    .transform(url => url?.replace(/\/+$/, ''))
    .url()
    .required(),
  pollIntervalS: number().positive().default(60),
  fullPollIntervalS: number().min(0).default(3600),
  requestTimeoutS: number().positive().default(60),
  retryDelayS: number().min(0).default(2),
  token: string().nullable().default(null),
  isTokenBase64: boolean().default(true),
  hasSessions: boolean().default(false),
  hasStatusEndpoint: boolean().default(false),
}).exact();

/** Settings for the open national feeds, which a configured feed with the same id inherits. */
const PRESETS: Partial<FeedConfig>[] = [
  {
    id: 'fi',
    name: 'Finland',
    credit: 'Fintraffic / digitraffic.fi',
    licence: 'CC BY 4.0',
    websiteUrl: 'https://www.digitraffic.fi',
    format: 'digitraffic',
    baseUrl: 'https://afir.digitraffic.fi/api/charging-network/v1',
  },
  {
    id: 'nl',
    name: 'Netherlands',
    credit: 'Nationaal Dataportaal Wegverkeer (NDW)',
    licence: 'CC0',
    websiteUrl: 'https://opendata.ndw.nu',
    format: 'ndw',
    baseUrl: 'https://opendata.ndw.nu',
    pollIntervalS: 300,
    requestTimeoutS: 180,
  },
  {
    id: 'ch',
    name: 'Switzerland',
    credit: 'Swiss Federal Office of Energy, ich-tanke-strom',
    licence: 'Open use with credit; commercial use by permission',
    websiteUrl: 'https://www.ich-tanke-strom.ch',
    format: 'ocpi',
    baseUrl: 'https://api.emobility-prod.prometheon.bfe.admin.ch/ocpi',
    hasStatusEndpoint: true,
  },
];

const DEFAULT_FEEDS = '[{"id": "fi"}, {"id": "nl"}]';

const feedListSchema = array(object({id: string().required()}))
  // The default message would print the value, with the tokens in it.
  .typeError('FEEDS must be a JSON array of feeds')
  .json()
  .required()
  .test(
    'unique-ids',
    'FEEDS must not repeat a feed id',
    feeds => !Array.isArray(feeds) || new Set(feeds.map(feed => feed?.id)).size === feeds.length,
  );

export function createFeedConfig(settings: Partial<FeedConfig>): FeedConfig {
  const preset = PRESETS.find(({id}) => id === settings.id);
  return feedConfigSchema.validateSync({...preset, ...settings});
}

/** Reads the JSON array in `FEEDS`. Without it, the feeds are Finland and the Netherlands. */
export function readFeedConfigs(environment: NodeJS.ProcessEnv): FeedConfig[] {
  return feedListSchema.validateSync(environment.FEEDS || DEFAULT_FEEDS).map(createFeedConfig);
}
