import {CONNECTOR_TYPE_LABELS} from '../format/labels';
import {formatNumber} from '../format/measurements';
import type {Connector} from './station';
import {describeTariff} from './tariffs';

/** Returns "22" or "3.7". */
export function formatPowerKw(powerKw: number): string {
  return formatNumber(powerKw, powerKw < 10 && !Number.isInteger(powerKw) ? 1 : 0);
}

/** Returns "CCS2 · 150 kW", or only the type when the power is unknown. */
export function describeConnector({type, powerKw}: Connector): string {
  const label = CONNECTOR_TYPE_LABELS[type];
  return powerKw === null ? label : `${label} · ${formatPowerKw(powerKw)} kW`;
}

export function getMaxPowerKw(connectors: readonly Connector[]): number | null {
  return Math.max(0, ...connectors.map(connector => connector.powerKw ?? 0)) || null;
}

/** Groups the connectors whose type, power and price read the same, most powerful first. */
export function groupConnectors(connectors: readonly Connector[]): Connector[][] {
  const groups = new Map<string, Connector[]>();
  for (const connector of connectors) {
    const key = describeConnector(connector) + describeTariff(connector.tariff);
    groups.set(key, [...(groups.get(key) ?? []), connector]);
  }
  return [...groups.values()].sort((a, b) => (b[0].powerKw ?? 0) - (a[0].powerKw ?? 0));
}
