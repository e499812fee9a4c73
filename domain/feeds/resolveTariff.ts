import type {Tariff} from '../stations/station';
import {matchesRestrictions, type ChargingStart} from './matchesRestrictions';
import type {OcpiTariff} from './ocpi/tariffSchema';

const PREFERRED_TYPES = ['AD_HOC_PAYMENT', null, 'REGULAR'];
const FEE_TYPES = ['TIME', 'PARKING_TIME', 'FLAT'];
const TAX_INCLUDED_VALUES: (string | null)[] = ['YES', 'N/A'];
/** OCPI's precision. Three decimals would turn 0.5946 into 0.595, which is shown as 0.60. */
const PRICE_SCALE = 10_000;

function getTypeRank({type}: OcpiTariff): number {
  return PREFERRED_TYPES.includes(type) ? PREFERRED_TYPES.indexOf(type) : PREFERRED_TYPES.length;
}

function isValidAt(tariff: OcpiTariff, time: number): boolean {
  return time >= (tariff.start_date_time ?? -Infinity) && time < (tariff.end_date_time ?? Infinity);
}

function priceTariff(tariff: OcpiTariff, start: ChargingStart): Tariff {
  const elements = tariff.elements.filter(element => !element.restrictions?.reservation);
  const components = elements.flatMap(element => element.price_components);
  const energy = elements
    .filter(({restrictions}) => !restrictions || matchesRestrictions(restrictions, start))
    .flatMap(element => element.price_components)
    .find(component => component.type === 'ENERGY');
  // Energy that is free only at first, say for 30 minutes, must not read "Free of charge".
  const feeTypes = energy?.price === 0 ? [...FEE_TYPES, 'ENERGY'] : FEE_TYPES;
  const common = {
    currency: tariff.currency,
    hasOtherFees: components.some(({type, price}) => feeTypes.includes(type) && Boolean(price)),
  };

  if (!energy || energy.price === null) {
    const isFree =
      components.length === 1 && components[0].type === 'FLAT' && components[0].price === 0;
    return {...common, pricePerKwh: isFree ? 0 : null, isBeforeTax: false};
  }
  const vatPct = TAX_INCLUDED_VALUES.includes(tariff.tax_included) ? 0 : energy.vat;
  const grossPrice = energy.price * (1 + (vatPct ?? 0) / 100);
  return {
    ...common,
    pricePerKwh: Math.round(grossPrice * PRICE_SCALE) / PRICE_SCALE,
    isBeforeTax: vatPct === null && energy.price !== 0,
  };
}

/** Returns what a driver without a contract pays from `start`, or null when no tariff is valid. */
export function resolveTariff(tariffs: OcpiTariff[], start: ChargingStart): Tariff | null {
  const [preferredTariff] = tariffs
    .filter(tariff => isValidAt(tariff, start.time))
    .sort((a, b) => getTypeRank(a) - getTypeRank(b));
  return preferredTariff ? priceTariff(preferredTariff, start) : null;
}
