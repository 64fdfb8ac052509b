// eslint-disable-next-line no-control-regex -- control characters are the target
const WHITESPACE_OR_CONTROL = /[\s\x00-\x1F\x7F-\x9F\u200B]+/g;
const NOT_ALPHANUMERIC = /[^\p{L}\p{N}]/gu;

/** Returns `text` as one line of NFC text with single spaces. */
export function normalizeCell(text: string): string {
  return text.replace(WHITESPACE_OR_CONTROL, ' ').trim().normalize('NFC');
}

/** Folds a column name or a status: "Date_Read " and "date read" are equal. */
export function toKeyword(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(NOT_ALPHANUMERIC, '');
}

export function toKeywords(...words: string[]): string[] {
  return words.map(toKeyword);
}

export function splitList(text: string, separator: string | RegExp): string[] {
  return text
    .split(separator)
    .map((item) => item.trim())
    .filter((item) => item !== '');
}
