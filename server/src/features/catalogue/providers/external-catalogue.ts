import { bookReferenceSchema } from '@book-lovers/core/books/book';
import type { BookQuery } from '@book-lovers/core/books/book-query';
import { MAX_AUTHOR_COUNT } from '@book-lovers/core/limits';
import { z } from 'zod';
import type { ExternalSource } from '../../../platform/database/tables/books';
import type { CatalogueRecord } from '../../books/store-catalogue-works';

export const MAX_EXTERNAL_RESULT_COUNT = 10;

/** A third-party book catalogue, reached over HTTP. */
export interface ExternalCatalogue {
  source: ExternalSource;
  minRequestIntervalMs: number;
  /** Returns null if the catalogue would refuse the query. */
  createRequest(query: BookQuery): Request | null;
  /** Throws if `body` is not a response of this catalogue. */
  parseResponse(body: unknown, query: BookQuery): CatalogueRecord[];
}

/** An array schema that drops invalid elements, since external records are uneven. */
export function createLenientArraySchema<Element>(
  elementSchema: z.ZodType<Element>,
  maxLength: number,
): z.ZodType<Element[]> {
  return z.array(z.unknown()).transform((elements) =>
    elements
      .map((element) => elementSchema.safeParse(element))
      .flatMap((result) => (result.success ? [result.data] : []))
      .slice(0, maxLength),
  );
}

export const externalAuthorsSchema = createLenientArraySchema(
  bookReferenceSchema.shape.authors.element,
  MAX_AUTHOR_COUNT,
).catch([]);

export const externalPageCountSchema = bookReferenceSchema.shape.pageCount
  .transform((pageCount) => pageCount ?? null)
  .catch(null);

/** What no external catalogue supplies. */
export const UNKNOWN_RECORD_FIELDS = {
  alternativeTitles: [],
  series: null,
  seriesNumber: null,
  genre: null,
  popularityRank: null,
} satisfies Partial<CatalogueRecord>;
