export interface Word<Entry> {
  text: string;
  /** The entries that contain the word. */
  entries: Entry[];
}

export interface Vocabulary<Entry> {
  has(text: string): boolean;
  /** Returns the word for `text`, and adds it if it is new. */
  intern(text: string): Word<Entry>;
  findByPrefix(prefix: string): Word<Entry>[];
  /** Returns the words that start with `token` once one typo in it is corrected. */
  findByTypo(token: string): Word<Entry>[];
}

export const PREFIX_KEY_LENGTH = 3;

/** Shorter numbers are house numbers and postal codes, where one digit names another address. */
const MIN_SERIAL_NUMBER_LENGTH = 5;

function acceptsTypo(text: string): boolean {
  return text[0] <= '9' ? text.length >= MIN_SERIAL_NUMBER_LENGTH : text.length > PREFIX_KEY_LENGTH;
}

/**
 * Returns the trigrams left by deleting one of the first three letters of the first four.
 * Two words that are one typo apart share one of these, or their first trigram.
 */
function listSkipTrigrams(text: string): string[] {
  return [text.slice(1, 4), text[0] + text.slice(2, 4), text.slice(0, 2) + text[3]];
}

/** A typo is a wrong, extra or missing letter, or two swapped letters. */
function startsWithOneTypo(word: string, token: string): boolean {
  let index = 0;
  while (index < token.length && token[index] === word[index]) {
    index++;
  }
  if (index === token.length) {
    return false;
  }
  const rest = token.slice(index + 1);
  return (
    word.startsWith(rest, index + 1) ||
    word.startsWith(rest, index) ||
    (word[index + 1] === token[index] &&
      (word.startsWith(rest, index + 2) ||
        (word[index] === rest[0] && word.startsWith(rest.slice(1), index + 2))))
  );
}

function append<T>(buckets: Map<string, T[]>, key: string, value: T): void {
  const bucket = buckets.get(key);
  if (bucket) {
    bucket.push(value);
  } else {
    buckets.set(key, [value]);
  }
}

export function createVocabulary<Entry>(): Vocabulary<Entry> {
  const wordsByText = new Map<string, Word<Entry>>();
  const wordsByPrefix = new Map<string, Word<Entry>[]>();
  const wordsBySkipTrigram = new Map<string, Word<Entry>[]>();

  function addWord(text: string): Word<Entry> {
    const word = {text, entries: []};
    wordsByText.set(text, word);
    for (let length = 1; length <= Math.min(text.length, PREFIX_KEY_LENGTH); length++) {
      append(wordsByPrefix, text.slice(0, length), word);
    }
    if (acceptsTypo(text)) {
      listSkipTrigrams(text).forEach(trigram => append(wordsBySkipTrigram, trigram, word));
    }
    return word;
  }

  return {
    has: text => wordsByText.has(text),
    intern: text => wordsByText.get(text) ?? addWord(text),
    findByPrefix(prefix) {
      const words = wordsByPrefix.get(prefix.slice(0, PREFIX_KEY_LENGTH)) ?? [];
      return prefix.length > PREFIX_KEY_LENGTH
        ? words.filter(word => word.text.startsWith(prefix))
        : words;
    },
    findByTypo(token) {
      if (!acceptsTypo(token)) {
        return [];
      }
      const matches = [token.slice(0, PREFIX_KEY_LENGTH), ...listSkipTrigrams(token)]
        .flatMap(trigram => [wordsByPrefix.get(trigram), wordsBySkipTrigram.get(trigram)])
        .flatMap((words = []) =>
          words.filter(
            ({text}) => text.length >= token.length - 1 && startsWithOneTypo(text, token),
          ),
        );
      return [...new Set(matches)];
    },
  };
}
