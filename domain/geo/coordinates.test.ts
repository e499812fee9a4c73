import {computeBounds, computeDistanceM} from './coordinates';

test('one degree of latitude is 111.2 km', () => {
  expect(computeDistanceM({lat: 47, lon: 8}, {lat: 48, lon: 8})).toBeCloseTo(111_195, 0);
});

test('distance across longitude 180 takes the short way', () => {
  expect(computeDistanceM({lat: 0, lon: 179.5}, {lat: 0, lon: -179.5})).toBeCloseTo(111_195, 0);
});

test.each([
  ['eastward', [179, -179]],
  ['westward', [-179, 179]],
])('bounds of a route that crosses longitude 180 %s span 2 degrees', (_direction, longitudes) => {
  const points = longitudes.map(lon => ({lat: 10, lon}));

  expect(computeBounds(points)).toEqual({south: 10, west: 179, north: 10, east: 181});
});

test('no points have no bounds', () => {
  expect(computeBounds([])).toBeNull();
});
