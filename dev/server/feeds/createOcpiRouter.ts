import {Router, type RequestHandler} from 'express';
import {listStatuses, type OcpiFeed, type OcpiRecord} from './ocpiFeed';

const MAX_PAGE_SIZE = 500;

function createListHandler(listRecords: () => OcpiRecord[], isPaged: boolean): RequestHandler {
  return (request, response) => {
    const url = new URL(request.originalUrl, `http://${request.host}`);
    const dateFrom = url.searchParams.get('date_from');
    const offset = Number(url.searchParams.get('offset'));
    const requestedLimit = Number(url.searchParams.get('limit') ?? MAX_PAGE_SIZE);
    const limit = isPaged ? Math.min(requestedLimit, MAX_PAGE_SIZE) : requestedLimit;
    const records = listRecords().filter(
      record => !dateFrom || Date.parse(record.last_updated) >= Date.parse(dateFrom),
    );
    if (isPaged && offset + limit < records.length) {
      url.searchParams.set('offset', String(offset + limit));
      response.links({next: url.href});
    }
    response.set({'X-Total-Count': records.length, 'X-Limit': limit}).json({
      data: records.slice(offset, offset + limit),
      status_code: 1000,
      timestamp: new Date().toISOString(),
    });
  };
}

/** Serves `feed` as an OCPI sender, with the unpaged `/status` of the Swiss national feed. */
export function createOcpiRouter(feed: OcpiFeed): Router {
  return Router()
    .get(
      '/locations',
      createListHandler(() => feed.locations, true),
    )
    .get(
      '/tariffs',
      createListHandler(() => feed.tariffs, true),
    )
    .get(
      '/sessions',
      createListHandler(() => feed.sessions, true),
    )
    .get(
      '/status',
      createListHandler(() => listStatuses(feed), false),
    );
}
