import fc from 'fast-check';
import type {LatLon} from '../geo/coordinates';
import {buildQueryKeys, buildSearchKeys, type DiscoverFilter} from './discoverIndex';
import type {TripOutline} from './sharedTrip';

const ZURICH_AREA = {south: 47.3, west: 8.4, north: 47.45, east: 8.7};

function matchesFilter(
  filter: Partial<DiscoverFilter>,
  position: LatLon | null = {lat: 47.37, lon: 8.54},
) {
  const trip = {activity: 'cycling', countries: ['CH', 'DE'], stats: {distanceM: 15_000}, position};
  const searchKeys = buildSearchKeys(trip as TripOutline);
  const queryKeys = buildQueryKeys({
    activity: null,
    distanceBand: null,
    country: null,
    area: null,
    ...filter,
  });
  expect(queryKeys.length).toBeLessThanOrEqual(30);
  return queryKeys.some(key => searchKeys.includes(key));
}

test.each<[Partial<DiscoverFilter>, boolean]>([
  [{}, true],
  [{activity: 'cycling', distanceBand: 'medium', country: 'DE', area: ZURICH_AREA}, true],
  [{activity: 'hiking'}, false],
  [{distanceBand: 'short'}, false],
  [{country: 'IT'}, false],
  [{area: {south: 46.9, west: 7.4, north: 47, east: 7.5}}, false],
])('a 15 km ride from Zürich into Germany against %j gives %s', (filter, expected) => {
  expect(matchesFilter(filter)).toBe(expected);
});

test('a trip without a visible route matches no map area', () => {
  expect([matchesFilter({}, null), matchesFilter({area: ZURICH_AREA}, null)]).toEqual([
    true,
    false,
  ]);
});

test('any area, also across longitude 180, matches a trip inside it', () => {
  const span = fc.double({min: 0.001, max: 170, noNaN: true});
  const position = fc.record({
    lat: fc.integer({min: -89, max: 89}),
    lon: fc.integer({min: -180, max: 180}),
  });
  fc.assert(
    fc.property(position, span, ({lat, lon}, halfSpan) => {
      const west = ((lon - halfSpan + 540) % 360) - 180;
      const south = Math.max(-90, lat - halfSpan);
      const area = {south, north: Math.min(90, lat + halfSpan), west, east: west + 2 * halfSpan};

      expect(matchesFilter({area}, {lat, lon})).toBe(true);
    }),
    {seed: 8},
  );
});
