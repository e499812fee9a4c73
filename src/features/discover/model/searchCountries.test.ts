import {searchCountries} from './searchCountries';

test.each([
  ['a prefix with spaces and capitals', ' SWITZ ', 'CH'],
  ['a later word', 'zealand', 'NZ'],
  ['an alias', 'holland', 'NL'],
  ['the native name without diacritics', 'osterreich', 'AT'],
])('finds a country by %s', (_description, text, expectedCode) => {
  expect(searchCountries(text)).toEqual([expectedCode]);
});
