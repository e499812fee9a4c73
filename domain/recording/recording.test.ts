import {generateSampleRoute} from '../../dev/routes/sampleRoutes';
import {buildTrip, START_TIME} from '../../tests/support/builders';
import {buildPoint} from '../../tests/support/trackBuilders';
import {summarizeTrack} from '../track/summarizeTrack';
import {createDepartureDetector} from './departureDetector';
import {findDuplicateTrip} from './findDuplicateTrip';
import {rateGpsQuality} from './gpsQuality';
import {createLiveTrack} from './liveTrack';
import {parsePointLog} from './parsePointLog';
import {suggestTitle} from './suggestTitle';

describe('createLiveTrack', () => {
  const [points] = generateSampleRoute('Ride to Baden');
  const liveTrack = createLiveTrack('cycling');
  points.forEach((point, index) => liveTrack.add({point, startsSegment: index === 0}));

  test('gives the figures of the saved trip', () => {
    const {summary} = summarizeTrack([points], 'cycling', 'r1');

    expect(liveTrack.getFigures()).toMatchObject({
      distanceM: expect.closeTo(summary.distanceM, 0),
      movingTimeS: summary.movingTimeS,
      ascentM: expect.closeTo(summary.ascentM, 0),
      stopCount: 1,
    });
  });

  test('bounds the size of its line', () => {
    expect(liveTrack.getRoute().segments[0].length).toBeLessThan(1_600);
  });
});

test('parses log lines with unknown fields, and skips a torn line', () => {
  expect(parsePointLog('1000,47.5,8.5,,-1.0,4.5\n2000,47\n3000,1.0E-4,8.5,410,2,5\n')).toEqual([
    {t: 1000, lat: 47.5, lon: 8.5, altM: null, speedMps: -1, accuracyM: 4.5},
    {t: 3000, lat: 0.0001, lon: 8.5, altM: 410, speedMps: 2, accuracyM: 5},
  ]);
});

test('a departure needs three distant fixes in a row', () => {
  const detectDeparture = createDepartureDetector();

  const results = [0, 900, 5, 160, 170, 180].map(northM => detectDeparture(buildPoint(0, northM)));

  expect(results).toEqual([false, false, false, false, false, true]);
});

test.each([
  [5, 'good'],
  [30, 'fair'],
  [31, 'weak'],
  [-1, 'searching'],
])('an accuracy of %s m is %s', (accuracyM, expected) => {
  expect(rateGpsQuality({accuracyM})).toBe(expected);
});

test("suggests a title from the trip's local time", () => {
  expect(suggestTitle('cycling', {startAt: START_TIME, utcOffsetMinutes: 660})).toBe(
    'Evening ride',
  );
});

test.each([
  ['the same start', 'hiking', 0, true],
  ['a start 20 minutes earlier, as after trimming', 'hiking', -1_200, true],
  ['another activity', 'walking', 0, false],
  ['a start where the trip ends', 'hiking', 3_600, false],
  ['an end where the trip starts', 'hiking', -3_600, false],
] as const)('a workout with %s (%s, %s s) is a duplicate: %s', (_, activity, offsetS, expected) => {
  const startAt = START_TIME + offsetS * 1000;
  const workout = {activity, startAt, endAt: startAt + 3_600_000};

  expect(findDuplicateTrip([buildTrip({activity: 'hiking'})], workout) !== undefined).toBe(
    expected,
  );
});
