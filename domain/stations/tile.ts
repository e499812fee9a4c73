import type {FeedInfo} from '../feeds/feedInfo';
import type {Bounds} from '../geo/coordinates';
import type {Connector, Station} from './station';

export const MAX_TILE_STATION_COUNT = 500;
export const MAX_TILES_PER_STATUS_REQUEST = 50;

/** A tile holds the stations of one feed and one country in one quadtree cell. */
export interface TileSummary {
  /** `<feedId>.<country>.<quadkey>`, so the id of a tile is a prefix of its descendants' ids. */
  id: string;
  /** A hash of the tile's static data. */
  version: string;
  country: string;
  stationCount: number;
  /** The length of the static data as JSON. */
  byteCount: number;
  /** The bounds of the stations, which are tighter than the cell. */
  bounds: Bounds;
}

export interface StationManifest {
  feeds: FeedInfo[];
  tiles: TileSummary[];
}

export type ConnectorKind = Pick<Connector, 'type' | 'powerKw' | 'tariff'>;

/** What identical stations share. Most stations of a tile differ only in name and position. */
export interface StationLayout extends Pick<
  Station,
  'operatorId' | 'operatorName' | 'openingHours'
> {
  connectors: [evseIndex: number, kindIndex: number][];
}

export type StationRecord = [
  id: string,
  name: string,
  address: string,
  lat: number,
  lon: number,
  layoutIndex: number,
];

/** The part of a tile that a status change leaves untouched. */
export interface TileData {
  feedId: string;
  country: string;
  connectorKinds: ConnectorKind[];
  layouts: StationLayout[];
  records: StationRecord[];
}

export interface TileStatus {
  /** One digit per connector, in record order: its index in `CONNECTOR_STATUSES`. */
  statusCodes: string;
  batteryLevels: {recordIndex: number; connectorIndex: number; pct: number}[];
}

/** An age rather than a time, so that a phone with a wrong clock judges freshness correctly. */
interface DataAge {
  /** Milliseconds since the feed last gave new data. */
  dataAgeMs: number;
}

export interface TileStatusResponse extends TileStatus, DataAge {
  tileId: string;
  /** The version of the static data that the status belongs to. */
  version: string;
}

export interface StationResponse extends DataAge {
  station: Station;
}
