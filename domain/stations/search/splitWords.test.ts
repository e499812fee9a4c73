import {splitWords} from './splitWords';

test.each([
  ['Rüegsau', ['rugsau']],
  ['Rueegsau', ['rugsau']],
  ['Kat\u00adten\u00adburg 50-52', ['kattenburg', '50', '52']],
  ['\u200eZü\u200brich', ['zurich']],
  ['1018JN', ['1018', 'jn']],
])('splits %j into %j', (text, expected) => {
  expect(splitWords(text)).toEqual(expected);
});
