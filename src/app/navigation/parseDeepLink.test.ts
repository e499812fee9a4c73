import {parseDeepLink} from './parseDeepLink';

const baseUrl = 'https://wayvolt.example/api';

test('an app link opens its station', () => {
  expect(parseDeepLink('wayvolt://station/ch%3A1', baseUrl)).toEqual({
    name: 'StationDetail',
    params: {stationId: 'ch:1'},
  });
});

test('a share link with a tracking parameter opens its trip', () => {
  expect(parseDeepLink(`${baseUrl}/t/abc?utm_source=chat`, baseUrl)).toEqual({
    name: 'LinkedTrip',
    params: {shareToken: 'abc'},
  });
});

test.each(['https://other.example/t/abc', 'wayvolt://settings', 'wayvolt://t/%E0%A4%A'])(
  'ignores %s',
  url => {
    expect(parseDeepLink(url, baseUrl)).toBeNull();
  },
);
