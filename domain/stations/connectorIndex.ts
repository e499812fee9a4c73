import {CONNECTOR_STATUSES} from './station';
import type {TileData} from './tile';

const AVAILABLE_CODE = String(CONNECTOR_STATUSES.indexOf('available'));

/** An inverted index of a tile, so that a filter checks connector kinds instead of stations. */
export interface ConnectorIndex {
  /** The stations that have any indexed connector. */
  stationIndexes: number[];
  /** The stations that have an indexed connector of each of `connectorKinds`. One may repeat. */
  stationIndexesByKind: number[][];
}

/** Indexes every connector of `data`, or only the available ones when `statusCodes` is given. */
export function buildConnectorIndex(data: TileData, statusCodes?: string): ConnectorIndex {
  const stationIndexes: number[] = [];
  const stationIndexesByKind = data.connectorKinds.map((): number[] => []);
  let codeOffset = 0;
  data.records.forEach((record, stationIndex) => {
    const {connectors} = data.layouts[record[5]];
    let previousKindIndex = -1;
    for (let index = 0; index < connectors.length; index++) {
      const kindIndex = connectors[index][1];
      const isIndexed =
        statusCodes === undefined || statusCodes[codeOffset + index] === AVAILABLE_CODE;
      if (isIndexed && kindIndex !== previousKindIndex) {
        stationIndexesByKind[kindIndex].push(stationIndex);
        previousKindIndex = kindIndex;
      }
    }
    if (previousKindIndex !== -1) {
      stationIndexes.push(stationIndex);
    }
    codeOffset += connectors.length;
  });
  return {stationIndexes, stationIndexesByKind};
}
