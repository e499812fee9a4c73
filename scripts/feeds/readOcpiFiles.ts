import {readFile} from 'node:fs/promises';
import {gunzipSync} from 'node:zlib';
import {buildStations} from '../../domain/feeds/buildStations';
import {applyFeedUpdate, EMPTY_CONTENT, EMPTY_UPDATE} from '../../domain/feeds/feedContent';
import {parseLocation} from '../../domain/feeds/ocpi/parseLocation';
import {readEnvelope} from '../../domain/feeds/ocpi/readEnvelope';
import {tariffSchema} from '../../domain/feeds/ocpi/tariffSchema';
import {parseRecords, type RecordLog} from '../../domain/feeds/recordLog';
import type {Station} from '../../domain/stations/station';

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);

interface OcpiFiles {
  feedId: string;
  locationsPath: string;
  tariffsPath?: string;
}

async function readJsonFile(path: string): Promise<unknown> {
  const bytes = await readFile(path);
  try {
    const isGzip = bytes.subarray(0, GZIP_SIGNATURE.length).equals(GZIP_SIGNATURE);
    // TextDecoder drops the byte order mark that some editors write.
    const decoder = new TextDecoder('utf-8', {fatal: true});
    return JSON.parse(decoder.decode(isGzip ? gunzipSync(bytes) : bytes));
  } catch (error) {
    throw new Error(`${path} is not UTF-8 JSON, plain or gzip: ${(error as Error).message}`, {
      cause: error,
    });
  }
}

/** Returns the records of a file that holds an OCPI array or object, bare or in its envelope. */
export async function readOcpiRecords(path: string): Promise<unknown[]> {
  const body = await readJsonFile(path);
  return [readEnvelope(body, path) ?? body].flat();
}

/** Returns the stations that a first poll of these files would store at `time`. */
export async function readStations(
  {feedId, locationsPath, tariffsPath}: OcpiFiles,
  time: number,
  log: RecordLog,
): Promise<Station[]> {
  const locationRecords = await readOcpiRecords(locationsPath);
  const sites = locationRecords.flatMap(record => parseLocation(record, feedId, log) ?? []);
  if (sites.length === 0) {
    const cause = log.skippedRecordExamples[0] ?? 'the list is empty';
    throw new Error(`${locationsPath} has no valid OCPI location (${cause})`);
  }
  const tariffRecords = tariffsPath ? await readOcpiRecords(tariffsPath) : [];
  const tariffs = parseRecords(tariffSchema, tariffRecords, log);
  if (tariffRecords.length > 0 && tariffs.length === 0) {
    throw new Error(`${tariffsPath} has no valid OCPI tariff`);
  }
  const content = applyFeedUpdate(EMPTY_CONTENT, {...EMPTY_UPDATE, sites, tariffs}, time);
  return buildStations({sites: content.sites.values(), tariffs, batteryLevels: []}, time);
}
