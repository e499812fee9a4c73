import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import type {FeedInfo} from '@/domain/feeds/feedInfo';
import type {TileStatus, TileSummary} from '@/domain/stations/tile';

export interface PublishedTile extends TileSummary {
  statusVersion: string;
}

export interface FeedDocument {
  feed: FeedInfo;
  dataReceivedAt: number;
  /** `PublishedTile[]` as JSON, which Firestore indexes as one value instead of thousands. */
  tilesJson: string;
}

export interface TileDocument {
  version: string;
  /** `TileData` as gzipped JSON, which is sent as it is. */
  gzippedData: Buffer;
}

export interface TileStatusDocument extends TileStatus {
  feedId: string;
  version: string;
}

export interface StationCollections {
  feeds: CollectionReference<FeedDocument>;
  tiles: CollectionReference<TileDocument>;
  statuses: CollectionReference<TileStatusDocument>;
}

export function getStationCollections(firestore: Firestore): StationCollections {
  return {
    feeds: firestore.collection('publishedFeeds') as StationCollections['feeds'],
    tiles: firestore.collection('stationTiles') as StationCollections['tiles'],
    statuses: firestore.collection('stationTileStatuses') as StationCollections['statuses'],
  };
}

export function parsePublishedTiles(document: FeedDocument | undefined): PublishedTile[] {
  return document ? JSON.parse(document.tilesJson) : [];
}
