import {buildStation} from '../../tests/support/builders';
import {buildDecodedTiles} from '../../tests/support/stationTiles';
import {describeLocalCoverage, fitsSavedBudget} from './countryCoverage';

test('names complete countries, then partial ones, and omits the rest', () => {
  const coverages = [
    {country: 'DE', stationCount: 30, localStationCount: 10, byteCount: 0},
    {country: 'CH', stationCount: 20, localStationCount: 20, byteCount: 0},
    {country: 'FI', stationCount: 10, localStationCount: 0, byteCount: 0},
  ];

  expect(describeLocalCoverage(coverages)).toBe('Switzerland and part of Germany');
});

test.each([
  [20_000_000, true],
  [20_000_001, false],
])('a country of %s bytes fits the saved budget: %s', (byteCount, expected) => {
  const [tile] = buildDecodedTiles([buildStation()]);

  expect(fitsSavedBudget([{...tile, byteCount}], ['CH'])).toBe(expected);
});
