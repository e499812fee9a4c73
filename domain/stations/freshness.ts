const MIN_STALE_AGE_MS = 10 * 60_000;
const STALE_POLL_COUNT = 3;

/** Returns whether a feed polled every `pollIntervalS` has given no data for too long. */
export function isDataStale(dataAgeMs: number, pollIntervalS: number): boolean {
  return dataAgeMs >= Math.max(MIN_STALE_AGE_MS, STALE_POLL_COUNT * pollIntervalS * 1000);
}
