import {useSyncExternalStore} from 'react';

function subscribeToHash(onChange: () => void): () => void {
  window.addEventListener('hashchange', onChange);
  return () => window.removeEventListener('hashchange', onChange);
}

function readTripId(): string | null {
  return new URLSearchParams(location.hash.slice(1)).get('trip');
}

function openTrip(tripId: string | null): void {
  location.hash = new URLSearchParams(tripId === null ? {} : {trip: tripId}).toString();
  window.scrollTo(0, 0);
}

/** Keeps the open trip in the URL's fragment, so that Back and reloading work. */
export function useOpenTripId(): [string | null, (tripId: string | null) => void] {
  return [useSyncExternalStore(subscribeToHash, readTripId), openTrip];
}
