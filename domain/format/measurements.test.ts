import {
  formatMoney,
  formatNumber,
  joinMeasurement,
  measureConsumption,
  measureDistance,
  measureDuration,
  measurePace,
  measureProximity,
} from './measurements';

test.each([
  [0, 'metric', '0.0 km'],
  [420, 'metric', '0.42 km'],
  [14_240, 'metric', '14.2 km'],
  [2_184_000, 'metric', '2,184 km'],
  [16_093.44, 'imperial', '10.0 mi'],
] as const)('%d m in %s units is %s', (distanceM, units, expected) => {
  expect(joinMeasurement(measureDistance(distanceM, units))).toBe(expected);
});

test('a nearby distance is rounded to 10 m', () => {
  expect(joinMeasurement(measureProximity(647, 'metric'))).toBe('650 m');
});

test.each([
  [40, '40 s'],
  [3_590, '1:00 h'],
  [29_520, '8:12 h'],
])('%d s is %s', (durationS, expected) => {
  expect(joinMeasurement(measureDuration(durationS))).toBe(expected);
});

test('pace is minutes and seconds per kilometre', () => {
  expect(joinMeasurement(measurePace(1000 / 330, 'metric'))).toBe('5:30 /km');
});

test('imperial consumption is per 100 miles', () => {
  expect(joinMeasurement(measureConsumption(20, 'imperial'))).toBe('32.2 kWh/100 mi');
});

test('a negative value that rounds to zero has no sign', () => {
  expect(formatNumber(-0.2)).toBe('0');
});

test('a currency without a symbol shows its code', () => {
  expect(formatMoney(1234.5, 'CHF')).toBe('CHF 1,234.50');
});
