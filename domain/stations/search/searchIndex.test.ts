import fc from 'fast-check';
import {generateStations} from '../../../dev/server/feeds/generateStations';
import {buildStation} from '../../../tests/support/builders';
import {createSeededQueries} from '../../../tests/support/searchQueries';
import type {Station} from '../station';
import {createSearchIndex} from './searchIndex';

const ORIGIN = {lat: 47, lon: 8};
const STATIONS = [
  buildStation({id: 'zurich', name: 'Parkhaus Urania', address: 'Uraniastrasse 3, 8001 Zürich'}),
  buildStation({id: 'moscow', name: 'Зарядка Арбат', address: 'Новый Арбат 15, Москва'}),
  buildStation({id: 'munich', name: 'Olympiapark', address: 'Große Straße 1, München'}),
  buildStation({id: 'bern', name: 'Wankdorf', address: 'Papiermühle 71, Bern', lat: 48}),
  buildStation({id: 'berneck', name: 'Rathaus', address: 'Neugass 2, Berneck', lat: 47}),
];

function createSearch(stations: Station[]) {
  const index = createSearchIndex();
  index.setGroup('all', stations);
  return (query: string) =>
    index.search(query, ORIGIN, (_, stationIndex) => stations[stationIndex]).map(({id}) => id);
}

test.each([
  ['zurich', 'zurich'],
  ['zuerich', 'zurich'],
  ['  ZÜRICH ', 'zurich'],
  ['Zu\u0308rich', 'zurich'],
  ['8001', 'zurich'],
  ['ura', 'zurich'],
  ['zürich, uraniastrasse', 'zurich'],
  ['москва', 'moscow'],
  ['АРБАТ', 'moscow'],
  ['grosse strasse muenchen', 'munich'],
])('"%s" finds %s', (query, expectedId) => {
  expect(createSearch(STATIONS)(query)).toEqual([expectedId]);
});

test.each([
  ['a wrong letter', 'zorich'],
  ['a wrong first letter', 'xurich'],
  ['a missing letter', 'zrich'],
  ['an extra letter', 'zurrich'],
  ['swapped letters', 'uzrich'],
  ['a missing space', 'parkhausurania'],
  ['an extra space', 'urania strasse'],
  ['a letter in the postal code', 'uraniastrasse 3, 8x01 zurich'],
  ['a wrong house number', 'uraniastrasse 4'],
])('tolerates %s', (_, query) => {
  expect(createSearch(STATIONS)(query)[0]).toBe('zurich');
});

test('tolerates a typo in Cyrillic', () => {
  expect(createSearch(STATIONS)('масква')).toEqual(['moscow']);
});

test.each(['qqqq', '', '?!', '.*'])('"%s" finds nothing', query => {
  expect(createSearch(STATIONS)(query)).toEqual([]);
});

test('ranks a whole word above a nearer prefix', () => {
  expect(createSearch(STATIONS)('bern')).toEqual(['bern', 'berneck']);
});

test('returns the 50 nearest of many equal matches, nearest first', () => {
  const stations = Array.from({length: 80}, (_, index) =>
    buildStation({id: `s${79 - index}`, lat: 47 + (79 - index) / 100, lon: 8}),
  );

  const ids = createSearch(stations)('riverside');

  expect([ids.length, ids[0], ids[49]]).toEqual([50, 's0', 's49']);
});

test('leaves out a station that the resolver rejects', () => {
  const index = createSearchIndex();
  index.setGroup('all', STATIONS);

  const results = index.search('bern', ORIGIN, (_, stationIndex) =>
    stationIndex === 3 ? null : STATIONS[stationIndex],
  );

  expect(results.map(({id}) => id)).toEqual(['berneck']);
});

test('forgets the stations of a replaced group', () => {
  const index = createSearchIndex();
  index.setGroup('all', STATIONS);

  index.setGroup('all', [STATIONS[1]]);

  expect(index.search('zurich', ORIGIN, () => STATIONS[1])).toEqual([]);
});

test('has the intended station in the top 10 for 95 % of seeded queries with a typo', () => {
  const stations = generateStations(1_500, 1);
  const search = createSearch(stations);

  const hits = createSeededQueries(stations, 200, 1).filter(({text, stationId}) =>
    search(text).slice(0, 10).includes(stationId),
  );

  expect(hits.length).toBeGreaterThanOrEqual(190);
});

test('returns no station twice for any text', () => {
  const search = createSearch(STATIONS);
  const words = fc.oneof(
    fc.string({unit: 'grapheme'}),
    fc.constantFrom('bern', 'bren', 'u', 'urania'),
  );

  fc.assert(
    fc.property(fc.array(words), queryWords => {
      const ids = search(queryWords.join(' '));

      expect(new Set(ids).size).toBe(ids.length);
    }),
    {seed: 1},
  );
});
