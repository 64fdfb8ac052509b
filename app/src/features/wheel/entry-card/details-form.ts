import { bookFactsSchema, type Book } from '@book-lovers/core/books/book';
import { isbnSchema } from '@book-lovers/core/books/book-query';
import { MAX_AUTHOR_COUNT } from '@book-lovers/core/limits';
import { z } from 'zod';
import { createNumberFieldSchema } from '../../../ui/forms/number-field-schema';

const { shape } = bookFactsSchema;

const optionalTextSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? null : text));

/** A name may hold a comma, as in "Martin Luther King, Jr.", so lines separate them. */
const authorsSchema = z.string().transform((text, context) => {
  const names = text.split('\n').filter((name) => name.trim() !== '');
  const { data: authors, error } = shape.authors.safeParse(names);
  if (names.length > MAX_AUTHOR_COUNT) {
    context.addIssue(`A book can have at most ${MAX_AUTHOR_COUNT} authors.`);
  } else {
    error?.issues.forEach(({ message }) => context.addIssue(message));
  }
  return authors ?? z.NEVER;
});

/** Parses the text fields of the form into a book's facts. */
export const detailsFormSchema = z
  .object({
    title: shape.title,
    authors: authorsSchema,
    series: optionalTextSchema.pipe(shape.series.unwrap()),
    seriesNumber: createNumberFieldSchema(
      shape.seriesNumber,
      'Type a number, such as 2 or 2.5.',
    ),
    year: createNumberFieldSchema(shape.year, 'Type a year, such as 1871.'),
    pageCount: createNumberFieldSchema(
      shape.pageCount,
      'Type a number of pages, such as 320.',
    ),
    isbn13: optionalTextSchema.pipe(isbnSchema.nullable()),
  })
  .refine(
    ({ series, seriesNumber }) => series !== null || seriesNumber === null,
    {
      path: ['series'],
      message: 'Name the series, or clear its number.',
    },
  );

export function toDetailsForm(book: Book): z.input<typeof detailsFormSchema> {
  return {
    title: book.title,
    authors: book.authors.join('\n'),
    series: book.series ?? '',
    seriesNumber: String(book.seriesNumber ?? ''),
    year: String(book.year ?? ''),
    pageCount: String(book.pageCount ?? ''),
    isbn13: book.isbn13 ?? '',
  };
}
