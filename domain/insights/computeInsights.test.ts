import fc from 'fast-check';
import {buildTrip} from '../../tests/support/builders';
import {ACTIVITIES} from '../trips/trip';
import {computeInsights, listTripYears} from './computeInsights';

function buildTripAt(isoTime: string, summary = {}) {
  return buildTrip({summary: {startAt: Date.parse(isoTime), ...summary}});
}

test('counts each part under its own activity, and never the journey', () => {
  const trips = [
    buildTrip({id: 'journey', source: 'combined', summary: {distanceM: 8_000}}),
    buildTrip({activity: 'hiking', parentJourneyId: 'journey', summary: {distanceM: 3_000}}),
    buildTrip({activity: 'driving', parentJourneyId: 'journey', summary: {distanceM: 5_000}}),
  ];

  expect(computeInsights(trips, null)).toMatchObject({
    tripCount: 2,
    distanceM: 8_000,
    activities: [
      {activity: 'driving', distanceM: 5_000},
      {activity: 'hiking', distanceM: 3_000},
    ],
  });
});

test('leaves out a running recording', () => {
  expect(computeInsights([buildTrip({state: 'recording'})], null).tripCount).toBe(0);
});

test('a trip belongs to the year of its local start', () => {
  const trips = [
    buildTripAt('2025-12-31T23:30:00Z', {utcOffsetMinutes: 60, distanceM: 1_000}),
    buildTripAt('2026-01-01T02:00:00Z', {utcOffsetMinutes: -480, distanceM: 2_000}),
  ];

  expect(listTripYears(trips)).toEqual([2026, 2025]);
  expect(computeInsights(trips, 2026).distanceM).toBe(1_000);
});

test('lists countries once, in order of first visit', () => {
  const trips = [
    buildTripAt('2026-06-01T08:00:00Z', {countries: ['IT', 'AT']}),
    buildTripAt('2026-05-01T08:00:00Z', {countries: ['CH', 'IT']}),
  ];

  expect(computeInsights(trips, null).countries).toEqual(['CH', 'IT', 'AT']);
});

describe('active days', () => {
  test('two trips on one local day are one active day', () => {
    const trips = [buildTripAt('2026-05-01T22:30:00Z'), buildTripAt('2026-05-02T08:00:00Z')];

    expect([...computeInsights(trips, null).distancesByDay.values()]).toEqual([40_000]);
  });

  test('a trip past local midnight shares its distance between both days', () => {
    const {distancesByDay} = computeInsights([buildTripAt('2026-05-01T21:30:00Z')], null);

    expect([...distancesByDay.values()]).toEqual([10_000, 10_000]);
  });

  test('a trip that spans years counts only its first and last day', () => {
    const trip = buildTripAt('1970-01-01T08:00:00Z', {endAt: Date.parse('2026-05-01T08:00:00Z')});

    expect(computeInsights([trip], null).distancesByDay.size).toBe(2);
  });

  test('the longest streak runs across the end of a month', () => {
    const trips = ['05-02', '04-30', '05-01', '05-04'].map(day =>
      buildTripAt(`2026-${day}T08:00:00Z`),
    );

    expect(computeInsights(trips, 2026).longestStreakDayCount).toBe(3);
  });
});

test('the years and the activities each add up to the all-time distance', () => {
  const tripArbitrary = fc
    .tuple(fc.constantFrom(...ACTIVITIES), fc.integer({min: 1.6e12, max: 1.8e12}), fc.nat(1e6))
    .map(([activity, startAt, distanceM]) => buildTrip({activity, summary: {startAt, distanceM}}));
  const sumDistances = (entries: {distanceM: number}[]) =>
    entries.reduce((sum, entry) => sum + entry.distanceM, 0);

  fc.assert(
    fc.property(fc.array(tripArbitrary), trips => {
      const {distanceM, activities} = computeInsights(trips, null);
      expect(sumDistances(activities)).toBe(distanceM);
      expect(sumDistances(listTripYears(trips).map(year => computeInsights(trips, year)))).toBe(
        distanceM,
      );
    }),
    {seed: 1},
  );
});
