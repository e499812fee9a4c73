import fc from 'fast-check';
import {generateTrack} from '../../dev/routes/generateTrack';
import {SAMPLE_ROUTES} from '../../dev/routes/sampleRoutes';
import {START_TIME} from '../../tests/support/builders';
import {trackArbitrary} from '../../tests/support/trackArbitrary';
import {buildPoint, buildPoints} from '../../tests/support/trackBuilders';
import {analyzeTrack} from './analyzeTrack';
import {filterTrack} from './pointFilter';

describe('segments and gaps', () => {
  test('counts nothing between segments', () => {
    const {stats, route} = analyzeTrack(
      [
        [buildPoint(0, 0), buildPoint(10, 20)],
        [buildPoint(600, 5_000), buildPoint(610, 5_020)],
      ],
      'walking',
    );

    expect(stats).toMatchObject({distanceM: expect.closeTo(40), movingTimeS: 20, stopCount: 0});
    expect(route.segments).toHaveLength(2);
  });

  test('a tunnel counts as moving by its displacement, although the device reports 0.1 m/s', () => {
    const track = [[buildPoint(0, 0), buildPoint(200, 4_000, {speedMps: 0.1})]];

    const {stats, route} = analyzeTrack(track, 'driving');

    expect(stats).toMatchObject({distanceM: expect.closeTo(4_000), movingTimeS: 200, stopCount: 0});
    expect(route.segments[0][1].isAfterGap).toBe(true);
  });

  test('a gap without displacement is a stop, although the device reports 20 m/s', () => {
    const track = [[buildPoint(0, 0), buildPoint(600, 40, {speedMps: 20})]];

    expect(analyzeTrack(track, 'driving').stats).toMatchObject({movingTimeS: 0, stopCount: 1});
  });

  test('an interval of exactly 30 s is not a gap', () => {
    const {route} = analyzeTrack([[buildPoint(0, 0), buildPoint(30, 100)]], 'walking');

    expect(route.segments[0][1].isAfterGap).toBe(false);
  });
});

describe('speed', () => {
  test.each([0, null])('uses displacement when the device speed is %s', speedMps => {
    const track = [buildPoints(61, index => buildPoint(index, 5 * index, {speedMps}))];

    expect(analyzeTrack(track, 'cycling').stats).toMatchObject({
      movingTimeS: 60,
      maxSpeedMps: expect.closeTo(5),
    });
  });

  test.each([
    ['walking', 60],
    ['hiking', 60],
    ['running', 0],
    ['cycling', 0],
    ['driving', 0],
  ] as const)('a minute of %s at 1.5 m/s is %s s of moving time', (activity, expected) => {
    const track = [buildPoints(61, index => buildPoint(index, 1.5 * index, {speedMps: 1.5}))];

    expect(analyzeTrack(track, activity).stats.movingTimeS).toBe(expected);
  });

  test('the maximum is the highest median of five speeds', () => {
    const speeds = [5, 5, 5, 90, 90, 5, 5, 5, 5, 8, 9, 10, 5];
    const track = [speeds.map((speedMps, index) => buildPoint(index, 20 * index, {speedMps}))];

    expect(analyzeTrack(track, 'cycling').stats.maxSpeedMps).toBe(8);
  });

  test('the median does not span segments', () => {
    const buildSegment = (startS: number, speeds: number[]) =>
      speeds.map((speedMps, index) => buildPoint(startS + index, 20 * index, {speedMps}));
    const track = [buildSegment(0, [5, 5, 5, 90, 90]), buildSegment(100, [90, 90, 5, 5, 5])];

    expect(analyzeTrack(track, 'cycling').stats.maxSpeedMps).toBe(5);
  });
});

describe('stops', () => {
  test.each([
    [119, 0],
    [120, 1],
  ])('%s s below the moving threshold gives %s stops', (durationS, expected) => {
    const track = [buildPoints(durationS + 1, index => buildPoint(index, index, {speedMps: 1}))];

    expect(analyzeTrack(track, 'cycling').stats.stopCount).toBe(expected);
  });

  test('staying within 15 m for 120 s is a stop at any speed', () => {
    const track = [buildPoints(121, index => buildPoint(index, (index % 2) * 10, {speedMps: 2}))];

    expect(analyzeTrack(track, 'walking').route.stops).toMatchObject([
      {startAt: START_TIME, endAt: START_TIME + 120_000},
    ]);
  });

  test('inside a stop, a step shorter than its accuracy adds no distance', () => {
    const track = [
      buildPoints(9, index => buildPoint(20 * index, (index % 2) * 20, {accuracyM: 25})),
    ];

    expect(analyzeTrack(track, 'driving').stats).toMatchObject({distanceM: 0, stopCount: 1});
  });

  test.each([true, false])(
    'a 1 km walk with 10 minutes of ±4 m jitter is 1 km ± 5 %% with one stop (device speed: %s)',
    hasDeviceSpeed => {
      fc.assert(
        fc.property(fc.nat(), seed => {
          const options = {...SAMPLE_ROUTES['1 km walk with a stop'], seed, hasDeviceSpeed};
          const track = filterTrack(generateTrack({...options, startAt: START_TIME}));

          const {stats} = analyzeTrack(track, 'walking');

          expect(Math.abs(stats.distanceM - 1_000)).toBeLessThan(50);
          expect(stats.stopCount).toBe(1);
        }),
        {seed: 1, numRuns: 40},
      );
    },
  );
});

describe('elevation', () => {
  function analyzeElevations(count: number, getAltM: (index: number) => number) {
    const points = buildPoints(count, index =>
      buildPoint(5 * index, 10 * index, {altM: getAltM(index)}),
    );
    return analyzeTrack([points], 'hiking');
  }

  test('a steady 1 m per point over 100 points is about 100 m of ascent', () => {
    expect(analyzeElevations(101, index => index).stats).toMatchObject({ascentM: 96, descentM: 0});
  });

  test('ignores oscillation below 3 m', () => {
    const {stats} = analyzeElevations(200, index => 400 + 1.4 * Math.sin(index / 5));

    expect(stats).toMatchObject({ascentM: 0, descentM: 0});
  });

  test('lists a climb and a descent with their length and gradient', () => {
    const {route} = analyzeElevations(121, index => 60 - Math.abs(60 - index));

    expect(route.slopes).toMatchObject([
      {lengthM: expect.closeTo(620), gradientPct: expect.closeTo(9.5, 1)},
      {lengthM: expect.closeTo(580), gradientPct: expect.closeTo(-9.8, 1)},
    ]);
  });

  test('lists no climb below 30 m', () => {
    expect(analyzeElevations(60, index => Math.min(29, index)).route.slopes).toEqual([]);
  });
});

test('reduces a long route, keeping its ends and the ends of its stop', () => {
  const track = generateTrack({...SAMPLE_ROUTES['Drive to Bern'], startAt: 0, pointCount: 20_000});

  const {route} = analyzeTrack(track, 'driving');

  const times = route.segments[0].map(sample => sample.t);
  const [stop] = route.stops;
  expect(times.length).toBeLessThan(2_500);
  expect(times).toEqual(expect.arrayContaining([0, stop.startAt, stop.endAt, track[0][19_999].t]));
});

test('figures are finite and not negative for any filtered track', () => {
  fc.assert(
    fc.property(trackArbitrary, track =>
      Object.values(analyzeTrack(filterTrack(track), 'walking').stats).every(
        value => Number.isFinite(value) && value >= 0,
      ),
    ),
    {seed: 1},
  );
});
