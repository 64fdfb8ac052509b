import { pageCountSchema } from '@book-lovers/core/books/book';
import { pageSchema } from '@book-lovers/core/wheel/entry-schemas';
import { MAX_PROGRESS } from '@book-lovers/core/wheel/wheel-entry';
import { z } from 'zod';
import { createNumberFieldSchema } from '../ui/forms/number-field-schema';

const PAGE_MESSAGE = 'Type the page you are on.';
const PERCENT_MESSAGE = 'Type a whole number from 0 to 100.';

const pageFormSchema = z
  .object({
    type: z.literal('setPage'),
    page: createNumberFieldSchema(pageSchema, PAGE_MESSAGE).pipe(
      z.number(PAGE_MESSAGE),
    ),
    pageCount: createNumberFieldSchema(
      pageCountSchema,
      'Type a number of pages, such as 320.',
    ).transform((pageCount) => pageCount ?? undefined),
  })
  .refine(({ page, pageCount = Infinity }) => page <= pageCount, {
    path: ['page'],
    message: "That's past the last page.",
  });

const percentFormSchema = z.object({
  type: z.literal('setProgress'),
  progress: createNumberFieldSchema(
    z.int().min(0).max(MAX_PROGRESS),
    PERCENT_MESSAGE,
  ).pipe(z.number(PERCENT_MESSAGE)),
});

/** Parses the fields of the selected unit into a change, less its `entryId`. */
export const progressFormSchema = z.discriminatedUnion('type', [
  pageFormSchema,
  percentFormSchema,
]);
