import {buildRoute, buildRouteThrough} from '../../tests/support/playbackBuilders';
import type {Route} from '../track/track';
import {buildVideoPath} from './videoPath';

function listVertices(route: Route): [string, number][] {
  return buildVideoPath(route)!
    .points.filter(({isVertex}) => isVertex)
    .map(({line, distanceM}) => [line, Math.round(distanceM)]);
}

test('a straight line has vertices only at its ends and corners', () => {
  const route = buildRoute([
    {distanceM: 0},
    {lon: 8.01, distanceM: 450},
    {lon: 8.01, lat: 47.01, distanceM: 900},
  ]);

  expect(listVertices(route)).toEqual([
    ['none', 0],
    ['solid', 450],
    ['solid', 900],
  ]);
});

test('a signal gap on a straight line keeps both of its ends', () => {
  const route = buildRoute([
    {distanceM: 0},
    {lon: 8.01, distanceM: 300},
    {lon: 8.02, distanceM: 600, isAfterGap: true},
    {lon: 8.03, distanceM: 900},
  ]);

  expect(listVertices(route)).toEqual([
    ['none', 0],
    ['solid', 300],
    ['dashed', 600],
    ['solid', 900],
  ]);
});

test('a route across longitude 180 runs left to right', () => {
  const {points} = buildVideoPath(
    buildRouteThrough([
      {lat: -17, lon: 179.9},
      {lat: -17, lon: -179.9},
    ]),
  )!;
  expect([points[0], points[450], points[900]].map(({x}) => Math.round(x))).toEqual([
    140, 540, 940,
  ]);
});

test('no line joins two segments', () => {
  const route = buildRoute(
    [{lon: 8}, {lon: 8.01, distanceM: 1000}],
    [
      {lon: 8.02, distanceM: 1000},
      {lon: 8.03, distanceM: 2000, isAfterGap: true},
    ],
  );
  const lines = buildVideoPath(route)!.points.map(({line}) => line);
  expect(lines.filter((line, index) => line !== lines[index - 1])).toEqual([
    'none',
    'solid',
    'none',
    'dashed',
  ]);
});

test('a route without length has no path', () => {
  expect([buildVideoPath(buildRoute()), buildVideoPath(buildRoute([{}, {}]))]).toEqual([
    null,
    null,
  ]);
});
