import {buildPoint, buildPoints} from '../../tests/support/trackBuilders';
import {findCountries} from './findCountries';
import {findTimeZone} from './findTimeZone';
import {decodePreviewRoute} from './previewRoute';
import {EmptyTrackError, summarizeTrack} from './summarizeTrack';

test('a route across longitude 180 takes the short way', () => {
  const lons = [179.998, 179.999, -180, -179.999];
  const track = [lons.map((lon, index) => buildPoint(10 * index, 0, {lat: -16.8, lon}))];

  const {summary} = summarizeTrack(track, 'driving', 'r1');

  expect(summary.distanceM).toBeCloseTo(319, 0);
  expect(summary.bounds).toMatchObject({west: 179.998, east: expect.closeTo(180.001, 6)});
});

test('the preview keeps at most 100 points besides the ends', () => {
  const track = [
    buildPoints(2_000, index => buildPoint(index, 5 * index, {eastM: 80 * Math.sin(index / 20)})),
  ];

  const {summary} = summarizeTrack(track, 'cycling', 'r1');

  expect(decodePreviewRoute(summary.previewRoute)[0].length).toBeLessThanOrEqual(102);
});

test('rejects a track with one usable point', () => {
  const track = [[buildPoint(0, 0), buildPoint(1, 1, {accuracyM: 80})]];

  expect(() => summarizeTrack(track, 'walking', 'r1')).toThrow(EmptyTrackError);
});

test.each([
  [47.37, 8.54, '2026-07-01T22:10:30Z', 'Europe/Zurich', 120],
  [47.37, 8.54, '2026-01-01T12:00:00Z', 'Europe/Zurich', 60],
  [27.7, 85.32, '2026-12-31T20:00:00Z', 'Asia/Kathmandu', 345],
  [36.35, -121.9, '2019-10-22T02:00:00Z', 'America/Los_Angeles', -420],
])('%s, %s at %s is in %s at %s minutes', (lat, lon, time, timeZone, utcOffsetMinutes) => {
  expect(findTimeZone({lat, lon}, Date.parse(time))).toEqual({timeZone, utcOffsetMinutes});
});

test("uses the device's offset when Intl rejects the zone", () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-180);
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
    throw new RangeError('Invalid time zone');
  });

  const {utcOffsetMinutes} = findTimeZone({lat: 47.37, lon: 8.54}, 0);

  jest.restoreAllMocks();
  expect(utcOffsetMinutes).toBe(180);
});

test('lists countries once, in order of first visit', () => {
  const [zurich, freiburg, colmar] = [
    {lat: 47.37, lon: 8.54},
    {lat: 47.99, lon: 7.85},
    {lat: 48.08, lon: 7.36},
  ];

  expect(findCountries([zurich, colmar, zurich, freiburg])).toEqual(['CH', 'FR', 'DE']);
});
