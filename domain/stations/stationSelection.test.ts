import fc from 'fast-check';
import {generateStations} from '../../dev/server/feeds/generateStations';
import {buildDecodedTiles} from '../../tests/support/stationTiles';
import {computeDistanceM} from '../geo/coordinates';
import {CONNECTOR_TYPES} from './station';
import {matchesFilter} from './stationFilter';
import {countSelectedStations, findNearestStations, selectFromTile} from './stationSelection';

const stations = generateStations(2_000, 1);
const tiles = buildDecodedTiles(stations);

test('the count and the nearest matches equal those of a plain filter and sort', () => {
  const filters = fc.record({
    connectorTypes: fc.subarray([...CONNECTOR_TYPES]),
    minPowerKw: fc.constantFrom(undefined, 22, 150),
    maxPrice: fc.constantFrom(undefined, {pricePerKwh: 0.55, currency: 'EUR'}),
    countries: fc.subarray(['CH', 'DE']),
    operatorNames: fc.subarray(stations.slice(0, 2).map(station => station.operatorName)),
    isAvailableOnly: fc.boolean(),
  });
  const origins = fc.record({
    lat: fc.integer({min: 44, max: 62}),
    lon: fc.integer({min: 3, max: 26}),
  });

  fc.assert(
    fc.property(filters, origins, (filter, origin) => {
      const expected = stations
        .filter(station => matchesFilter(station, filter))
        .sort((a, b) => computeDistanceM(origin, a) - computeDistanceM(origin, b));

      const selections = tiles.map(tile => selectFromTile(tile, filter));
      const nearest = findNearestStations(selections, origin, 20);

      expect(countSelectedStations(selections)).toBe(expected.length);
      expect(nearest.map(({id}) => id)).toEqual(expected.slice(0, 20).map(({id}) => id));
    }),
    {seed: 1, numRuns: 50},
  );
});
