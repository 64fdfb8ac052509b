import { z } from 'zod';
import { MAX_SEARCH_PAGE_COUNT } from '../search/search-index';
import { createTextSchema } from '../text/text-schema';
import { truncateText } from '../text/truncate-text';
import { bookReferenceSchema, type Book } from './book';
import { findIsbn13, parseIsbn } from './isbn';

/** ISBNdb refuses longer queries. */
const MAX_QUERY_LENGTH = 150;
export const MAX_DETAILS_LOOKUP_COUNT = 100;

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

export const pagedBookSearchSchema = bookSearchSchema.extend({
  pageCount: z.int().min(1).max(MAX_SEARCH_PAGE_COUNT).default(1),
});

export const bookDetailsLookupSchema = z.object({
  bookIds: z.array(z.uuid()).max(MAX_DETAILS_LOOKUP_COUNT),
  needsDescription: z.boolean().default(false),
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

/** The book that an ISBN names, under the title of that edition. */
export interface IsbnMatch extends Book {
  /** True if a catalogue says so; false if members do. */
  isIsbnVerified: boolean;
}

export interface BookQuery {
  kind: 'text' | 'isbn';
  /** Words of a title or an author, or an ISBN-13. */
  value: string;
}

/** Interprets the text of the search field. */
export function parseBookQuery(text: string): BookQuery {
  const isbn13 = findIsbn13(text);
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
