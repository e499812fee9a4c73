import {RADIANS_PER_DEGREE, type LatLon} from '../../geo/coordinates';
import {PREFIX_KEY_LENGTH, type Word} from './vocabulary';

/** One indexed station: the one at `index` in the group `groupId`. */
export interface SearchEntry extends LatLon {
  groupId: string;
  index: number;
  words: Word<SearchEntry>[];
}

/** A word of the query, with the indexed words that it can stand for. */
export interface Token {
  text: string;
  prefixWords: Word<SearchEntry>[];
  typoWords: ReadonlySet<Word<SearchEntry>>;
}

export interface CandidateRequest {
  tokens: Token[];
  origin: LatLon;
  maxCount: number;
  /** How many tokens may match no word of a candidate. */
  maxMissingCount: number;
  accepts(entry: SearchEntry): boolean;
}

const PREFIX_COST = 1;
const TYPO_COST = 2;
const TYPO_IN_PREFIX_COST = 3;
const MISSING_COST = 1_000;
/** Turns squared degrees into a fraction of one cost unit, so that distance only breaks ties. */
const DISTANCE_WEIGHT = 1e-6;

function getWordCost(token: Token, word: Word<SearchEntry>): number {
  if (word.text.startsWith(token.text)) {
    return word.text.length === token.text.length ? 0 : PREFIX_COST;
  }
  if (token.typoWords.has(word)) {
    return word.text.length <= token.text.length + 1 ? TYPO_COST : TYPO_IN_PREFIX_COST;
  }
  return MISSING_COST;
}

/** Returns early once the cost reaches `maxCost`. */
function getEntryCost(tokens: Token[], {words}: SearchEntry, maxCost: number): number {
  let cost = 0;
  for (let tokenIndex = 0; tokenIndex < tokens.length && cost < maxCost; tokenIndex++) {
    let tokenCost = MISSING_COST;
    for (let wordIndex = 0; wordIndex < words.length && tokenCost > 0; wordIndex++) {
      tokenCost = Math.min(tokenCost, getWordCost(tokens[tokenIndex], words[wordIndex]));
    }
    cost += tokenCost;
  }
  return cost;
}

/** Returns the words of each selective token, from the one that the fewest entries contain. */
function sortByRarity(tokens: Token[]): {token: Token; words: Word<SearchEntry>[]}[] {
  const longTokens = tokens.filter(token => token.text.length >= PREFIX_KEY_LENGTH);
  return (longTokens.length > 0 ? longTokens : tokens)
    .map(token => {
      const words = token.prefixWords.concat([...token.typoWords]);
      return {token, words, entryCount: words.reduce((sum, word) => sum + word.entries.length, 0)};
    })
    .sort((a, b) => a.entryCount - b.entryCount);
}

/**
 * Returns the best entries by match cost, then by distance. Every match contains one of the
 * `maxMissingCount + 1` rarest tokens, so only their entries are visited.
 */
export function findCandidates(request: CandidateRequest): SearchEntry[] {
  const {origin, maxCount, maxMissingCount, accepts} = request;
  const rareTokens = sortByRarity(request.tokens);
  const tokens = [...new Set([...rareTokens.map(({token}) => token), ...request.tokens])];
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const best: {entry: SearchEntry; rank: number}[] = [];
  let maxRank = (maxMissingCount + 1) * MISSING_COST;

  function visitEntries(entries: SearchEntry[], minCost: number): void {
    for (let index = 0; index < entries.length && minCost < maxRank; index++) {
      const entry = entries[index];
      const latDelta = entry.lat - origin.lat;
      const lonDelta = (entry.lon - origin.lon) * lonScale;
      const tieBreaker = (latDelta * latDelta + lonDelta * lonDelta) * DISTANCE_WEIGHT;
      if (minCost + tieBreaker >= maxRank) {
        continue;
      }
      const rank = getEntryCost(tokens, entry, maxRank) + tieBreaker;
      if (rank < maxRank && !best.some(other => other.entry === entry) && accepts(entry)) {
        const insertionIndex = best.findIndex(other => other.rank > rank);
        best.splice(insertionIndex === -1 ? best.length : insertionIndex, 0, {entry, rank});
        best.splice(maxCount);
        maxRank = best[maxCount - 1]?.rank ?? maxRank;
      }
    }
  }

  for (const {token, words} of rareTokens.slice(0, maxMissingCount + 1)) {
    words.forEach(word => visitEntries(word.entries, getWordCost(token, word)));
  }
  return best.map(({entry}) => entry);
}
