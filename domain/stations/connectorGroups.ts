import {groupBy} from '../collections/groupBy';
import {CONNECTOR_TYPE_LABELS} from '../format/labels';
import {formatNumber} from '../format/measurements';
import type {Connector} from './station';
import {describeTariff} from './tariffs';

/** Returns "22" or "3.7". From 10 kW it rounds down, because 49.5 kW fails the filter "50+ kW". */
export function formatPowerKw(powerKw: number): string {
  return powerKw < 10 && !Number.isInteger(powerKw)
    ? formatNumber(powerKw, 1)
    : formatNumber(Math.floor(powerKw));
}

/** Returns "CCS2 · 150 kW", or only the type when the power is unknown. */
export function describeConnector({type, powerKw}: Pick<Connector, 'type' | 'powerKw'>): string {
  const label = CONNECTOR_TYPE_LABELS[type];
  return powerKw === null ? label : `${label} · ${formatPowerKw(powerKw)} kW`;
}

export function getMaxPowerKw(connectors: readonly Connector[]): number | null {
  return Math.max(0, ...connectors.map(connector => connector.powerKw ?? 0)) || null;
}

export function getGroupKey(connector: Connector): string {
  return describeConnector(connector) + describeTariff(connector.tariff);
}

/** Groups the connectors whose type, power and price read the same, most powerful first. */
export function groupConnectors(connectors: readonly Connector[]): Connector[][] {
  const groups = groupBy(connectors, getGroupKey);
  return [...groups.values()].sort((a, b) => (b[0].powerKw ?? 0) - (a[0].powerKw ?? 0));
}
