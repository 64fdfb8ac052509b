import { z } from 'zod';
import { idSchema } from '../id-schema';
import {
  MAX_AUTHOR_COUNT,
  MAX_AUTHOR_LENGTH,
  MAX_TITLE_LENGTH,
} from '../limits';
import { createTextSchema } from '../text/text-schema';

/** A work as the client displays it. All editions of a work are one book. */
export interface Book {
  /** Null until the server has resolved the book. */
  id: string | null;
  workKey: string | null;
  isbn13: string | null;
  title: string;
  authors: string[];
  year: number | null;
  series: string | null;
  seriesNumber: number | null;
  pageCount: number | null;
  /** The name of a file in catalogue/works, such as `fantasy`. */
  genre: string | null;
  /** `bundled:<file name>`, a server-relative path, or null for a drawn cover. */
  coverUrl: string | null;
}

/** A book that has a row on the server. */
export interface StoredBook extends Book {
  id: string;
}

/** Enough of a book to show its cover. */
export type CoverBook = Omit<
  StoredBook,
  'workKey' | 'isbn13' | 'year' | 'pageCount'
>;

export const MAX_PAGE_COUNT = 100_000;
const MAX_SERIES_NUMBER = 9999;

export const pageCountSchema = z.int().min(1).max(MAX_PAGE_COUNT);

/** What a member can say about a book, and later edit. */
export const bookFactsSchema = z.object({
  isbn13: z
    .string()
    .regex(/^\d{13}$/)
    .nullish(),
  title: createTextSchema({
    label: 'The title',
    minLength: 1,
    maxLength: MAX_TITLE_LENGTH,
  }),
  authors: z
    .array(
      createTextSchema({
        label: 'The author',
        minLength: 1,
        maxLength: MAX_AUTHOR_LENGTH,
      }),
    )
    .max(MAX_AUTHOR_COUNT),
  year: z.int().min(-3000).max(3000).nullish(),
  series: createTextSchema({
    label: 'The series',
    minLength: 1,
    maxLength: MAX_TITLE_LENGTH,
  }).nullish(),
  seriesNumber: z.number().min(0).max(MAX_SERIES_NUMBER).nullish(),
  pageCount: pageCountSchema.nullish(),
});

/** What the client knows of a book. The server resolves it to one row. */
export const bookReferenceSchema = bookFactsSchema.extend({
  id: idSchema.nullish(),
  workKey: z
    .string()
    .regex(/^[\w:/-]{1,120}$/)
    .nullish(),
});

export type BookReference = z.infer<typeof bookReferenceSchema>;
