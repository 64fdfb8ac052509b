import { z } from 'zod';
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
  /** `bundled:<file name>`, a server-relative path, or null for a drawn cover. */
  coverUrl: string | null;
}

/** A book that has a row on the server. */
export interface StoredBook extends Book {
  id: string;
}

/** What the client knows of a book. The server resolves it to one row. */
export const bookReferenceSchema = z.object({
  id: z.uuid().nullish(),
  workKey: z
    .string()
    .regex(/^[\w:/-]{1,120}$/)
    .nullish(),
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
});

export type BookReference = z.infer<typeof bookReferenceSchema>;
