import {getCompatibleConnectorTypes, type Vehicle} from '../energy/vehicle';
import {formatMoney} from '../format/measurements';
import type {Connector, Station, Tariff} from './station';

export const CHARGE_START_PCT = 10;
export const CHARGE_END_PCT = 80;

export interface ChargeEstimate {
  connector: Connector;
  energyKwh: number;
  cost: number;
  tariff: Tariff;
}

/** Rounds to whole cents, in which a price is both shown and filtered. */
export function roundPrice(pricePerKwh: number): number {
  return Math.round(pricePerKwh * 100) / 100;
}

export function formatPricePerKwh(pricePerKwh: number, currency: string): string {
  return `${formatMoney(roundPrice(pricePerKwh), currency)}/kWh`;
}

function describePrice({pricePerKwh, currency, hasOtherFees}: Tariff): string | null {
  if (pricePerKwh === null) {
    return null;
  }
  return pricePerKwh === 0 && !hasOtherFees
    ? 'Free of charge'
    : formatPricePerKwh(pricePerKwh, currency);
}

/** Returns "before tax", "plus other fees", both or nothing. */
export function listTariffNotes({isBeforeTax, hasOtherFees, pricePerKwh}: Tariff): string[] {
  return [
    ...(isBeforeTax && pricePerKwh ? ['before tax'] : []),
    ...(hasOtherFees ? ['plus other fees'] : []),
  ];
}

export function describeTariff(tariff: Tariff | null): string {
  const price = tariff && describePrice(tariff);
  if (!tariff || !price) {
    return tariff?.hasOtherFees ? 'Time or session fees apply' : 'Price not provided';
  }
  return [price, ...listTariffNotes(tariff)].join(', ');
}

/** Returns "€0.49/kWh", "from €0.39/kWh, before tax" or the like; null when no price is known. */
export function describeLowestPrice(connectors: readonly Connector[]): string | null {
  const [lowest, ...others] = connectors
    .flatMap(({tariff}) => (typeof tariff?.pricePerKwh === 'number' ? [tariff] : []))
    .sort((a, b) => a.pricePerKwh! - b.pricePerKwh!);
  if (!lowest) {
    return null;
  }
  const price = formatPricePerKwh(lowest.pricePerKwh!, lowest.currency);
  const hasSeveralPrices = others.some(
    tariff => formatPricePerKwh(tariff.pricePerKwh!, tariff.currency) !== price,
  );
  return hasSeveralPrices
    ? [`from ${price}`, ...listTariffNotes(lowest)].join(', ')
    : describeTariff(lowest);
}

export function listCompatibleConnectors(station: Station, vehicle: Vehicle): Connector[] {
  const types = getCompatibleConnectorTypes(vehicle.connectorType);
  return station.connectors.filter(connector => types.includes(connector.type));
}

/** Prices a 10–80 % charge at the most powerful compatible connector that has a price. */
export function estimateCharge(station: Station, vehicle: Vehicle): ChargeEstimate | null {
  const energyKwh = (vehicle.batteryKwh * (CHARGE_END_PCT - CHARGE_START_PCT)) / 100;
  const estimates = listCompatibleConnectors(station, vehicle).flatMap(connector => {
    const {tariff} = connector;
    return typeof tariff?.pricePerKwh === 'number'
      ? [{connector, energyKwh, tariff, cost: energyKwh * tariff.pricePerKwh}]
      : [];
  });
  estimates.sort((a, b) => (b.connector.powerKw ?? 0) - (a.connector.powerKw ?? 0));
  return estimates[0] ?? null;
}
