import fc from 'fast-check';
import {
  buildPhotoView,
  buildRoute,
  buildSample,
  buildView,
} from '../../tests/support/playbackBuilders';
import {buildReplayChart, findCurrentMoment, removeOverlaps} from './replayChart';
import {
  buildReplayTimeline,
  getPlaybackDurationMs,
  getReplayFraction,
  getTripTime,
} from './replayTimeline';
import {buildTrail, splitIntoChunks} from './trail';

const HOUR_MS = 3_600_000;
const overnightRoute = buildRoute([{t: 0}, {t: HOUR_MS}], [{t: 11 * HOUR_MS}, {t: 12 * HOUR_MS}]);

describe('the timeline', () => {
  const timeline = buildReplayTimeline(overnightRoute)!;

  test('shortens a night to 3 % of the time under way', () => {
    expect(timeline.durationMs).toBe(7_416_000);
  });

  test('shortens a stop that overlaps a pause only once', () => {
    const stop = {lat: 47, lon: 8, startAt: HOUR_MS, endAt: 2 * HOUR_MS};
    expect(buildReplayTimeline({...overnightRoute, stops: [stop]})?.durationMs).toBe(7_416_000);
  });

  test('runs in real time while moving', () => {
    expect(getTripTime(timeline, 60_000 / timeline.durationMs)).toBeCloseTo(60_000);
  });

  test.each([
    [1, 7_416_000],
    [16, 463_500],
    ['minute', 60_000],
  ] as const)('at speed %s takes %d ms', (speed, expectedMs) => {
    expect(getPlaybackDurationMs(timeline, speed)).toBe(expectedMs);
  });

  test('does not slow a short trip down to fill the minute', () => {
    const shortTimeline = buildReplayTimeline(buildRoute([{t: 0}, {t: 20_000}]))!;
    expect(getPlaybackDurationMs(shortTimeline, 'minute')).toBe(20_000);
  });

  test('is null for a single point', () => {
    expect(buildReplayTimeline(buildRoute([{}]))).toBeNull();
  });

  test('converts a trip time to a fraction and back', () => {
    fc.assert(
      fc.property(fc.integer({min: 0, max: 12 * HOUR_MS}), t => {
        expect(getTripTime(timeline, getReplayFraction(timeline, t))).toBeCloseTo(t, 2);
      }),
      {seed: 1},
    );
  });
});

describe('the chart', () => {
  const view = buildView({
    moments: [buildPhotoView('pass', 2500), buildPhotoView('unplaced', null)],
  });
  const {moments} = buildReplayChart(view, buildReplayTimeline(view.route)!);

  test('marks only the moments that have a location', () => {
    expect(moments.map(({moment, fraction}) => [moment.id, fraction])).toEqual([['pass', 0.25]]);
  });

  test.each([
    [0.24, undefined],
    [0.25, 'pass'],
    [0.31, undefined],
  ])('at fraction %d shows moment %s', (fraction, expectedId) => {
    expect(findCurrentMoment(moments, fraction, 0.05)?.id).toBe(expectedId);
  });

  test('keeps the earlier listed of two overlapping icons', () => {
    const icons = [{fraction: 0.5}, {fraction: 0.48}, {fraction: 0.1}];
    expect(removeOverlaps(icons, 0.05)).toEqual([{fraction: 0.5}, {fraction: 0.1}]);
  });
});

describe('the trail', () => {
  const chunks = splitIntoChunks(
    buildRoute([{t: 0}, {t: 1}, {t: 2}, {t: 50, isAfterGap: true}], [{t: 60}, {t: 62}, {t: 64}]),
  );

  test('has separate chunks for signal gaps and none for pauses', () => {
    expect(chunks.map(({points, isGap}) => [points.map(({t}) => t), isGap])).toEqual([
      [[0, 1, 2], false],
      [[2, 50], true],
      [[60, 62, 64], false],
    ]);
  });

  test('ends at the position', () => {
    const {passed, partial} = buildTrail(chunks, buildSample({t: 63}));
    expect([passed.length, partial?.points.map(({t}) => t)]).toEqual([2, [60, 62, 63]]);
  });

  test('has no partial chunk during a pause', () => {
    expect(buildTrail(chunks, buildSample({t: 55})).partial).toBeNull();
  });
});
