/** Combining marks, soft hyphens and zero-width characters, none of which ends a word. */
const IGNORED_CHARACTERS = /[\u0300-\u036f]|[\u00ad\u200b-\u200f]/g;
/** The German spelling of an umlaut. Rüegsau is also written Rueegsau. */
const UMLAUT_DIGRAPH = /([aou])e+/g;
const WORD = /[0-9]+|\p{L}+/gu;

/** Letters that Unicode does not decompose. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'a',
  œ: 'o',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
};
const REPLACED_LETTERS = new RegExp(Object.keys(REPLACEMENTS).join('|'), 'g');

/** Returns the words and numbers of `text`, without case and diacritics. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_LETTERS, letter => REPLACEMENTS[letter])
    .replace(UMLAUT_DIGRAPH, '$1');
  return foldedText.match(WORD) ?? [];
}
