import {readFileSync} from 'node:fs';
import {extractUsableTrack} from '@/domain/gpx/extractUsableTrack';
import {parseGpx} from '@/domain/gpx/gpxParser';
import {summarizeTrack} from '@/domain/track/summarizeTrack';
import type {Activity, TripStats} from '@/domain/trips/trip';
import {getRealDataPath} from '../support/realData';

type Expectation = {activity: Activity; countries?: string[]} & Partial<
  Record<keyof TripStats, [number, number]>
>;

const readBytes = (fileName: string) => readFileSync(getRealDataPath(`tracks/${fileName}`));
const expectations: Record<string, Expectation> = JSON.parse(readBytes('expected.json').toString());

function summarizeFile(fileName: string, activity: Activity) {
  return summarizeTrack(extractUsableTrack(parseGpx(readBytes(fileName))), activity, 'r1');
}

describe.each(Object.entries(expectations))('%s', (fileName, {activity, countries, ...ranges}) => {
  const {summary, chunks} = summarizeFile(fileName, activity);

  test.each(Object.entries(ranges))('%s is within %j', (name, [min, max]) => {
    expect(summary[name as keyof TripStats]).toBeGreaterThanOrEqual(min);
    expect(summary[name as keyof TripStats]).toBeLessThanOrEqual(max);
  });

  test('has the expected countries', () => {
    expect(summary.countries).toEqual(countries ?? expect.arrayContaining([expect.any(String)]));
  });

  test('is stored in at most 13 bytes a point', () => {
    expect(chunks.join('').length / summary.pointCount).toBeLessThanOrEqual(13);
  });
});

test('a file with out-of-order timestamps gives a finite distance', () => {
  const {summary} = summarizeFile('mixed_us_boulder_outliers.gpx', 'driving');

  expect(Number.isFinite(summary.distanceM)).toBe(true);
});
