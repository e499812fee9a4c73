import {z} from 'zod';
import {buildSiteId} from '../identifiers';
import {parseRecords, type RecordLog} from '../recordLog';
import type {StatusUpdate} from '../site';
import {mapStatus} from './enumerations';
import {defineOptionalField, enumField, idField, partyFields, timestampField} from './fields';

const statusSchema = z.object({
  ...partyFields,
  location_id: idField,
  evse_uid: idField,
  status: defineOptionalField(enumField),
  last_updated: timestampField,
});

/** Reads the records of `/status`, the Swiss extension of OCPI. */
export function parseStatuses(records: unknown[], feedId: string, log: RecordLog): StatusUpdate[] {
  return parseRecords(statusSchema, records, log).map(record => ({
    siteId: buildSiteId(feedId, record, record.location_id),
    evseId: record.evse_uid.toLowerCase(),
    status: mapStatus(record.status),
    statusAt: record.last_updated,
  }));
}
