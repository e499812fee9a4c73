import type {Station} from '@/domain/stations/station';
import {createSeededRandom} from '../../dev/routes/seededRandom';

export interface SeededQuery {
  text: string;
  stationId: string;
}

const MAX_MATCH_COUNT = 10;
const MIN_QUERY_LENGTH = 5;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

function addTypo(text: string, random: () => number) {
  const index = Math.floor(random() * (text.length - 1));
  const letter = LETTERS[Math.floor(random() * LETTERS.length)];
  const [current, next] = text.slice(index);
  const replacements = [next, letter + next, letter + current + next, next + current];
  return text.slice(0, index) + replacements[Math.floor(random() * 4)] + text.slice(index + 2);
}

/** Returns the name, the address, and the street with the city. */
function listPhrases({name, address}: Station) {
  const parts = address.split(', ');
  const street = parts[0].replace(/\s+\d.*$/, '');
  const city = parts.at(-1)!.replace(/^\d+\s*([A-Z]{2}\s)?/, '');
  return [name, address, `${street} ${city}`];
}

/** Returns queries with one typo each, which match at most ten stations when spelled right. */
export function createSeededQueries(stations: Station[], count: number, seed: number) {
  const random = createSeededRandom(seed);
  const texts = stations.map(({name, address}) => `${name} ${address}`.toLowerCase());
  const queries: SeededQuery[] = [];
  while (queries.length < count) {
    const station = stations[Math.floor(random() * stations.length)];
    const phrase = listPhrases(station)[Math.floor(random() * 3)].toLowerCase();
    const words = phrase.split(/[\s,]+/);
    const matchCount = texts.filter(text => words.every(word => text.includes(word))).length;
    if (phrase.length >= MIN_QUERY_LENGTH && matchCount <= MAX_MATCH_COUNT) {
      queries.push({text: addTypo(phrase, random), stationId: station.id});
    }
  }
  return queries;
}
