import {object, string} from 'yup';
import {CONNECTOR_TYPE_LABELS} from '../format/labels';
import {formatCount} from '../format/measurements';
import type {AreaMatch} from './areaSubscription';
import type {ConnectorAlert} from './connectorAlert';

/** APNs and Web Push refuse a payload above 4 KB, and an operator chooses a station's name. */
const MAX_STATION_NAME_LENGTH = 120;

export interface PushPayload {
  /** The collapse id: at most 32 URL-safe Base64 characters, the limit of a Web Push topic. */
  id: string;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
}

export const pushDeviceSchema = object({token: string().max(2000).required()}).required();

function buildStationUrl(stationId: string): string {
  return `wayvolt://station/${encodeURIComponent(stationId)}`;
}

function shortenName(stationName: string): string {
  return [...stationName].slice(0, MAX_STATION_NAME_LENGTH).join('');
}

export function buildAlertPayload(alert: ConnectorAlert): PushPayload {
  return {
    id: alert.id.replaceAll('-', ''),
    title: `A ${CONNECTOR_TYPE_LABELS[alert.connectorType]} connector is free`,
    body: shortenName(alert.stationName),
    url: buildStationUrl(alert.stationId),
  };
}

export function describeMatchedStations({stationName, stationCount}: AreaMatch): string {
  const name = shortenName(stationName);
  return stationCount > 1 ? `${name} and ${stationCount - 1} more` : name;
}

export function buildAreaPayload(id: string, areaName: string, match: AreaMatch): PushPayload {
  return {
    id,
    title: `${formatCount(match.stationCount, 'new station')} in ${areaName}`,
    body: describeMatchedStations(match),
    url: buildStationUrl(match.stationId),
  };
}
