import {randomUUID} from 'node:crypto';
import LinkHeader from 'http-link-header';
import {readEnvelope} from '../../../domain/feeds/ocpi/readEnvelope';
import type {FeedRequest} from '../feedAdapter';
import type {FeedConfig} from '../feedConfig';
import {requestFeed} from '../requestFeed';

const MAX_PAGE_COUNT = 1_000;

function buildHeaders({token, isTokenBase64}: FeedConfig): Record<string, string> {
  const headers = {'X-Request-ID': randomUUID(), 'X-Correlation-ID': randomUUID()};
  if (!token) {
    return headers;
  }
  const credentials = isTokenBase64 ? Buffer.from(token).toString('base64') : token;
  return {...headers, Authorization: `Token ${credentials}`};
}

function readRecords(url: URL, body: unknown): unknown[] {
  const records = readEnvelope(body, `The response to GET ${url.pathname}`);
  if (!Array.isArray(records)) {
    throw new Error(`GET ${url.pathname} did not return an OCPI envelope with a data array`);
  }
  return records;
}

function findNextUrl(url: URL, linkHeader: string | undefined): URL | null {
  const [link] = LinkHeader.parse(linkHeader ?? '').rel('next');
  const nextUrl = link ? new URL(link.uri, url) : null;
  // Following such a link would send the feed's token to another server.
  if (nextUrl && nextUrl.origin !== url.origin) {
    throw new Error(`The Link header leaves the origin ${url.origin} for ${nextUrl.origin}`);
  }
  return nextUrl;
}

/** Returns the whole OCPI list at `path`. Each page is parsed on arrival, to free its raw records. */
export async function fetchOcpiList<Item>(
  request: FeedRequest,
  path: string,
  query: Record<string, string>,
  parsePage: (records: unknown[]) => Item[],
): Promise<Item[]> {
  const pages: Item[][] = [];
  let previousJson = '';
  let nextUrl: URL | null = new URL(`${request.feed.baseUrl}${path}?${new URLSearchParams(query)}`);
  while (nextUrl) {
    const url: URL = nextUrl;
    const {records, link} = await requestFeed(
      request,
      {url: url.href, headers: buildHeaders(request.feed), maxRedirects: 0},
      response => ({records: readRecords(url, response.data), link: response.headers.link}),
    );
    nextUrl = findNextUrl(url, link);
    const json = JSON.stringify(records);
    if (nextUrl && (json === previousJson || pages.length >= MAX_PAGE_COUNT)) {
      throw new Error(`The Link header of ${path} does not advance after ${pages.length} page(s)`);
    }
    previousJson = json;
    pages.push(parsePage(records));
  }
  return pages.flat();
}
