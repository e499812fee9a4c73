import {getCountryName} from './countries';

test.each([
  ['US', 'United States'],
  ['MD', 'Moldova'],
  ['XK', 'Kosovo'],
])('returns the short name of %s', (code, expectedName) => {
  expect(getCountryName(code)).toBe(expectedName);
});

test('returns an unassigned code unchanged', () => {
  expect(getCountryName('ZZ')).toBe('ZZ');
});
