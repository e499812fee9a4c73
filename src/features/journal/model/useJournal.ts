import {useDeferredValue, useMemo, useState} from 'react';
import {groupBy} from '@/domain/collections/groupBy';
import {
  buildJournalEntries,
  computeLatestYearTotals,
  filterJournalEntries,
  type JournalEntry,
  type JournalFilter,
  type YearTotals,
} from '@/domain/trips/journalEntries';
import {useTrips} from '@/entities/trip/model/useTrips';
import {useRepositories} from '@/shared/container/useAppContainer';
import {useRecords} from '@/shared/storage/useRecords';

/** A month heading or an entry. */
export type JournalRow = string | JournalEntry;

interface Journal {
  /** Null when the journal is empty. */
  totals: YearTotals | null;
  rows: JournalRow[];
  filter: JournalFilter;
  changeFilter: (changes: Partial<JournalFilter>) => void;
}

export const EMPTY_FILTER: JournalFilter = {query: '', activity: null};

export function useJournal(): Journal {
  const trips = useTrips();
  const moments = useRecords(useRepositories().moments);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const deferredFilter = useDeferredValue(filter);
  const entries = useMemo(() => buildJournalEntries(trips, moments), [trips, moments]);
  const totals = useMemo(() => computeLatestYearTotals(entries), [entries]);
  const rows = useMemo(() => {
    const entriesByMonth = groupBy(
      filterJournalEntries(entries, deferredFilter),
      entry => entry.month,
    );
    return [...entriesByMonth].flatMap(([month, monthEntries]) => [month, ...monthEntries]);
  }, [entries, deferredFilter]);
  return {totals, rows, filter, changeFilter: changes => setFilter({...filter, ...changes})};
}
