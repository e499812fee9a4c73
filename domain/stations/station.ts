import type {LatLon} from '../geo/coordinates';

export const CONNECTOR_TYPES = ['CCS2', 'Type2', 'CHAdeMO', 'GB/T', 'Tesla'] as const;
export type ConnectorType = (typeof CONNECTOR_TYPES)[number];

export const CONNECTOR_STATUSES = ['available', 'occupied', 'offline', 'unknown'] as const;
export type ConnectorStatus = (typeof CONNECTOR_STATUSES)[number];

export interface Tariff {
  /** Null when the tariff has no energy price; 0 means free of charge. */
  pricePerKwh: number | null;
  currency: string;
  hasOtherFees: boolean;
  isBeforeTax: boolean;
}

export interface Connector {
  /** Unique within the station. */
  id: string;
  /** An EVSE charges one car at a time, so its connectors share one status and count once. */
  evseId: string;
  type: ConnectorType;
  powerKw: number | null;
  status: ConnectorStatus;
  tariff: Tariff | null;
  vehicleBatteryPct: number | null;
}

export interface OpeningPeriod {
  /** 1 is Monday and 7 is Sunday. */
  weekday: number;
  /** `HH:mm` in the station's local time. */
  opensAt: string;
  closesAt: string;
}

export interface Station extends LatLon {
  /** Stable across polls, unique across feeds, and valid as a Firestore document id. */
  id: string;
  feedId: string;
  operatorId: string;
  operatorName: string;
  name: string;
  address: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  /** Null when the site is open around the clock or the feed gives no hours. */
  openingHours: OpeningPeriod[] | null;
  connectors: Connector[];
  /** ISO 8601 time of the operator's latest change. */
  updatedAt: string;
}
