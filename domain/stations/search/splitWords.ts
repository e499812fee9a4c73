const COMBINING_MARKS = /[\u0300-\u036f]/g;
const WORD = /[0-9]+|\p{L}+/gu;

/** Letters that Unicode does not decompose, and the German spellings of umlauts. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'a',
  œ: 'o',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ae: 'a',
  oe: 'o',
  ue: 'u',
};
const REPLACED_LETTERS = new RegExp(Object.keys(REPLACEMENTS).join('|'), 'g');

/** Returns the words and numbers of `text`, without case and diacritics. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_LETTERS, letters => REPLACEMENTS[letters]);
  return foldedText.match(WORD) ?? [];
}
