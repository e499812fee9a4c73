import {buildChargeStop, buildTrip} from '../../tests/support/builders';
import {
  findPartAtTime,
  guessChargeCurrency,
  guessChargeTime,
  resolvePickedTime,
} from './chargeDefaults';

describe('guessChargeCurrency', () => {
  test("prefers the trip's latest charge", () => {
    const charges = [buildChargeStop({at: 2, currency: 'SEK'}), buildChargeStop({at: 1})];

    expect(guessChargeCurrency(buildTrip(), charges)).toBe('SEK');
  });

  test("uses the trip's country before another trip's charge", () => {
    expect(guessChargeCurrency(buildTrip(), [buildChargeStop({tripId: 'other'})])).toBe('CHF');
  });

  test('is EUR when nothing is known', () => {
    expect(guessChargeCurrency(buildTrip({summary: {countries: []}}), [])).toBe('EUR');
  });
});

test.each([
  ['finished', 2_000],
  ['recording', 9_000],
] as const)('a new charge on a %s trip is at %d', (state, expected) => {
  const trip = buildTrip({state, summary: {startAt: 1_000, endAt: 3_000}});

  expect(guessChargeTime(trip, 9_000)).toBe(expected);
});

test.each([
  [50, 'first'],
  [250, 'first'],
  [300, 'second'],
])('a charge at %d belongs to the %s part', (time, expectedId) => {
  const parts = [
    buildTrip({id: 'first', summary: {startAt: 100, endAt: 200}}),
    buildTrip({id: 'second', summary: {startAt: 300, endAt: 400}}),
  ];

  expect(findPartAtTime(parts, time).id).toBe(expectedId);
});

test.each([
  ['2026-09-12T14:00+02:00', '2026-09-12T14:00+02:00'],
  ['2026-09-13T14:00+02:00', '2026-09-13T14:00+01:00'],
])('a charge picked as %s on a journey into UTC+1 is at %s', (pickedTime, expected) => {
  const parts = [
    buildTrip({summary: {startAt: Date.parse('2026-09-12T08:00Z'), utcOffsetMinutes: 120}}),
    buildTrip({summary: {startAt: Date.parse('2026-09-13T08:00Z'), utcOffsetMinutes: 60}}),
  ];

  expect(resolvePickedTime(parts, Date.parse(pickedTime), 120)).toBe(Date.parse(expected));
});
