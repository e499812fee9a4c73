import names from 'i18n-iso-countries/langs/en.json';

const countryNames: Record<string, string | string[]> = names.countries;

/** Returns the English name for the ISO 3166-1 alpha-2 `code`. Hermes has no `Intl.DisplayNames`. */
export function getCountryName(code: string): string {
  const [name] = [countryNames[code] ?? code].flat();
  return name;
}
