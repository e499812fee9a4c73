import {countries} from 'countries-list';
import {toSearchPrefix} from '@/domain/friends/profileSearch';

const MAX_RESULT_COUNT = 8;

/** Returns the codes of countries with a name, or a word of it, that starts with `text`. */
export function searchCountries(text: string): string[] {
  const prefix = ` ${toSearchPrefix(text)}`;
  return Object.entries(countries)
    .filter(([, {name, native, alias = []}]) =>
      [name, native, ...alias].some(candidate => ` ${toSearchPrefix(candidate)}`.includes(prefix)),
    )
    .map(([code]) => code)
    .slice(0, MAX_RESULT_COUNT);
}
