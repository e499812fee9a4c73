import fc from 'fast-check';
import {getCellId, listCellIds} from './areaGrid';
import {areaFieldsSchema, findInsideCircle} from './areaSubscription';
import {unwrapLongitude} from '../geo/coordinates';

const CIRCLE = {centerLat: 47, centerLon: 8, radiusKm: 10};

test('finds the positions inside a circle, nearest first', () => {
  const [justInside, justOutside, near] = [47.0899, 47.09, 47.01].map(lat => ({lat, lon: 8}));

  expect(findInsideCircle([justInside, justOutside, near], CIRCLE)).toEqual([near, justInside]);
});

test('a circle across longitude 180 lists the cells on both sides', () => {
  expect(listCellIds({centerLat: -16.5, centerLon: -179.95, radiusKm: 10})).toEqual([
    '-17:179',
    '-17:180',
  ]);
});

test("every position inside a circle lies in one of the circle's cells", () => {
  const createRange = (limit: number) =>
    fc.integer({min: -limit * 1000, max: limit * 1000}).map(value => value / 1000);
  const circles = fc.record({
    centerLat: createRange(89),
    centerLon: createRange(180),
    radiusKm: fc.integer({min: 1, max: 50}),
  });
  fc.assert(
    fc.property(circles, createRange(0.5), createRange(2), (circle, latOffset, lonOffset) => {
      const lon = unwrapLongitude(circle.centerLon + lonOffset, 0);
      const position = {lat: circle.centerLat + latOffset, lon};
      fc.pre(findInsideCircle([position], circle).length === 1);
      expect(listCellIds(circle)).toContain(getCellId(position));
    }),
    {seed: 1, numRuns: 500},
  );
});

test.each([
  [{name: '  '}, 'Give this area a name.'],
  [{name: 'x'.repeat(121)}, 'Use at most 120 characters.'],
  [{centerLat: undefined}, 'Tap the map to place the circle.'],
  [{radiusKm: 0.9}, 'radiusKm must be greater than or equal to 1'],
  [{radiusKm: 50.1}, 'radiusKm must be less than or equal to 50'],
])('refuses an area with %j', (overrides, message) => {
  const fields = {name: 'Home', ...CIRCLE, ...overrides};

  expect(() => areaFieldsSchema.validateSync(fields)).toThrow(message);
});
