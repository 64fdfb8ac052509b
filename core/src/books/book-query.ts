import { z } from 'zod';
import { createTextSchema } from '../text/text-schema';
import { truncateText } from '../text/truncate-text';
import { bookReferenceSchema } from './book';
import { parseIsbn, toIsbn13 } from './isbn';

/** ISBNdb refuses longer queries. */
const MAX_QUERY_LENGTH = 150;

export const ISBN_ERROR_MESSAGES = {
  'wrong-check-digit':
    "That ISBN's last digit, the check digit, doesn't match. Look for a typing slip.",
  'not-isbn': 'An ISBN has 10 digits, or 13 that start with 978 or 979.',
};

export const bookSearchSchema = z.object({
  query: createTextSchema({
    label: 'Your search',
    maxLength: MAX_QUERY_LENGTH,
  }),
});

/** Accepts any written form of an ISBN, and outputs the ISBN-13. */
export const isbnSchema = z.string().transform((text, context) => {
  const isbn = parseIsbn(text);
  if (isbn.status !== 'valid') {
    context.addIssue(ISBN_ERROR_MESSAGES[isbn.status]);
    return z.NEVER;
  }
  return isbn.isbn13;
});

export const isbnLookupSchema = z.object({ isbn13: isbnSchema });

export const manualBookSchema = z.object({
  title: bookReferenceSchema.shape.title,
  author: bookReferenceSchema.shape.authors.element,
});

export interface BookQuery {
  kind: 'text' | 'isbn';
  /** Words of a title or an author, or an ISBN-13. */
  value: string;
}

/** Interprets the text of the search field. */
export function parseBookQuery(text: string): BookQuery {
  const isbn13 = toIsbn13(text);
  if (isbn13 !== null) {
    return { kind: 'isbn', value: isbn13 };
  }
  return { kind: 'text', value: truncateText(text.trim(), MAX_QUERY_LENGTH) };
}

/** Whether `text` is a whole ISBN with a wrong check digit, and not a partly typed one. */
export function isMistypedIsbn(text: string): boolean {
  const isPartialIsbn13 = /^97[89]\d{7}$/.test(text.replace(/\D/g, ''));
  return parseIsbn(text).status === 'wrong-check-digit' && !isPartialIsbn13;
}
