import {planTiles, type TileDemand} from './planTiles';
import type {TileSummary} from './tile';

const DEMAND: TileDemand = {
  viewport: {center: {lat: 0, lon: 0}, bounds: {south: -1, west: -1, north: 1, east: 4.5}},
  isFiltered: false,
  savedCountries: [],
  filterCountries: [],
};

function buildSummary(id: string, lon: number, overrides: Partial<TileSummary> = {}): TileSummary {
  const bounds = {south: 0, north: 0, west: lon, east: lon};
  return {id, version: '1', country: 'CH', stationCount: 100, byteCount: 1e6, bounds, ...overrides};
}

const VISIBLE_TILES = [0, 1, 2, 3, 4].map(lon => buildSummary(`v${lon}`, lon));
const VISIBLE_IDS = ['v0', 'v1', 'v2', 'v3', 'v4'];

function planIds(tiles: TileSummary[], cachedIds: string[], demand: Partial<TileDemand> = {}) {
  return planTiles(tiles, new Set(cachedIds), {...DEMAND, ...demand}).map(tile => tile.id);
}

test('orders the viewport, saved countries, filter countries and cached tiles, and omits the rest', () => {
  const tiles = [
    buildSummary('other', 10, {country: 'DE'}),
    buildSummary('cached', 20, {country: 'IT'}),
    buildSummary('filtered', 30, {country: 'NL'}),
    buildSummary('saved', 40, {country: 'FI'}),
    ...VISIBLE_TILES,
  ];

  const ids = planIds(tiles, ['cached'], {savedCountries: ['FI'], filterCountries: ['NL']});

  expect(ids).toEqual([...VISIBLE_IDS, 'saved', 'filtered', 'cached']);
});

test('drops the farthest unsaved tile when the cache would exceed 24 MB', () => {
  const tiles = [
    ...VISIBLE_TILES,
    buildSummary('near', 10),
    buildSummary('far', 20),
    buildSummary('saved', 30, {country: 'FI', byteCount: 18e6}),
  ];

  const ids = planIds(tiles, ['near', 'far'], {savedCountries: ['FI']});

  expect(ids).toEqual([...VISIBLE_IDS, 'saved', 'near']);
});

test('never lets the viewport displace a saved country', () => {
  const tiles = [...VISIBLE_TILES, buildSummary('saved', 30, {country: 'FI', byteCount: 20e6})];

  expect(planIds(tiles, [], {savedCountries: ['FI']})).toEqual(['v0', 'v1', 'v2', 'v3', 'saved']);
});

test("adds the few foreign stations of a saved country's feed", () => {
  const tiles = [
    ...VISIBLE_TILES,
    buildSummary('fi.FI.', 20, {country: 'FI'}),
    buildSummary('fi.SE.', 21, {country: 'SE', stationCount: 2}),
    buildSummary('nl.BE.', 22, {country: 'BE', stationCount: 2}),
  ];

  expect(planIds(tiles, [], {savedCountries: ['FI']})).toEqual([
    ...VISIBLE_IDS,
    'fi.FI.',
    'fi.SE.',
  ]);
});

test('keeps a cached area when its tile has been split', () => {
  const tiles = [...VISIBLE_TILES, buildSummary('nl.NL.10', 20), buildSummary('nl.NL.11', 21)];

  expect(planIds(tiles, ['nl.NL.1'])).toEqual([...VISIBLE_IDS, 'nl.NL.10', 'nl.NL.11']);
});

test.each([
  [false, 4],
  [true, 5],
])(
  'with isFiltered %s, downloads %s tiles of a view with 15,000 stations',
  (isFiltered, expected) => {
    const tiles = VISIBLE_TILES.map(tile => ({...tile, stationCount: 3_000}));

    expect(planIds(tiles, [], {isFiltered})).toHaveLength(expected);
  },
);
