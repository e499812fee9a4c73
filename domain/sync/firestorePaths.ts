export type RepositoryName =
  'trips' | 'moments' | 'chargeStops' | 'vehicles' | 'favoriteStations' | 'savedRoutes';

/** Each document is a `StoredRecord` plus the server's `syncedAt`, under the record's id. */
export function getRecordsPath(userId: string, repositoryName: RepositoryName): string {
  return `users/${userId}/${repositoryName}`;
}

export function getTrackChunksPath(userId: string, tripId: string): string {
  return `${getRecordsPath(userId, 'trips')}/${tripId}/chunks`;
}

/** The document is `{data}`, where `data` is the chunk as it is stored on the phone. */
export function getTrackChunkPath(
  userId: string,
  tripId: string,
  trackRevision: string,
  chunkIndex: number,
): string {
  return `${getTrackChunksPath(userId, tripId)}/${trackRevision}_${chunkIndex}`;
}

export function listTrackChunkPaths(
  userId: string,
  tripId: string,
  {trackRevision, chunkCount}: {trackRevision: string; chunkCount: number},
): string[] {
  return Array.from({length: chunkCount}, (_, chunkIndex) =>
    getTrackChunkPath(userId, tripId, trackRevision, chunkIndex),
  );
}

export function getProfilePath(userId: string): string {
  return `profiles/${userId}`;
}
