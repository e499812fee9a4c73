import {projectMercator, type MercatorPoint} from '../geo/mercator';
import {buildConnectorIndex, type ConnectorIndex} from './connectorIndex';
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
  connectorIndex: ConnectorIndex;
}

/** In the tile format, connector and EVSE ids are indexes, and `updatedAt` is `dataReceivedAt`. */
export interface DecodedTile extends StaticTile {
  dataReceivedAt: number;
  stations: Station[];
  availableConnectorIndex: ConnectorIndex;
}

export function decodeTileData(summary: TileSummary, data: TileData): StaticTile {
  const indexesByStationId = new Map<string, number>();
  const points = data.records.map((record, index) => {
    indexesByStationId.set(record[0], index);
    return projectMercator({lat: record[3], lon: record[4]});
  });
  return {...summary, data, points, indexesByStationId, connectorIndex: buildConnectorIndex(data)};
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
  // Stations with one layout and status share their connectors, which saves two thirds of them.
  const connectorsByKey = new Map<string, Connector[]>();
  let codeOffset = 0;

  const stations = data.records.map(([id, name, address, lat, lon, layoutIndex]): Station => {
    const layout = data.layouts[layoutIndex];
    const codes = status.statusCodes.slice(codeOffset, codeOffset + layout.connectors.length);
    codeOffset += layout.connectors.length;
    const key = `${layoutIndex}:${codes}`;
    const connectors = connectorsByKey.get(key) ?? decodeConnectors(data, layout, codes);
    connectorsByKey.set(key, connectors);
    return {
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
      connectors,
      updatedAt,
    };
  });

  for (const {recordIndex, connectorIndex, pct} of status.batteryLevels) {
    const station = stations[recordIndex];
    station.connectors = station.connectors.map((connector, index) =>
      index === connectorIndex ? {...connector, vehicleBatteryPct: pct} : connector,
    );
  }
  const availableConnectorIndex = buildConnectorIndex(data, status.statusCodes);
  return {...tile, dataReceivedAt: status.dataReceivedAt, stations, availableConnectorIndex};
}
