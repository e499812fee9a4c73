import type {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {createGunzip} from 'node:zlib';
import {JSONParser} from '@streamparser/json-node';
import type {AxiosResponse} from 'axios';
import {EMPTY_UPDATE} from '../../../domain/feeds/feedContent';
import {parseLocation} from '../../../domain/feeds/ocpi/parseLocation';
import {tariffSchema} from '../../../domain/feeds/ocpi/tariffSchema';
import {parseRecord} from '../../../domain/feeds/recordLog';
import type {FeedRequest, FeedResponse} from '../feedAdapter';
import {requestFeed} from '../requestFeed';

const LOCATIONS_PATH = '/charging_point_locations_ocpi.json.gz';
const TARIFFS_PATH = '/charging_point_tariffs_ocpi.json.gz';
const NOT_MODIFIED = 304;

interface FileResult<Item> {
  /** Null when the file has not been modified. */
  items: Item[] | null;
  validators: Record<string, string>;
}

function readValidators({headers}: AxiosResponse): Record<string, string> {
  return {
    ...(headers.etag && {'If-None-Match': headers.etag}),
    ...(headers['last-modified'] && {'If-Modified-Since': headers['last-modified']}),
  };
}

/** Parses one array element at a time: the decompressed locations file is about 150 MB. */
async function readGzipArray<Item>(
  body: Readable,
  parseItem: (record: unknown) => Item | null,
): Promise<Item[]> {
  const items: Item[] = [];
  const parser = new JSONParser({paths: ['$.*'], keepStack: false});
  await pipeline(body, createGunzip(), parser, async elements => {
    for await (const {value} of elements) {
      const item = parseItem(value);
      if (item) {
        items.push(item);
      }
    }
  });
  return items;
}

function fetchFile<Item>(
  request: FeedRequest,
  path: string,
  parseItem: (record: unknown) => Item | null,
): Promise<FileResult<Item>> {
  const validators = request.cacheValidators[path] ?? {};
  return requestFeed(
    request,
    {
      url: `${request.feed.baseUrl}${path}`,
      headers: {...validators, 'Accept-Encoding': 'identity'},
      responseType: 'stream',
      decompress: false,
      validateStatus: status => status === 200 || status === NOT_MODIFIED,
    },
    async (response: AxiosResponse<Readable>) => {
      if (response.status === NOT_MODIFIED) {
        response.data.resume();
        return {items: null, validators};
      }
      const items = await readGzipArray(response.data, parseItem);
      return {items, validators: readValidators(response)};
    },
  );
}

/** Status is part of the locations file, so every poll asks for both files conditionally. */
export async function fetchNdwFeed(request: FeedRequest): Promise<FeedResponse> {
  const {feed, log} = request;
  const tariffs = await fetchFile(request, TARIFFS_PATH, record =>
    parseRecord(tariffSchema, record, log),
  );
  const sites = await fetchFile(request, LOCATIONS_PATH, record =>
    parseLocation(record, feed.id, log),
  );
  const hasNewData = sites.items !== null;
  return {
    update: {
      ...EMPTY_UPDATE,
      sites: sites.items ?? [],
      isComplete: hasNewData,
      tariffs: tariffs.items ?? [],
    },
    hasNewData,
    cacheValidators: {[LOCATIONS_PATH]: sites.validators, [TARIFFS_PATH]: tariffs.validators},
  };
}
