import fc from 'fast-check';
import {buildSiteId} from './identifiers';

const PARTY = {country_code: 'NL', party_id: 'ELD'};

test('a site id ignores case', () => {
  expect(buildSiteId('nl', {country_code: 'nl', party_id: 'Eld'}, 'AbC')).toBe('nl_nl_eld_abc');
});

test('a site id escapes characters that a path or a document id cannot hold', () => {
  expect(buildSiteId('nl', PARTY, 'a/b*c')).toBe('nl_nl_eld_a.2f.b.2a.c');
});

test('different location ids give different site ids', () => {
  const locationId = fc.string({unit: fc.constantFrom(...'a2f._/*'), maxLength: 5});
  fc.assert(
    fc.property(locationId, locationId, (first, second) => {
      const isSameSite = buildSiteId('nl', PARTY, first) === buildSiteId('nl', PARTY, second);
      expect(isSameSite).toBe(first === second);
    }),
    {seed: 1, numRuns: 1000},
  );
});
