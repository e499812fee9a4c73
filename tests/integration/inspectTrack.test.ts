import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {computeDistanceM} from '@/domain/geo/coordinates';
import {serializeGpx} from '../support/serializeGpx';
import {buildPoint, buildPoints, TRACK_ORIGIN} from '../support/trackBuilders';

const directory = mkdtempSync(join(tmpdir(), 'wayvolt-'));
afterAll(() => rmSync(directory, {recursive: true}));

function runInspectTrack(contents: string | Buffer, ...options: string[]) {
  const path = join(directory, 'track.gpx');
  writeFileSync(path, contents);
  const command = ['--import', 'tsx', 'scripts/inspectTrack.ts', path, ...options];
  return spawnSync(process.execPath, command, {encoding: 'utf8'});
}

test('--hide-ends prints the full figures and a route that starts 400 m in', () => {
  const track = [buildPoints(201, index => buildPoint(5 * index, 10 * index))];
  const text = serializeGpx({title: 'Run', activity: 'running'}, track);

  const result = JSON.parse(runInspectTrack(text, '--activity', 'running', '--hide-ends').stdout);

  const [lat, lon] = result.segments[0][0];
  expect(result).toMatchObject({distanceM: expect.closeTo(2_000, 0), pointCount: 201});
  expect(Math.abs(computeDistanceM(TRACK_ORIGIN, {lat, lon}) - 405)).toBeLessThan(6);
});

test('reads a UTF-16 file', () => {
  const track = [buildPoints(3, index => buildPoint(5 * index, 10 * index))];
  const text = serializeGpx({title: 'Run', activity: 'running'}, track);

  const {stdout} = runInspectTrack(
    Buffer.from(`\uFEFF${text}`, 'utf16le'),
    '--activity',
    'running',
  );

  expect(JSON.parse(stdout)).toMatchObject({pointCount: 3});
});

test('exits with 1 and one line for a broken file', () => {
  expect(runInspectTrack('<gpx><trk>', '--activity', 'running')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'This file is cut off at line 1. Export it again.\n',
  });
});
