import {formatTripTime} from './formatTripTime';

const SPAIN_TO_PORTUGAL_AND_BACK = {
  startAt: Date.parse('2026-09-12T08:00Z'),
  endAt: Date.parse('2026-09-12T18:00Z'),
  utcOffsetMinutes: 120,
  utcOffsetChanges: [
    {at: Date.parse('2026-09-12T12:00Z'), utcOffsetMinutes: 60},
    {at: Date.parse('2026-09-12T17:00Z'), utcOffsetMinutes: 120},
  ],
};

test.each([
  ['2026-09-12T11:59Z', '13:59'],
  ['2026-09-12T12:00Z', '13:00'],
  ['2026-09-12T17:30Z', '19:30'],
])('%s on a journey with two offset changes is %s', (time, expected) => {
  expect(formatTripTime(Date.parse(time), SPAIN_TO_PORTUGAL_AND_BACK)).toBe(expected);
});

test('a time on a journey of several days has its date', () => {
  const period = {...SPAIN_TO_PORTUGAL_AND_BACK, endAt: Date.parse('2026-09-13T18:00Z')};

  expect(formatTripTime(Date.parse('2026-09-12T12:00Z'), period)).toBe('12 Sep, 13:00');
});

test('a time on the day after a one-day trip has its date', () => {
  expect(formatTripTime(Date.parse('2026-09-12T23:00Z'), SPAIN_TO_PORTUGAL_AND_BACK)).toBe(
    '13 Sep, 01:00',
  );
});
