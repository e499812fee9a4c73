import {groupBy} from '../collections/groupBy';
import {getCountryName} from '../format/countries';
import {toLocalTime} from '../format/dates';
import {isJourney, sortByStartTime} from '../journeys/journey';
import type {Moment} from '../moments/moment';
import {splitWords} from '../stations/search/splitWords';
import type {Activity, Trip} from './trip';

/** A trip or a journey as the journal lists it. A plain trip is its own single part. */
export interface JournalEntry {
  trip: Trip;
  parts: Trip[];
  moments: Moment[];
  /** The earliest photo. */
  cover: Moment | null;
  /** "September 2026", in the trip's own time zone. */
  month: string;
}

export interface JournalFilter {
  query: string;
  activity: Activity | null;
}

export interface YearTotals {
  year: number;
  distanceM: number;
  tripCount: number;
  countryCount: number;
}

function findCover(moments: readonly Moment[]): Moment | null {
  const getTime = (moment: Moment): number => moment.takenAt ?? moment.createdAt;
  const photos = moments.filter(moment => moment.kind === 'photo');
  return photos.sort((a, b) => getTime(a) - getTime(b)).at(0) ?? null;
}

/** `trips` is the result of `listFinishedTrips`. A journey's parts get no entry of their own. */
export function buildJournalEntries(
  trips: readonly Trip[],
  allMoments: readonly Moment[],
): JournalEntry[] {
  const partsByJourneyId = groupBy(trips, trip => trip.parentJourneyId);
  const momentsByTripId = groupBy(allMoments, moment => moment.tripId);
  return (partsByJourneyId.get(null) ?? []).map(trip => {
    const parts = isJourney(trip) ? sortByStartTime(partsByJourneyId.get(trip.id) ?? []) : [trip];
    const moments = parts.flatMap(part => momentsByTripId.get(part.id) ?? []);
    const {startAt, utcOffsetMinutes} = trip.summary;
    const month = toLocalTime(startAt, utcOffsetMinutes).format('MMMM YYYY');
    return {trip, parts, moments, cover: findCover(moments), month};
  });
}

// Normalising text is the slow step of a search, so it runs once per entry, on the first keystroke.
const searchTexts = new WeakMap<JournalEntry, string>();

function getSearchText(entry: JournalEntry): string {
  let searchText = searchTexts.get(entry);
  if (searchText === undefined) {
    const texts = [
      entry.month,
      ...[...new Set([entry.trip, ...entry.parts])].flatMap(({title, notes}) => [title, notes]),
      ...entry.moments.map(moment => moment.caption),
      ...entry.trip.summary.countries.map(getCountryName),
    ];
    searchText = splitWords(texts.join(' ')).join(' ');
    searchTexts.set(entry, searchText);
  }
  return searchText;
}

/** Keeps the entries that contain every word of `query` and have a part of `activity`. */
export function filterJournalEntries(
  entries: readonly JournalEntry[],
  {query, activity}: JournalFilter,
): JournalEntry[] {
  const words = splitWords(query);
  return entries.filter(
    entry =>
      (activity === null || entry.parts.some(part => part.activity === activity)) &&
      words.every(word => getSearchText(entry).includes(word)),
  );
}

/** Returns the totals of the latest year that has a trip. A journey counts as its parts. */
export function computeLatestYearTotals(entries: readonly JournalEntry[]): YearTotals | null {
  const summaries = entries.flatMap(entry => entry.parts).map(part => part.summary);
  const summariesByYear = groupBy(summaries, ({startAt, utcOffsetMinutes}) =>
    toLocalTime(startAt, utcOffsetMinutes).year(),
  );
  const year = Math.max(...summariesByYear.keys());
  const yearSummaries = summariesByYear.get(year);
  return yearSummaries
    ? {
        year,
        distanceM: yearSummaries.reduce((sum, summary) => sum + summary.distanceM, 0),
        tripCount: yearSummaries.length,
        countryCount: new Set(yearSummaries.flatMap(summary => summary.countries)).size,
      }
    : null;
}
