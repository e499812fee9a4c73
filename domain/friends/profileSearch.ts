import {object, string} from 'yup';
import type {Profile} from '../accounts/profile';

export const MIN_SEARCH_LENGTH = 2;
const MAX_PREFIX_LENGTH = 30;
export const MAX_SEARCH_LENGTH = 120;

export const peopleSearchRequestSchema = object({text: string().max(MAX_SEARCH_LENGTH).required()});

function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s@._'’-]+/)
    .filter(word => word !== '');
}

/** Returns the entry of `searchPrefixes` that matches `text`, ignoring case and diacritics. */
export function toSearchPrefix(text: string): string {
  return [...splitWords(text).join(' ')].slice(0, MAX_PREFIX_LENGTH).join('');
}

/** Returns a profile's `searchPrefixes` field: every prefix of its name and handle from each word. */
export function buildSearchPrefixes({
  displayName,
  handle,
}: Pick<Profile, 'displayName' | 'handle'>): string[] {
  const phrases = [displayName, handle]
    .map(splitWords)
    .flatMap(words => words.map((_, index) => [...toSearchPrefix(words.slice(index).join(' '))]));
  const prefixes = phrases.flatMap(characters =>
    characters.map((_, index) => characters.slice(0, index + 1).join('')),
  );
  return [...new Set(prefixes)].filter(prefix => prefix.length >= MIN_SEARCH_LENGTH);
}
