import { truncateText } from '../text/truncate-text';

/** Well under the size limits of a PostgreSQL index entry and lexeme. */
const MAX_KEY_LENGTH = 100;

const NON_ASCII = /[^ -~]/;
/** Latin, Greek and Cyrillic accents, and optional Hebrew and Arabic vowel marks. */
const DIACRITICS = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u065f]/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const TYPOGRAPHIC_APOSTROPHES = /[‘’ʼʻ´]/g;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

/** Folds case, accents and compatibility forms. Keeps punctuation and every script. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return text
    .replace(TYPOGRAPHIC_APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(
      REPLACED_LETTERS,
      (letter) => LETTER_REPLACEMENTS[letter] ?? letter,
    )
    .normalize('NFC');
}

/** Splits the output of `foldText` into words. An apostrophe does not end a word. */
export function splitWords(foldedText: string): string[] {
  return foldedText.replaceAll("'", '').match(WORD) ?? [];
}

export function truncateKey(key: string): string {
  return truncateText(key, MAX_KEY_LENGTH);
}
