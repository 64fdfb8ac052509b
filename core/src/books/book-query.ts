import { z } from 'zod';
import { createTextSchema } from '../text/text-schema';
import { parseIsbn } from './isbn';

/** ISBNdb refuses longer queries. */
export const MAX_QUERY_LENGTH = 150;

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
