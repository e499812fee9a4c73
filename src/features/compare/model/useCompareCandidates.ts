import {useMemo, useState} from 'react';
import {buildJournalEntries, filterJournalEntries} from '@/domain/trips/journalEntries';
import type {Trip} from '@/domain/trips/trip';
import {useTrips} from '@/entities/trip/model/useTrips';
import type {TripSource} from '@/shared/navigation/tripSource';

interface CompareCandidates {
  hasCandidates: boolean;
  matches: Trip[];
  query: string;
  setQuery: (query: string) => void;
}

/** Returns the user's trips, journeys and journey parts, other than `first`. */
export function useCompareCandidates(first: TripSource): CompareCandidates {
  const trips = useTrips();
  const [query, setQuery] = useState('');
  const firstId = first.kind === 'own' ? first.tripId : null;
  const entries = useMemo(() => buildJournalEntries(trips, []), [trips]);
  const matches = useMemo(
    () =>
      filterJournalEntries(entries, {query, activity: null})
        .flatMap(({trip, parts}) => [...new Set([trip, ...parts])])
        .filter(({id}) => id !== firstId),
    [entries, query, firstId],
  );
  return {hasCandidates: trips.some(({id}) => id !== firstId), matches, query, setQuery};
}
