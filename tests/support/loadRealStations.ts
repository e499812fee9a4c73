import {createRecordLog} from '@/domain/feeds/recordLog';
import type {Station} from '@/domain/stations/station';
import {readStations} from '../../scripts/feeds/readOcpiFiles';
import {getRealDataPath} from './realData';

/** Shortly after the Swiss snapshot was taken. A fixed time keeps time-of-day prices constant. */
export const SNAPSHOT_TIME = Date.parse('2027-01-02T12:30:00Z');

const FEED_IDS = {switzerland: 'ch', netherlands: 'nl'};

export function loadRealStations(country: keyof typeof FEED_IDS): Promise<Station[]> {
  const files = {
    feedId: FEED_IDS[country],
    locationsPath: getRealDataPath(`feeds/${country}/locations.json.gz`),
    tariffsPath: getRealDataPath(`feeds/${country}/tariffs.json.gz`),
  };
  return readStations(files, SNAPSHOT_TIME, createRecordLog());
}
