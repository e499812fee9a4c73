import type {Station} from '@/domain/stations/station';
import type {StationManifest, StationResponse, TileStatusResponse} from '@/domain/stations/tile';
import type {CoreDependencies} from '../coreDependencies';
import {HttpError} from '../http/httpError';
import {
  getStationCollections,
  parsePublishedTiles,
  type TileStatusDocument,
} from './stationCollections';

export async function readManifest({firestore}: CoreDependencies): Promise<StationManifest> {
  const snapshot = await getStationCollections(firestore).feeds.get();
  const documents = snapshot.docs.map(document => document.data());
  return {
    feeds: documents.map(({feed}) => feed),
    tiles: documents.flatMap(parsePublishedTiles).map(({statusVersion, ...summary}) => summary),
  };
}

/** Returns a function that gives a feed's data age. An unpublished feed dates from the epoch. */
async function readDataAges({
  firestore,
  clock,
}: CoreDependencies): Promise<(feedId: string) => number> {
  const snapshot = await getStationCollections(firestore).feeds.select('dataReceivedAt').get();
  const timesByFeedId = new Map<string, number>(
    snapshot.docs.map(document => [document.id, document.get('dataReceivedAt')]),
  );
  return feedId => Math.max(0, clock.getTime() - (timesByFeedId.get(feedId) ?? 0));
}

/** Omits the ids that name no tile. */
export async function readTileStatuses(
  dependencies: CoreDependencies,
  tileIds: string[],
): Promise<TileStatusResponse[]> {
  const {firestore} = dependencies;
  const {statuses} = getStationCollections(firestore);
  // The ages are read first, so that a concurrent poll can only make them too old.
  const getDataAgeMs = await readDataAges(dependencies);
  const documents = await firestore.getAll(...tileIds.map(id => statuses.doc(id)));
  return documents
    .filter(document => document.exists)
    .map(document => {
      const {feedId, ...status} = document.data() as TileStatusDocument;
      return {...status, tileId: document.id, dataAgeMs: getDataAgeMs(feedId)};
    });
}

/** Rejects with the HTTP error `station-not-found` when no feed lists `stationId`. */
export async function requireStation(
  dependencies: CoreDependencies,
  stationId: string,
): Promise<StationResponse> {
  const getDataAgeMs = await readDataAges(dependencies);
  const document = await dependencies.firestore.collection('stations').doc(stationId).get();
  const station = document.data() as Station | undefined;
  if (!station) {
    throw new HttpError(404, 'station-not-found', `No station with id ${stationId}`);
  }
  return {station, dataAgeMs: getDataAgeMs(station.feedId)};
}
