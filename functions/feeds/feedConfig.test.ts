import {readFeedConfigs} from './feedConfig';

const OPERATOR_FEED = {
  id: 'acme',
  name: 'Acme',
  credit: 'Acme AG',
  licence: 'By contract',
  format: 'ocpi',
  baseUrl: 'https://ocpi.example.com/2.2.1/',
};

test('the default feeds are Finland and the Netherlands', () => {
  expect(readFeedConfigs({})).toMatchObject([
    {id: 'fi', format: 'digitraffic', pollIntervalS: 60},
    {id: 'nl', format: 'ndw', pollIntervalS: 300},
  ]);
});

test('an id alone enables the Swiss feed', () => {
  expect(readFeedConfigs({FEEDS: '[{"id": "ch"}]'})).toMatchObject([
    {format: 'ocpi', hasStatusEndpoint: true},
  ]);
});

test('an operator feed gets defaults and loses its trailing slash', () => {
  expect(readFeedConfigs({FEEDS: JSON.stringify([OPERATOR_FEED])})).toMatchObject([
    {baseUrl: 'https://ocpi.example.com/2.2.1', isTokenBase64: true, fullPollIntervalS: 3600},
  ]);
});

test.each([
  ['[{', 'FEEDS must be a JSON array of feeds'],
  ['[{"id": "fi"}, {"id": "fi"}]', 'FEEDS must not repeat a feed id'],
  [JSON.stringify([{...OPERATOR_FEED, format: 'oicp'}]), 'format must be one of'],
  [JSON.stringify([{...OPERATOR_FEED, tokn: 'x'}]), 'unknown properties: tokn'],
])('refuses FEEDS=%s', (feeds, message) => {
  expect(() => readFeedConfigs({FEEDS: feeds})).toThrow(message);
});
