import type {ConnectorType} from '../../stations/station';
import type {EvseStatus} from '../site';

const STATUSES = new Map<string | null, EvseStatus['status']>([
  ['AVAILABLE', 'available'],
  ['CHARGING', 'occupied'],
  ['RESERVED', 'occupied'],
  ['BLOCKED', 'occupied'],
  ['INOPERATIVE', 'offline'],
  ['OUTOFORDER', 'offline'],
  ['PLANNED', 'inactive'],
  ['REMOVED', 'inactive'],
]);

const CONNECTOR_TYPES = new Map<string | null, ConnectorType>([
  ['IEC_62196_T2_COMBO', 'CCS2'],
  ['IEC_62196_T2', 'Type2'],
  ['CHADEMO', 'CHAdeMO'],
  ['GBT_AC', 'GB/T'],
  ['GBT_DC', 'GB/T'],
  ['TESLA_S', 'Tesla'],
  ['TESLA_R', 'Tesla'],
  ['SAE_J3400', 'Tesla'],
]);

export function mapStatus(ocpiStatus: string | null): EvseStatus['status'] {
  return STATUSES.get(ocpiStatus) ?? 'unknown';
}

export function mapConnectorType(standard: string | null): ConnectorType | null {
  return CONNECTOR_TYPES.get(standard) ?? null;
}
