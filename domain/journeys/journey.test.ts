import fc from 'fast-check';
import {buildTrip, START_TIME} from '../../tests/support/builders';
import type {Trip, TripSummary} from '../trips/trip';
import {createJourney, planCombination} from './combineTrips';
import {describeJourney} from './describeJourney';
import {findMainActivity, getTripParts, summarizeJourney} from './journey';

const HOUR_MS = 3_600_000;

function buildPart(
  id: string,
  startHour: number,
  endHour: number,
  summary: Partial<TripSummary> = {},
): Trip {
  const times = {startAt: START_TIME + startHour * HOUR_MS, endAt: START_TIME + endHour * HOUR_MS};
  return buildTrip({id, title: id, summary: {...times, ...summary}});
}

describe('summarizeJourney', () => {
  const summary = summarizeJourney([
    buildPart('a', 0, 1, {
      distanceM: 3_000,
      movingTimeS: 600,
      maxSpeedMps: 12,
      stopCount: 1,
      countries: ['DE', 'CH'],
    }),
    buildPart('b', 2, 3, {
      distanceM: 5_000,
      movingTimeS: 900,
      maxSpeedMps: 9,
      stopCount: 2,
      countries: ['CH', 'IT'],
    }),
  ]);

  test('sums the totals of the parts', () => {
    expect(summary).toMatchObject({
      distanceM: 8_000,
      movingTimeS: 1_500,
      ascentM: 200,
      descentM: 200,
      stopCount: 3,
    });
  });

  test('takes the maximum speed of the parts', () => {
    expect(summary.maxSpeedMps).toBe(12);
  });

  test('lists countries in order of first visit', () => {
    expect(summary.countries).toEqual(['DE', 'CH', 'IT']);
  });

  test('joins bounds the short way across longitude 180', () => {
    const {bounds} = summarizeJourney([
      buildPart('a', 0, 1, {bounds: {south: -17, west: 178, north: -16, east: 179}}),
      buildPart('b', 2, 3, {bounds: {south: -18, west: -179, north: -17, east: -178}}),
    ]);

    expect(bounds).toEqual({south: -18, west: 178, north: -16, east: 182});
  });
});

test('the main activity is the one with the most distance in total', () => {
  const parts = [
    buildTrip({activity: 'driving', summary: {distanceM: 5_000}}),
    buildTrip({activity: 'hiking', summary: {distanceM: 3_000}}),
    buildTrip({activity: 'hiking', summary: {distanceM: 3_000}}),
  ];

  expect(findMainActivity(parts)).toBe('hiking');
});

test('a plain trip is its own single part', () => {
  const trip = buildTrip();

  expect(getTripParts(trip, [trip, buildTrip({id: 'other'})])).toEqual([trip]);
});

test('a new journey is private with hidden ends, although its parts are public', () => {
  const part = buildTrip({visibility: 'public', hideEnds: false});

  expect(createJourney({id: 'j', title: 'J'}, [part])).toMatchObject({
    visibility: 'private',
    hideEnds: true,
  });
});

test.each([
  [5, 'Journey · 2 trips'],
  [15, 'Journey · 2 days'],
])('describes a journey from 10:00 local time that lasts %i hours as "%s"', (hours, expected) => {
  expect(describeJourney(buildPart('a', 0, hours).summary, 2)).toBe(expected);
});

describe('planCombination', () => {
  const parts = [buildPart('a', 0, 1), buildPart('c', 4, 5)].map(part => ({
    ...part,
    parentJourneyId: 'j',
  }));
  const journey = createJourney({id: 'j', title: 'J'}, parts);

  test('orders parts by start time', () => {
    const trips = [buildPart('late', 2, 3), buildPart('early', 0, 1)];

    expect(planCombination(trips, trips)).toMatchObject({
      kind: 'create',
      parts: [{id: 'early'}, {id: 'late'}],
    });
  });

  test('accepts parts that only touch in time', () => {
    const trips = [buildPart('a', 0, 1), buildPart('b', 1, 2)];

    expect(planCombination(trips, trips).kind).toBe('create');
  });

  test('rejects an overlap and names both trips', () => {
    const trips = [buildPart('a', 0, 1), buildPart('b', 2, 4), buildPart('c', 3, 5)];

    expect(planCombination(trips, trips)).toMatchObject({
      kind: 'overlap',
      first: {id: 'b'},
      second: {id: 'c'},
    });
  });

  test('extends a journey with a trip that lies between its parts', () => {
    const trip = buildPart('b', 2, 3);

    expect(planCombination([trip, journey], [...parts, journey, trip])).toMatchObject({
      kind: 'extend',
      journey: {id: 'j'},
      addedParts: [{id: 'b'}],
    });
  });

  test('rejects a trip that overlaps a part of the journey', () => {
    const trip = buildPart('b', 4.5, 6);

    expect(planCombination([journey, trip], [...parts, journey, trip])).toMatchObject({
      kind: 'overlap',
      first: {id: 'c'},
      second: {id: 'b'},
    });
  });

  test('rejects two journeys', () => {
    expect(planCombination([journey, {...journey, id: 'k'}], parts).kind).toBe('several-journeys');
  });

  test('reports an overlap exactly when some pair of trips overlaps', () => {
    const interval = fc.tuple(fc.nat(20), fc.integer({min: 1, max: 6}));
    fc.assert(
      fc.property(fc.array(interval, {minLength: 2, maxLength: 5}), intervals => {
        const trips = intervals.map(([start, length], index) =>
          buildPart(`${index}`, start, start + length),
        );
        const hasOverlap = trips.some(a =>
          trips.some(
            b =>
              a !== b && a.summary.startAt < b.summary.endAt && b.summary.startAt < a.summary.endAt,
          ),
        );

        expect(planCombination(trips, trips).kind).toBe(hasOverlap ? 'overlap' : 'create');
      }),
      {seed: 1},
    );
  });
});

describe('a journey into another time zone', () => {
  const parts = [
    buildPart('Zurich', 0, 1),
    buildPart('New York', 15, 16, {utcOffsetMinutes: -240}),
  ];

  test("counts its days up to the last part's local date", () => {
    expect(describeJourney(summarizeJourney(parts), 2)).toBe('Journey · 2 trips');
  });

  test('stores no offset changes, which the Firestore rules would refuse', () => {
    const {summary} = createJourney({id: 'journey', title: 'Holiday'}, parts);

    expect(summary).not.toHaveProperty('utcOffsetChanges');
  });
});
