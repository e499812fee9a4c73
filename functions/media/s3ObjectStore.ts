import {AwsClient} from 'aws4fetch';
import {XMLParser} from 'fast-xml-parser';
import pLimit from 'p-limit';
import {PHOTO_CONTENT_TYPE} from '@/domain/media/media';
import type {ObjectStore} from './objectStore';

export interface S3Settings {
  /** The bucket's URL without a trailing slash, in path style or virtual-host style. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const URL_LIFETIME_S = 300;
const REQUEST_TIMEOUT_MS = 20_000;
const REMOVAL_CONCURRENCY = 16;

const listParser = new XMLParser({parseTagValue: false, isArray: name => name === 'Contents'});

export function createS3ObjectStore({bucketUrl, ...credentials}: S3Settings): ObjectStore {
  const client = new AwsClient({...credentials, service: 's3', retries: 2});

  function sendRequest(path: string, init: RequestInit = {}): Promise<Response> {
    return client.fetch(bucketUrl + path, {
      ...init,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  function assertSuccess(response: Response): Response {
    if (!response.ok) {
      throw new Error(`The S3 request failed with status ${response.status}`);
    }
    return response;
  }

  async function signUrl(
    method: string,
    key: string,
    headers: Record<string, string> = {},
  ): Promise<string> {
    // Without allHeaders, Content-Length and Content-Type are left out of the signature.
    const request = await client.sign(`${bucketUrl}/${key}?X-Amz-Expires=${URL_LIFETIME_S}`, {
      method,
      headers,
      aws: {signQuery: true, allHeaders: true},
    });
    return request.url;
  }

  /** Returns the first page of keys. */
  async function listKeys(prefix: string): Promise<string[]> {
    const response = await sendRequest(`?list-type=2&prefix=${encodeURIComponent(prefix)}`);
    const {Contents = []} = listParser.parse(await assertSuccess(response).text()).ListBucketResult;
    return Contents.map((object: {Key: string}) => object.Key);
  }

  async function remove(key: string): Promise<void> {
    assertSuccess(await sendRequest(`/${key}`, {method: 'DELETE'}));
  }

  return {
    remove,
    async read(key) {
      const response = await sendRequest(`/${key}`);
      return response.status === 404
        ? null
        : Buffer.from(await assertSuccess(response).arrayBuffer());
    },
    async write(key, bytes) {
      const headers = {'Content-Type': PHOTO_CONTENT_TYPE};
      assertSuccess(
        await sendRequest(`/${key}`, {method: 'PUT', headers, body: Buffer.from(bytes)}),
      );
    },
    async removeAll(prefix) {
      for (let keys = await listKeys(prefix); keys.length > 0; keys = await listKeys(prefix)) {
        await pLimit(REMOVAL_CONCURRENCY).map(keys, remove);
      }
    },
    createUploadUrl: (key, byteCount) =>
      signUrl('PUT', key, {
        'Content-Type': PHOTO_CONTENT_TYPE,
        'Content-Length': String(byteCount),
      }),
    createDownloadUrl: key => signUrl('GET', key),
  };
}
