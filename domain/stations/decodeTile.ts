import {projectMercator, type MercatorPoint} from '../geo/mercator';
import {CONNECTOR_STATUSES, type Connector, type Station} from './station';
import type {StationLayout, TileData, TileStatus, TileSummary} from './tile';

/** A tile's status, dated by the phone's clock. */
export interface DatedTileStatus extends TileStatus {
  dataReceivedAt: number;
}

/** A tile in memory, before any status is applied. */
export interface StaticTile extends TileSummary {
  data: TileData;
  points: MercatorPoint[];
  indexesByStationId: ReadonlyMap<string, number>;
}

/** In the tile format, connector and EVSE ids are indexes, and `updatedAt` is `dataReceivedAt`. */
export interface DecodedTile extends StaticTile {
  dataReceivedAt: number;
  stations: Station[];
  /** One station for each distinct layout and status, so that a filter runs once for all alike. */
  profiles: Station[];
  profileIndexes: number[];
}

export function decodeTileData(summary: TileSummary, data: TileData): StaticTile {
  const indexesByStationId = new Map<string, number>();
  const points = data.records.map((record, index) => {
    indexesByStationId.set(record[0], index);
    return projectMercator({lat: record[3], lon: record[4]});
  });
  return {...summary, data, points, indexesByStationId};
}

function decodeConnectors(data: TileData, layout: StationLayout, statusCodes: string): Connector[] {
  return layout.connectors.map((connector, index) => {
    const {type, powerKw, tariff} = data.connectorKinds[connector[1]];
    return {
      id: String(index),
      evseId: String(connector[0]),
      type,
      powerKw,
      status: CONNECTOR_STATUSES[Number(statusCodes[index])] ?? 'unknown',
      tariff,
      vehicleBatteryPct: null,
    };
  });
}

export function applyTileStatus(tile: StaticTile, status: DatedTileStatus): DecodedTile {
  const {data} = tile;
  const updatedAt = new Date(status.dataReceivedAt).toISOString();
  const profiles: Station[] = [];
  const profileIndexes: number[] = [];
  const profileIndexesByKey = new Map<string, number>();
  let codeOffset = 0;

  const stations = data.records.map(([id, name, address, lat, lon, layoutIndex]) => {
    const layout = data.layouts[layoutIndex];
    const codes = status.statusCodes.slice(codeOffset, codeOffset + layout.connectors.length);
    codeOffset += layout.connectors.length;
    const profileKey = `${layoutIndex}:${codes}`;
    const profileIndex = profileIndexesByKey.get(profileKey) ?? profiles.length;
    const station: Station = {
      id,
      feedId: data.feedId,
      operatorId: layout.operatorId,
      operatorName: layout.operatorName,
      name,
      address,
      country: data.country,
      lat,
      lon,
      openingHours: layout.openingHours,
      connectors: profiles[profileIndex]?.connectors ?? decodeConnectors(data, layout, codes),
      updatedAt,
    };
    if (profileIndex === profiles.length) {
      profileIndexesByKey.set(profileKey, profiles.push(station) - 1);
    }
    profileIndexes.push(profileIndex);
    return station;
  });

  for (const {recordIndex, connectorIndex, pct} of status.batteryLevels) {
    const station = stations[recordIndex];
    station.connectors = station.connectors.map((connector, index) =>
      index === connectorIndex ? {...connector, vehicleBatteryPct: pct} : connector,
    );
  }
  return {...tile, dataReceivedAt: status.dataReceivedAt, stations, profiles, profileIndexes};
}
