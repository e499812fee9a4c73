import {createHash} from 'node:crypto';
import {computeBounds} from '@/domain/geo/coordinates';
import {encodeTileData, encodeTileStatus} from '@/domain/stations/encodeTile';
import type {Station} from '@/domain/stations/station';
import type {TileStatus, TileSummary} from '@/domain/stations/tile';

export interface BuiltTile {
  summary: TileSummary;
  dataJson: string;
  status: TileStatus;
}

export function computeVersion(content: string): string {
  return createHash('sha256').update(content).digest('base64url').slice(0, 12);
}

export function buildTile(id: string, stations: readonly Station[]): BuiltTile {
  const dataJson = JSON.stringify(encodeTileData(stations));
  return {
    summary: {
      id,
      version: computeVersion(dataJson),
      country: stations[0].country,
      stationCount: stations.length,
      byteCount: dataJson.length,
      bounds: computeBounds(stations)!,
    },
    dataJson,
    status: encodeTileStatus(stations),
  };
}
