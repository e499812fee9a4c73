import {gzipSync} from 'node:zlib';
import type {FeedInfo} from '@/domain/feeds/feedInfo';
import {splitIntoTiles} from '@/domain/stations/splitIntoTiles';
import type {Station} from '@/domain/stations/station';
import type {CoreDependencies} from '../coreDependencies';
import {buildTile, computeVersion} from './buildTile';
import {getStationCollections, parsePublishedTiles, type PublishedTile} from './stationCollections';

/** A feed's configuration extends `FeedInfo` with its token, which must not be published. */
function pickFeedInfo({id, name, credit, licence, websiteUrl, pollIntervalS}: FeedInfo): FeedInfo {
  return {id, name, credit, licence, websiteUrl, pollIntervalS};
}

/**
 * Publishes the complete current `stations` of `feed` as tiles, and writes only those that changed.
 * One batch holds every write, so a reader never sees a manifest that disagrees with the tiles.
 */
export async function publishStations(
  {firestore}: CoreDependencies,
  feed: FeedInfo,
  stations: Station[],
  dataReceivedAt: number,
): Promise<void> {
  const {feeds, tiles, statuses} = getStationCollections(firestore);
  const previousTiles = new Map(
    parsePublishedTiles((await feeds.doc(feed.id).get()).data()).map(tile => [tile.id, tile]),
  );
  const stationsByTileId = splitIntoTiles(feed.id, stations);
  const batch = firestore.batch();

  const publishedTiles = [...stationsByTileId].map(([id, tileStations]): PublishedTile => {
    const {summary, dataJson, status} = buildTile(id, tileStations);
    const {version} = summary;
    const statusDocument = {...status, feedId: feed.id, version};
    const statusVersion = computeVersion(JSON.stringify(statusDocument));
    if (version !== previousTiles.get(id)?.version) {
      batch.set(tiles.doc(id), {version, gzippedData: gzipSync(dataJson)});
    }
    if (statusVersion !== previousTiles.get(id)?.statusVersion) {
      batch.set(statuses.doc(id), statusDocument);
    }
    return {...summary, statusVersion};
  });

  for (const id of previousTiles.keys()) {
    if (!stationsByTileId.has(id)) {
      batch.delete(tiles.doc(id)).delete(statuses.doc(id));
    }
  }
  batch.set(feeds.doc(feed.id), {
    feed: pickFeedInfo(feed),
    dataReceivedAt,
    tilesJson: JSON.stringify(publishedTiles.sort((a, b) => (a.id < b.id ? -1 : 1))),
  });
  await batch.commit();
}
