import {CONNECTOR_STATUSES, type Station} from './station';
import type {ConnectorKind, StationLayout, StationRecord, TileData, TileStatus} from './tile';

interface InternTable<T> {
  values: T[];
  /** Returns the index of `value`, and appends it unless an equal value is present. */
  intern(value: T): number;
}

function createInternTable<T>(): InternTable<T> {
  const values: T[] = [];
  const indexesByJson = new Map<string, number>();
  return {
    values,
    intern(value) {
      const json = JSON.stringify(value);
      const index = indexesByJson.get(json) ?? values.push(value) - 1;
      indexesByJson.set(json, index);
      return index;
    },
  };
}

/** `stations` must not be empty, and must share one feed and one country. */
export function encodeTileData(stations: readonly Station[]): TileData {
  const kinds = createInternTable<ConnectorKind>();
  const layouts = createInternTable<StationLayout>();

  const records = stations.map((station): StationRecord => {
    const evseIds = createInternTable<string>();
    const layoutIndex = layouts.intern({
      operatorId: station.operatorId,
      operatorName: station.operatorName,
      openingHours: station.openingHours,
      connectors: station.connectors.map(({evseId, type, powerKw, tariff}) => [
        evseIds.intern(evseId),
        kinds.intern({type, powerKw, tariff}),
      ]),
    });
    return [station.id, station.name, station.address, station.lat, station.lon, layoutIndex];
  });

  const {feedId, country} = stations[0];
  return {feedId, country, connectorKinds: kinds.values, layouts: layouts.values, records};
}

export function encodeTileStatus(stations: readonly Station[]): TileStatus {
  return {
    statusCodes: stations
      .flatMap(station => station.connectors.map(({status}) => CONNECTOR_STATUSES.indexOf(status)))
      .join(''),
    batteryLevels: stations.flatMap((station, recordIndex) =>
      station.connectors.flatMap(({vehicleBatteryPct: pct}, connectorIndex) =>
        pct === null ? [] : [{recordIndex, connectorIndex, pct}],
      ),
    ),
  };
}
