import {buildMoment, buildTrip, START_TIME} from '../../tests/support/builders';
import type {Moment} from '../moments/moment';
import {buildJournalEntries, computeLatestYearTotals, filterJournalEntries} from './journalEntries';
import {listFinishedTrips} from './listFinishedTrips';
import type {Trip} from './trip';

const DAY_MS = 86_400_000;
const journey = buildTrip({id: 'journey', title: 'Alps', source: 'combined'});
const drive = buildTrip({
  id: 'drive',
  title: 'Zürich to Chur',
  activity: 'driving',
  parentJourneyId: 'journey',
  summary: {distanceM: 120_000},
});
const hike = buildTrip({
  id: 'hike',
  activity: 'hiking',
  title: 'Ridge',
  parentJourneyId: 'journey',
  summary: {startAt: START_TIME + DAY_MS, distanceM: 10_000, countries: ['IT']},
});
const ride = buildTrip({
  id: 'ride',
  title: 'Озеро',
  notes: 'Flat tyre',
  summary: {startAt: START_TIME + 5 * DAY_MS},
});

function buildEntries(records: Trip[], moments: Moment[] = []) {
  return buildJournalEntries(listFinishedTrips(records), moments);
}

function listIds(records: Trip[]) {
  return buildEntries(records).map(entry => entry.trip.id);
}

test('lists the newest first, with a journey instead of its parts', () => {
  expect(listIds([journey, drive, hike, ride])).toEqual(['ride', 'journey']);
});

test('leaves out a running recording', () => {
  expect(listIds([buildTrip({state: 'recording'})])).toEqual([]);
});

test('lists a part whose journey is missing as a trip', () => {
  expect(listIds([drive])).toEqual(['drive']);
});

test('leaves out a journey without parts', () => {
  expect(listIds([journey])).toEqual([]);
});

test("derives a journey's totals from its current parts", () => {
  expect(buildEntries([journey, drive, hike])[0].trip.summary.distanceM).toBe(130_000);
});

test("takes the month from the trip's own UTC offset", () => {
  const trip = buildTrip({
    summary: {startAt: Date.parse('2026-10-01T03:00:00Z'), utcOffsetMinutes: -420},
  });

  expect(buildEntries([trip])[0].month).toBe('September 2026');
});

test('the cover is the earliest photo of any part', () => {
  const moments = [
    buildMoment({id: 'note', tripId: 'drive', takenAt: 1}),
    buildMoment({id: 'late', tripId: 'drive', kind: 'photo', takenAt: 3}),
    buildMoment({id: 'early', tripId: 'hike', kind: 'photo', takenAt: 2}),
  ];

  expect(buildEntries([journey, drive, hike], moments)[0].cover?.id).toBe('early');
});

describe('filterJournalEntries', () => {
  const entries = buildEntries(
    [journey, drive, hike, ride],
    [buildMoment({tripId: 'hike', caption: 'Café Berg'})],
  );

  test.each([
    ['  ZURICH ', ['journey']],
    ['chur zuerich', ['journey']],
    ['cafe', ['journey']],
    ['italy', ['journey']],
    ['озеро', ['ride']],
    ['tyre', ['ride']],
    ['september', ['ride', 'journey']],
    ['', ['ride', 'journey']],
    ['alps tyre', []],
  ])('the query "%s" finds %j', (query, expectedIds) => {
    const matches = filterJournalEntries(entries, {query, activity: null});

    expect(matches.map(entry => entry.trip.id)).toEqual(expectedIds);
  });

  test('a journey matches the activity of any part', () => {
    const matches = filterJournalEntries(entries, {query: '', activity: 'hiking'});

    expect(matches.map(entry => entry.trip.id)).toEqual(['journey']);
  });
});

test('totals cover the latest year, and count each part once and never the journey', () => {
  const oldTrip = buildTrip({
    id: 'old',
    summary: {startAt: START_TIME - 365 * DAY_MS, countries: ['FR']},
  });

  expect(computeLatestYearTotals(buildEntries([journey, drive, hike, oldTrip]))).toEqual({
    year: 2026,
    distanceM: 130_000,
    tripCount: 2,
    countryCount: 2,
  });
});

test('an empty journal has no totals', () => {
  expect(computeLatestYearTotals([])).toBeNull();
});
