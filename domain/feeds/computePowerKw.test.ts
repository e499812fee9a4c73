import type {ConnectorType} from '../stations/station';
import {computePowerKw} from './computePowerKw';

type Case = [ConnectorType, string | null, number | null, number | null, number | null, unknown];

test.each<Case>([
  ['CCS2', 'DC', 150_000, 1000, 500, 150],
  ['CCS2', 'AC_3_PHASE', 300_000, null, null, 300],
  ['CCS2', 'DC', 0, 600, 500, 300],
  ['CHAdeMO', 'DC', null, 410, 125, 51],
  ['Type2', 'AC_3_PHASE', null, 230, 32, 22],
  ['Type2', 'AC_3_PHASE', null, 400, 32, 22],
  ['Type2', 'AC_2_PHASE', null, 230, 16, 7.4],
  ['Type2', 'AC_1_PHASE', null, 230, 16, 3.7],
  ['Type2', 'AC_3_PHASE', 7_360_000, 230, 16, 11],
  ['Type2', 'AC_3_PHASE', 22, 230, 32, 22],
  ['Type2', 'AC_3_PHASE', null, 230, 320, null],
  ['CCS2', 'DC', 2_000_000, null, null, null],
  ['Type2', null, null, 230, 32, null],
])('%s, %s, %s W, %s V, %s A gives %s kW', (type, powerType, declaredPowerW, ...rest) => {
  const [voltage, amperage, expected] = rest;

  expect(computePowerKw({type, powerType, declaredPowerW, voltage, amperage})).toBe(expected);
});
