import fc from 'fast-check';
import {buildRoute} from '../../tests/support/playbackBuilders';
import {joinRoutes} from './joinRoutes';
import {locateAtDistance, locateAtTime, locateNearest} from './locateOnRoute';
import {sampleProfile} from './sampleProfile';

const pausedRoute = buildRoute(
  [
    {t: 0, distanceM: 0, lon: 8, altM: 400},
    {t: 100, distanceM: 1000, lon: 9, altM: 500},
  ],
  [
    {t: 200, distanceM: 1000, lon: 10, altM: 600},
    {t: 300, distanceM: 2000, lon: 11, altM: 700},
  ],
);

describe('locateAtTime', () => {
  test('interpolates between samples', () => {
    expect(locateAtTime(pausedRoute, 25)).toMatchObject({lon: 8.25, distanceM: 250, altM: 425});
  });

  test('stays at the end of the preceding segment during a pause', () => {
    expect(locateAtTime(pausedRoute, 150)).toMatchObject({lon: 9, t: 150, speedMps: 0});
  });

  test('clamps to the ends', () => {
    expect([-5, 999].map(t => locateAtTime(pausedRoute, t)?.lon)).toEqual([8, 11]);
  });

  test('crosses longitude 180 the short way', () => {
    const route = buildRoute([
      {t: 0, lon: 179},
      {t: 100, lon: -179},
    ]);
    expect(locateAtTime(route, 75)?.lon).toBe(-179.5);
  });

  test('returns null for an empty route', () => {
    expect(locateAtTime(buildRoute([]), 0)).toBeNull();
  });

  test('never moves backwards as time passes', () => {
    const time = fc.integer({min: -50, max: 350});
    const getDistanceM = (t: number) => locateAtTime(pausedRoute, t)!.distanceM;
    fc.assert(
      fc.property(
        time,
        time,
        (a, b) => getDistanceM(Math.min(a, b)) <= getDistanceM(Math.max(a, b)),
      ),
      {seed: 1},
    );
  });
});

test('locateAtDistance finds a position in a later segment', () => {
  expect(locateAtDistance(pausedRoute, 1500)).toMatchObject({lon: 10.5, t: 250});
});

describe('locateNearest', () => {
  test('projects onto the line between two samples', () => {
    expect(locateNearest(pausedRoute, {lat: 47.1, lon: 8.5})?.distanceM).toBeCloseTo(500);
  });

  test('ignores the space between segments', () => {
    expect(locateNearest(pausedRoute, {lat: 47, lon: 9.6})?.lon).toBe(10);
  });
});

describe('sampleProfile', () => {
  test('spaces values evenly along the axis', () => {
    expect(sampleProfile(pausedRoute, 'altM', 'distanceM', 5)).toEqual([400, 450, 500, 650, 700]);
  });

  test('is empty for a route without elevation', () => {
    const route = buildRoute([{altM: null}, {altM: null, t: 1}]);
    expect(sampleProfile(route, 'altM', 't', 3)).toEqual([]);
  });
});

test('joinRoutes continues distances and slopes from one route to the next', () => {
  const slope = {startDistanceM: 100, lengthM: 500, elevationChangeM: 50, gradientPct: 10};
  const joined = joinRoutes([pausedRoute, {...pausedRoute, slopes: [slope]}]);

  expect(joined.segments.map(segment => segment[1].distanceM)).toEqual([1000, 2000, 3000, 4000]);
  expect(joined.slopes[0].startDistanceM).toBe(2100);
});
