import fc from 'fast-check';
import {generateStations} from '../../dev/server/feeds/generateStations';
import {buildStation} from '../../tests/support/builders';
import {buildDecodedTiles} from '../../tests/support/stationTiles';
import {countAvailability} from './availability';
import {splitIntoTiles} from './splitIntoTiles';
import type {Station} from './station';

function describeStations(stations: Station[]) {
  return stations
    .map(({updatedAt, connectors, ...fields}) => ({
      ...fields,
      availability: countAvailability(connectors),
      connectors: connectors.map(({id, evseId, ...connector}) => connector),
    }))
    .sort((a, b) => a.id.localeCompare(b.id));
}

test('decoding gives back every field except connector ids and updatedAt', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 1e6}), seed => {
      const stations = generateStations(60, seed);

      const decoded = buildDecodedTiles(stations).flatMap(tile => tile.stations);

      expect(describeStations(decoded)).toEqual(describeStations(stations));
    }),
    {seed: 1, numRuns: 15},
  );
});

test('dates a station by when its feed last gave data', () => {
  const [tile] = buildDecodedTiles([buildStation()], Date.parse('2027-01-02T10:00:00Z'));

  expect(tile.stations[0].updatedAt).toBe('2027-01-02T10:00:00.000Z');
});

test('splits tiles at 500 stations', () => {
  const tiles = [...splitIntoTiles('demo', generateStations(5_000, 1)).values()];

  expect(Math.max(...tiles.map(stations => stations.length))).toBeLessThanOrEqual(500);
});

test('keeps 600 stations at one coordinate in one tile', () => {
  const stations = Array.from({length: 600}, (_, index) => buildStation({id: `s${index}`}));

  expect(buildDecodedTiles(stations).map(tile => tile.stationCount)).toEqual([600]);
});
