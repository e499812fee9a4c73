import {applyTileStatus, decodeTileData} from '@/domain/stations/decodeTile';
import {splitIntoTiles} from '@/domain/stations/splitIntoTiles';
import type {Station} from '@/domain/stations/station';
import type {TileDownload} from '@/entities/station/model/tileStorage';
import {buildTile} from '../../functions/stations/buildTile';

/** Returns the tiles that a phone would download for `stations`. */
export function buildTileDownloads(stations: Station[], dataReceivedAt = 0): TileDownload[] {
  return [...splitIntoTiles('feed-1', stations)].map(([id, tileStations]) => {
    const {summary, dataJson, status} = buildTile(id, tileStations);
    return {summary, data: JSON.parse(dataJson), status: {...status, dataReceivedAt}};
  });
}

export function buildDecodedTiles(stations: Station[], dataReceivedAt = 0) {
  return buildTileDownloads(stations, dataReceivedAt).map(({summary, data, status}) =>
    applyTileStatus(decodeTileData(summary, data), status),
  );
}
