import {createDecimalField} from './decimalField';

test.each([
  ['12,5', 12.5],
  ['12.5', 12.5],
  ['  80 ', 80],
  [',5', 0.5],
  ['−1', -1],
  ['', null],
])('reads %j as %p', (text, expected) => {
  expect(createDecimalField().validateSync(text)).toBe(expected);
});

test.each(['full', '1,234.5', '1e3', '1 2'])('rejects %j', text => {
  expect(() => createDecimalField().validateSync(text)).toThrow('Enter a number, like 12.5.');
});
