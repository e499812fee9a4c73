import {buildTripSummary} from '../../tests/support/builders';
import {compareStats} from './compareStats';

test('scales each pair to its greater value, in the chosen units', () => {
  const [distanceRow] = compareStats(
    buildTripSummary({distanceM: 16_000}),
    buildTripSummary({distanceM: 64_000}),
    'imperial',
  );

  expect(distanceRow).toEqual({
    label: 'Distance',
    first: {measurement: {value: '9.9', unit: 'mi'}, fraction: 0.25},
    second: {measurement: {value: '39.8', unit: 'mi'}, fraction: 1},
  });
});

test('trips without moving time have an average speed of zero', () => {
  const stats = buildTripSummary({movingTimeS: 0});

  const row = compareStats(stats, stats, 'metric').find(({label}) => label === 'Avg speed');

  expect(row?.first).toEqual({measurement: {value: '0', unit: 'km/h'}, fraction: 0});
});
