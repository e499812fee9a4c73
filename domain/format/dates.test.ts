import {formatAge, formatDateRange, formatTime} from './dates';

test('a time is shown at the given UTC offset', () => {
  expect(formatTime(Date.parse('2019-10-22T23:42:19Z'), -420)).toBe('16:42');
});

test.each([
  ['2026-09-06T05:00Z', '2026-09-06T09:00Z', '6 Sep 2026'],
  ['2026-09-11T23:00Z', '2026-09-14T09:00Z', '12–14 Sep 2026'],
  ['2026-09-30T05:00Z', '2026-10-02T09:00Z', '30 Sep – 2 Oct 2026'],
  ['2026-12-30T05:00Z', '2027-01-02T09:00Z', '30 Dec 2026 – 2 Jan 2027'],
])('%s to %s at UTC+2 is %s', (start, end, expected) => {
  const range = {startAt: Date.parse(start), endAt: Date.parse(end), utcOffsetMinutes: 120};

  expect(formatDateRange(range)).toBe(expected);
});

test("a range ends on the date of its last part's UTC offset", () => {
  const period = {
    startAt: Date.parse('2026-09-12T08:00Z'),
    endAt: Date.parse('2026-09-14T01:00Z'),
    utcOffsetMinutes: 120,
    utcOffsetChanges: [{at: Date.parse('2026-09-13T20:00Z'), utcOffsetMinutes: -240}],
  };

  expect(formatDateRange(period)).toBe('12–13 Sep 2026');
});

test('a range that crosses the date line eastwards lists the earlier date first', () => {
  const period = {
    startAt: Date.parse('2026-09-12T18:00Z'),
    endAt: Date.parse('2026-09-13T07:00Z'),
    utcOffsetMinutes: 720,
    utcOffsetChanges: [{at: Date.parse('2026-09-13T06:00Z'), utcOffsetMinutes: -600}],
  };

  expect(formatDateRange(period)).toBe('12–13 Sep 2026');
});

test('an age under an hour is in minutes', () => {
  expect(formatAge(5.5 * 60_000)).toBe('5 min ago');
});
