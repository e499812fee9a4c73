import {groupBy} from '../collections/groupBy';
import {getOperatorKey} from './stationFilter';
import type {TileData} from './tile';

export interface CurrencyOption {
  currency: string;
  /** The price slider's increment: 0.05 for euros, 0.5 for kronor, 50 for forints. */
  priceStep: number;
}

const EURO_PRICE_STEP = 0.05;
const TYPICAL_EURO_PRICE = 0.5;

/** Returns each operator's most common spelling, from the one with the most stations. */
export function listOperatorNames(tiles: readonly TileData[]): string[] {
  const countsByName = new Map<string, number>();
  for (const {records, layouts} of tiles) {
    for (const record of records) {
      const {operatorName} = layouts[record[5]];
      countsByName.set(operatorName, (countsByName.get(operatorName) ?? 0) + 1);
    }
  }
  const names = [...countsByName].sort((a, b) => b[1] - a[1]).map(([name]) => name);
  return [...groupBy(names, getOperatorKey).values()].map(([name]) => name);
}

/** Returns the currencies that have prices, from the most common one. */
export function listCurrencyOptions(tiles: readonly TileData[]): CurrencyOption[] {
  const tariffs = tiles
    .flatMap(tile => tile.connectorKinds)
    .flatMap(({tariff}) => (tariff?.pricePerKwh ? [tariff] : []));
  return [...groupBy(tariffs, tariff => tariff.currency)]
    .sort((a, b) => b[1].length - a[1].length)
    .map(([currency, group]) => {
      const magnitudeSum = group.reduce(
        (sum, tariff) => sum + Math.log10(tariff.pricePerKwh! / TYPICAL_EURO_PRICE),
        0,
      );
      const magnitude = Math.max(0, Math.round(magnitudeSum / group.length));
      return {currency, priceStep: EURO_PRICE_STEP * 10 ** magnitude};
    });
}
