import fc from 'fast-check';
import {START_TIME} from '../../tests/support/builders';
import {trackArbitrary} from '../../tests/support/trackArbitrary';
import {buildPoint, buildPoints, type PointOptions} from '../../tests/support/trackBuilders';
import {filterTrack, normalizePoint} from './pointFilter';
import type {TrackPoint} from './track';

function getKeptTimesS(points: TrackPoint[]): number[] {
  return filterTrack([points]).flatMap(segment => segment.map(({t}) => (t - START_TIME) / 1000));
}

function buildWalk(changes: Record<number, PointOptions>): TrackPoint[] {
  return buildPoints(6, index => buildPoint(index, index, {altM: 400, ...changes[index]}));
}

test.each<[string, PointOptions]>([
  ['accuracy over 30 m', {accuracyM: 30.01}],
  ['negative accuracy', {accuracyM: -1}],
  ['a latitude over 90', {lat: 91}],
  ['a longitude that is not a number', {lon: NaN}],
  ['the coordinates 0, 0', {lat: 0, lon: 0}],
  ['no timestamp', {t: NaN}],
  ['a repeated timestamp', {t: START_TIME + 1000}],
  ['an earlier timestamp', {t: START_TIME - 5000}],
  ['a timestamp in the next year', {t: START_TIME + 365 * 86_400_000}],
  ['a position spike', {eastM: 200}],
  ['an elevation spike', {altM: 900}],
])('drops a point with %s', (_, changes) => {
  expect(getKeptTimesS(buildWalk({2: changes}))).toEqual([0, 1, 3, 4, 5]);
});

test.each([30, null])('keeps a point whose accuracyM is %s', accuracyM => {
  expect(getKeptTimesS(buildWalk({2: {accuracyM}}))).toEqual([0, 1, 2, 3, 4, 5]);
});

test('drops a spike of three points', () => {
  const points = buildWalk({1: {eastM: 300}, 2: {eastM: 302}, 3: {eastM: 299}});

  expect(getKeptTimesS(points)).toEqual([0, 4, 5]);
});

test('drops a spike at motorway speed, and nothing else', () => {
  const points = buildPoints(7, index =>
    buildPoint(index, 35 * index, {eastM: index === 3 ? 400 : 0}),
  );

  expect(getKeptTimesS(points)).toEqual([0, 1, 2, 4, 5, 6]);
});

test('keeps sustained movement at 250 m/s', () => {
  expect(getKeptTimesS(buildPoints(50, index => buildPoint(index, 250 * index)))).toHaveLength(50);
});

test('keeps a turnaround between sparse points', () => {
  expect(getKeptTimesS([buildPoint(0, 0), buildPoint(25, 400), buildPoint(50, 5)])).toEqual([
    0, 25, 50,
  ]);
});

test('treats a speed of -1 as unknown', () => {
  expect(normalizePoint(buildPoint(0, 0, {speedMps: -1}))?.speedMps).toBeNull();
});

test.each([
  [0.5, 0.5],
  [0.52, 0.6],
  [1.1, 1.1],
])('stores a speed of %s as %s, on the same side of each threshold', (speedMps, expected) => {
  expect(normalizePoint(buildPoint(0, 0, {speedMps}))?.speedMps).toBe(expected);
});

test('times increase strictly across the segments of any filtered track', () => {
  fc.assert(
    fc.property(trackArbitrary, track =>
      filterTrack(track)
        .flat()
        .every((point, index, points) => index === 0 || point.t > points[index - 1].t),
    ),
    {seed: 1},
  );
});
