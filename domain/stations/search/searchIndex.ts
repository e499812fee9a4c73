import Fuse, {type IFuseOptions} from 'fuse.js';
import type {LatLon} from '../../geo/coordinates';
import type {Station} from '../station';
import {
  findCandidates,
  type CandidateRequest,
  type SearchEntry,
  type Token,
} from './findCandidates';
import {splitWords} from './splitWords';
import {createVocabulary, type Vocabulary} from './vocabulary';

/** Returns the current state of an indexed station, or null to leave it out of the results. */
export type StationResolver = (groupId: string, index: number) => Station | null;

/** An index of names and addresses that grows and shrinks a group at a time. */
export interface SearchIndex {
  /** Replaces any group with the same id. */
  setGroup(groupId: string, stations: readonly Station[]): void;
  removeGroup(groupId: string): void;
  /** Returns exact matches, whole words before prefixes and then nearest first, then near misses. */
  search(query: string, origin: LatLon, resolve: StationResolver): Station[];
}

export const MAX_RESULT_COUNT = 50;
/** Near misses are looked for while there are fewer exact matches, and fill the list up to this. */
const APPROXIMATE_RESULT_COUNT = 12;
const MAX_TOKEN_COUNT = 16;
/** A letter typed inside a number splits it into three tokens. */
const MAX_MISSING_TOKEN_COUNT = 3;
const NO_WORDS: Token['typoWords'] = new Set();

const FUSE_OPTIONS: IFuseOptions<string> = {
  useTokenSearch: true,
  tokenize: text => text.split(' '),
  // `splitWords` has folded the case already.
  isCaseSensitive: true,
  ignoreLocation: true,
  ignoreFieldNorm: true,
  threshold: 0.5,
};

/** Returns one token, or two when `text` is unknown because a space is missing from it. */
function createTolerantTokens(vocabulary: Vocabulary<SearchEntry>, text: string): Token[] {
  const createToken = (part: string): Token => ({
    text: part,
    prefixWords: vocabulary.findByPrefix(part),
    typoWords: new Set(vocabulary.findByTypo(part)),
  });
  const token = createToken(text);
  if (token.prefixWords.length === 0 && token.typoWords.size === 0) {
    for (let length = text.length - 2; length >= 2; length--) {
      const tail = vocabulary.has(text.slice(0, length)) && createToken(text.slice(length));
      if (tail && (tail.prefixWords.length > 0 || tail.typoWords.size > 0)) {
        return [createToken(text.slice(0, length)), tail];
      }
    }
  }
  return [token];
}

function rankWithFuse(candidates: SearchEntry[], tokens: Token[]): SearchEntry[] {
  const texts = candidates.map(entry => entry.words.map(word => word.text).join(' '));
  const query = tokens.map(token => token.text).join(' ');
  return new Fuse(texts, FUSE_OPTIONS).search(query).map(result => candidates[result.refIndex]);
}

function findEntries(
  vocabulary: Vocabulary<SearchEntry>,
  texts: string[],
  {origin, accepts}: Pick<CandidateRequest, 'origin' | 'accepts'>,
): SearchEntry[] {
  const exactEntries = findCandidates({
    tokens: texts.map(text => ({
      text,
      prefixWords: vocabulary.findByPrefix(text),
      typoWords: NO_WORDS,
    })),
    origin,
    accepts,
    maxCount: MAX_RESULT_COUNT,
    maxMissingCount: 0,
  });
  if (exactEntries.length >= APPROXIMATE_RESULT_COUNT) {
    return exactEntries;
  }

  const request: Omit<CandidateRequest, 'maxMissingCount'> = {
    tokens: texts.flatMap(text => createTolerantTokens(vocabulary, text)),
    origin,
    accepts: entry => !exactEntries.includes(entry) && accepts(entry),
    maxCount: APPROXIMATE_RESULT_COUNT - exactEntries.length,
  };
  const missingLimit =
    exactEntries.length > 0 ? 0 : Math.min(MAX_MISSING_TOKEN_COUNT, request.tokens.length / 2);
  let candidates: SearchEntry[] = [];
  for (let count = 0; count <= missingLimit && candidates.length === 0; count++) {
    candidates = findCandidates({...request, maxMissingCount: count});
  }
  return exactEntries.concat(rankWithFuse(candidates, request.tokens));
}

export function createSearchIndex(): SearchIndex {
  const vocabulary = createVocabulary<SearchEntry>();
  const entriesByGroupId = new Map<string, SearchEntry[]>();

  function removeGroup(groupId: string): void {
    for (const word of new Set(entriesByGroupId.get(groupId)?.flatMap(entry => entry.words))) {
      word.entries = word.entries.filter(entry => entry.groupId !== groupId);
    }
    entriesByGroupId.delete(groupId);
  }

  return {
    removeGroup,
    setGroup(groupId, stations) {
      removeGroup(groupId);
      const entries = stations.map(({name, address, lat, lon}, index) => {
        const words = [...new Set(splitWords(`${name} ${address}`))].map(vocabulary.intern);
        const entry: SearchEntry = {groupId, index, lat, lon, words};
        words.forEach(word => word.entries.push(entry));
        return entry;
      });
      entriesByGroupId.set(groupId, entries);
    },
    search(query, origin, resolve) {
      const texts = [...new Set(splitWords(query))].slice(0, MAX_TOKEN_COUNT);
      const accepts = (entry: SearchEntry): boolean => resolve(entry.groupId, entry.index) !== null;
      const entries = texts.length > 0 ? findEntries(vocabulary, texts, {origin, accepts}) : [];
      return entries.flatMap(entry => resolve(entry.groupId, entry.index) ?? []);
    },
  };
}
