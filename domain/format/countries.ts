import {countries, type ICountry} from 'countries-list';

const countriesByCode: Partial<Record<string, ICountry>> = countries;

/** Returns the English name for the ISO 3166-1 alpha-2 `code`. Hermes has no `Intl.DisplayNames`. */
export function getCountryName(code: string): string {
  return countriesByCode[code]?.name ?? code;
}
