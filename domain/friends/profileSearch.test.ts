import {buildSearchPrefixes, toSearchPrefix} from './profileSearch';

test.each([
  ['Elena Müller-Castelberg', 'ele', true],
  ['Elena Müller-Castelberg', ' ELENA  mull ', true],
  ['Elena Müller-Castelberg', 'Castel', true],
  ['Elena Müller-Castelberg', '@trail_fox', true],
  ['Алексей Иванов', 'иван', true],
  ['Elena Müller-Castelberg', 'lena', false],
  ['Elena Müller-Castelberg', 'elena@example.com', false],
])('%s, @trail_fox, searched by "%s" gives %s', (displayName, text, expected) => {
  const prefixes = buildSearchPrefixes({displayName, handle: 'trail_fox'});

  expect(prefixes.includes(toSearchPrefix(text))).toBe(expected);
});
