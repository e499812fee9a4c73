import {readFileSync} from 'node:fs';
import {LICENCES_PATH, listLicences} from './listLicences';

test('the Licences screen lists every dependency; run `npm run licences` to update it', () => {
  const shownNames = JSON.parse(readFileSync(LICENCES_PATH, 'utf8')).map(({name}) => name);

  expect(shownNames).toEqual(listLicences().map(({name}) => name));
});

test('every dependency names its licence', () => {
  expect(listLicences().filter(({licence}) => !licence)).toEqual([]);
});
