import {isDataStale} from './freshness';

test.each([
  [9.9, 60, false],
  [10, 60, true],
  [14.9, 300, false],
  [15, 300, true],
])(
  'data aged %s min from a feed polled every %s s is stale: %s',
  (ageMinutes, intervalS, expected) => {
    expect(isDataStale(ageMinutes * 60_000, intervalS)).toBe(expected);
  },
);
