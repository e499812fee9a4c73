import {useMemo, useState} from 'react';
import type {Trip} from '@/domain/trips/trip';
import {useTrips} from '@/entities/trip/model/useTrips';
import type {TripSource} from '@/shared/navigation/tripSource';

interface CompareCandidates {
  hasCandidates: boolean;
  matches: Trip[];
  query: string;
  setQuery: (query: string) => void;
}

/** Returns the user's trips other than `first`. */
export function useCompareCandidates(first: TripSource): CompareCandidates {
  const trips = useTrips();
  const [query, setQuery] = useState('');
  const firstId = first.kind === 'own' ? first.tripId : null;
  const candidates = useMemo(() => trips.filter(({id}) => id !== firstId), [trips, firstId]);
  const matches = useMemo(
    () => candidates.filter(({title}) => title.toLowerCase().includes(query.trim().toLowerCase())),
    [candidates, query],
  );
  return {hasCandidates: candidates.length > 0, matches, query, setQuery};
}
