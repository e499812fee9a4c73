import {join} from 'node:path';
import {readOcpiRecords} from '../../../scripts/feeds/readOcpiFiles';
import {
  applyStatuses,
  type LocationRecord,
  type OcpiFeed,
  type OcpiRecord,
  type StatusRecord,
} from './ocpiFeed';

/** Returns the real Swiss snapshot under `realDataDirectory`, with the statuses of one file. */
export async function loadSwissFeed(
  realDataDirectory: string,
  statusFileName = 'status.json.gz',
): Promise<OcpiFeed> {
  const readRecords = (fileName: string): Promise<unknown[]> =>
    readOcpiRecords(join(realDataDirectory, 'feeds/switzerland', fileName));
  const feed = {
    locations: (await readRecords('locations.json.gz')) as LocationRecord[],
    tariffs: (await readRecords('tariffs.json.gz')) as OcpiRecord[],
    sessions: [],
  };
  applyStatuses(feed, (await readRecords(statusFileName)) as StatusRecord[]);
  return feed;
}
