import type {ConnectorStatus, ConnectorType, Station} from '../stations/station';

export interface EvseStatus {
  /** `inactive` stands for OCPI's PLANNED and REMOVED, which a later status update can undo. */
  status: ConnectorStatus | 'inactive';
  /** Epoch milliseconds; 0 when the feed gives no time. */
  statusAt: number;
}

export interface SiteConnector {
  id: string;
  type: ConnectorType;
  powerKw: number | null;
  maxAmperage: number | null;
  tariffKeys: string[];
}

export interface Evse extends EvseStatus {
  id: string;
  connectors: SiteConnector[];
}

/** A normalised location. It becomes a `Station` once its tariffs are priced for a given time. */
export interface Site extends Omit<Station, 'connectors' | 'updatedAt'> {
  timeZone: string;
  /** Empty for an unpublished location, so that it withdraws its station. */
  evses: Evse[];
  updatedAt: number;
}

export interface StatusUpdate extends EvseStatus {
  /** Null when `evseId` is unique within the whole feed. */
  siteId: string | null;
  evseId: string;
}

export interface BatteryLevel {
  siteId: string;
  evseId: string;
  connectorId: string;
  batteryPct: number;
}
