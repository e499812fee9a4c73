import fc from 'fast-check';
import {
  buildJitterTrack,
  buildPoints,
  buildTrack,
  findLeaks,
  HOME,
  LOOP_CORNERS,
  offsetFromHome,
  STRAIGHT_CORNERS,
  tracePath,
} from '../../tests/support/hiddenEnds';
import {computeDistanceM, type LatLon} from '../geo/coordinates';
import {redactTrack} from './redactTrack';

function getDistanceFromHomeM(position: LatLon) {
  return Math.round(computeDistanceM(HOME, position));
}

test('removes the first and last 400 m', () => {
  const [segment] = redactTrack(
    buildTrack([
      [0, 0],
      [1995, 0],
    ]),
  );

  expect([segment[0], segment.at(-1)!].map(getDistanceFromHomeM)).toEqual([409, 1586]);
});

test('leaves nothing of a 799 m route', () => {
  expect(
    redactTrack(
      buildTrack([
        [0, 0],
        [799, 0],
      ]),
    ),
  ).toEqual([]);
});

test('leaves nothing of an empty track', () => {
  expect(redactTrack([[]])).toEqual([]);
});

test('leaves nothing of laps that stay within 200 m of the start', () => {
  const lap = [
    [100, 0],
    [100, 100],
    [0, 100],
    [0, 0],
  ];

  expect(redactTrack(buildTrack([[0, 0], ...lap, ...lap, ...lap, ...lap]))).toEqual([]);
});

test('splits a loop where it passes the start', () => {
  const segments = redactTrack(buildTrack(LOOP_CORNERS));

  expect([segments[0].at(-1)!, segments[1][0]].map(getDistanceFromHomeM)).toEqual([206, 206]);
});

test('does not count jitter at the start as travel', () => {
  const [segment] = redactTrack(buildJitterTrack());

  expect(getDistanceFromHomeM(segment[0])).toBe(400);
});

test('does not count the jump across a pause as travel', () => {
  const track = [
    buildTrack([
      [0, 0],
      [100, 0],
    ])[0],
    buildTrack([
      [5000, 0],
      [6995, 0],
    ])[0],
  ];

  expect(getDistanceFromHomeM(redactTrack(track)[0][0])).toBe(5309);
});

test('draws no line across the start during a signal gap', () => {
  const beforeGap = tracePath([
    [0, 0],
    [1000, 0],
    [0, 500],
  ]);
  const afterGap = tracePath([
    [0, -500],
    [0, -2000],
  ]);

  expect(redactTrack([buildPoints([...beforeGap, ...afterGap])])).toHaveLength(2);
});

test('hides the surroundings of every given end', () => {
  const segments = redactTrack(buildTrack(STRAIGHT_CORNERS), [offsetFromHome(1000)]);

  expect([segments[0].at(-1)!, segments[1][0]].map(getDistanceFromHomeM)).toEqual([790, 1210]);
});

test('hides the start on both sides of longitude 180', () => {
  const track = buildTrack(LOOP_CORNERS).map(segment =>
    segment.map(point => ({...point, lon: ((point.lon - HOME.lon + 360) % 360) - 180})),
  );

  const segments = redactTrack(track);

  expect(segments).toHaveLength(2);
  expect(findLeaks(segments.flat(), [track])).toEqual([]);
});

test('no point of a random route remains in a hidden zone', () => {
  const offset = fc.integer({min: -700, max: 700});
  const corners = fc.array(fc.tuple(offset, offset), {minLength: 2, maxLength: 6});
  fc.assert(
    fc.property(fc.array(corners, {minLength: 1, maxLength: 3}), segmentCorners => {
      const track = segmentCorners.flatMap(segment => buildTrack(segment));

      expect(findLeaks(redactTrack(track).flat(), [track])).toEqual([]);
    }),
    {seed: 8, numRuns: 100},
  );
});

test('splits a long line at a given end, however far that is from its two points', () => {
  const [points] = buildTrack([
    [0, 0],
    [8000, 8000],
  ]);
  const track = [[...points.slice(0, 100), ...points.slice(-100)]];

  expect(redactTrack(track, [points[Math.floor(points.length / 2)]])).toHaveLength(2);
});

test('hides every one of many ends along a route', () => {
  const track = buildTrack([
    [0, 0],
    [8000, 8000],
  ]);
  const ends = track[0].filter((_, index) => index % 97 === 0);

  const distancesM = redactTrack(track, ends)
    .flat()
    .flatMap(point => ends.map(end => computeDistanceM(point, end)));

  expect(distancesM.length).toBeGreaterThan(0);
  expect(distancesM.filter(distanceM => distanceM <= 200)).toEqual([]);
});
