import { foldText } from './search-tokens';

export type ParsedIsbn =
  | { status: 'valid'; isbn13: string }
  | { status: 'wrong-check-digit' }
  | { status: 'not-isbn' };

const LABEL = /^ISBN(?:[ -]?1[03](?=[:\s]))?\s*:?/;
const SEPARATORS = /[\s\u2010-\u2015-]/g;
const ISBN_10 = /^\d{9}[\dX]$/;
const ISBN_13 = /^97[89]\d{10}$/;
/** An ISBN-13 with an optional 2- or 5-digit add-on, or an ISBN-10. */
const ISBN_IN_TEXT =
  /(?<!\d)(?:97[89](?:[ \u2010-\u2015-]?\d){10}(?:\d{5}|\d{2})?|(?<!97[89]\D)\d(?:[\u2010-\u2015-]?\d){8}[\u2010-\u2015-]?[\dx])(?!\d)/g;

/**
 * Parses an ISBN-10 or ISBN-13, with or without hyphens, spaces and an "ISBN"
 * label. Registration ranges are not checked, since new ones appear monthly.
 */
export function parseIsbn(text: string): ParsedIsbn {
  // Folding removes the direction marks that shops put around an ISBN.
  const digits = foldText(text)
    .trim()
    .toUpperCase()
    .replace(LABEL, '')
    .replace(SEPARATORS, '');
  const body = digits.slice(0, -1);

  if (ISBN_13.test(digits)) {
    return digits === appendIsbn13CheckDigit(body)
      ? { status: 'valid', isbn13: digits }
      : { status: 'wrong-check-digit' };
  }
  if (ISBN_10.test(digits)) {
    return digits === appendIsbn10CheckDigit(body)
      ? { status: 'valid', isbn13: appendIsbn13CheckDigit(`978${body}`) }
      : { status: 'wrong-check-digit' };
  }
  return { status: 'not-isbn' };
}

/** Returns the ISBN-13 form of `text`, or null if it is not a valid ISBN. */
export function toIsbn13(text: string): string | null {
  const isbn = parseIsbn(text);
  return isbn.status === 'valid' ? isbn.isbn13 : null;
}

/**
 * Returns the first valid ISBN anywhere in `text`, as an ISBN-13. It may have a
 * barcode's price digits after it, or be part of a line copied from a shop.
 */
export function findIsbn13(text: string): string | null {
  const candidates = foldText(text).match(ISBN_IN_TEXT) ?? [];
  const isbns = candidates.map((candidate) =>
    toIsbn13(candidate.replace(SEPARATORS, '').slice(0, 13)),
  );
  return isbns.find((isbn13) => isbn13 !== null) ?? toIsbn13(text);
}

function appendIsbn13CheckDigit(body: string): string {
  const sum = sumDigits(body, (index) => (index % 2 === 0 ? 1 : 3));
  return `${body}${(10 - (sum % 10)) % 10}`;
}

function appendIsbn10CheckDigit(body: string): string {
  const remainder = sumDigits(body, (index) => index + 1) % 11;
  return `${body}${remainder === 10 ? 'X' : remainder}`;
}

function sumDigits(
  digits: string,
  getWeight: (index: number) => number,
): number {
  return Array.from(digits).reduce(
    (sum, digit, index) => sum + Number(digit) * getWeight(index),
    0,
  );
}
