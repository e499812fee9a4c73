import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {createRecordLog} from '../../domain/feeds/recordLog';
import {buildOcpiLocation} from '../../tests/support/ocpiBuilders';
import {readStations} from './readOcpiFiles';

const directory = mkdtempSync(join(tmpdir(), 'ocpi-'));
afterAll(() => rmSync(directory, {recursive: true}));

const LOCATION_JSON = JSON.stringify(buildOcpiLocation());

function readLocations(contents: string | Buffer) {
  const locationsPath = join(directory, 'locations');
  writeFileSync(locationsPath, contents);
  return readStations({feedId: 'file', locationsPath}, 0, createRecordLog());
}

test.each([
  ['an array', `[${LOCATION_JSON}]`],
  ['one object', LOCATION_JSON],
  ['an envelope', `{"status_code": 1000, "data": [${LOCATION_JSON}]}`],
  ['gzip', gzipSync(`[${LOCATION_JSON}]`)],
  ['a byte order mark', `\uFEFF[${LOCATION_JSON}]`],
  ['an invalid record beside a valid one', `[null, ${LOCATION_JSON}]`],
])('reads a file with %s', async (_, contents) => {
  expect(await readLocations(contents)).toMatchObject([{name: 'Riverside Hub'}]);
});

test.each([
  ['truncated JSON', '[{"id":', 'is not UTF-8 JSON'],
  ['Latin-1', Buffer.from(LOCATION_JSON.replace('Luzern', 'Zürich'), 'latin1'), 'is not UTF-8'],
  ['an empty array', '[]', 'has no valid OCPI location (the list is empty)'],
  ['an envelope without data', '{"status_code": 1000}', '(the list is empty)'],
  ['an error response', '{"status_code": 2001}', 'has OCPI status 2001'],
])('refuses %s', async (_, contents, message) => {
  await expect(readLocations(contents)).rejects.toThrow(message);
});
