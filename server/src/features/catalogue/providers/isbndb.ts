import { bookReferenceSchema } from '@book-lovers/core/books/book';
import { isbnSchema } from '@book-lovers/core/books/book-query';
import { toSearchTokens } from '@book-lovers/core/books/search-tokens';
import { z } from 'zod';
import type { IsbndbConfig } from '../../../platform/config';
import type { CatalogueRecord } from '../../books/store-catalogue-works';
import {
  createLenientArraySchema,
  externalAuthorsSchema,
  type ExternalCatalogue,
  MAX_EXTERNAL_RESULT_COUNT,
} from './external-catalogue';

/** ISBNdb's basic plan allows one request a second. */
const MIN_REQUEST_INTERVAL_MS = 1050;

const editionSchema = z.object({
  title: bookReferenceSchema.shape.title,
  isbn13: isbnSchema,
  authors: externalAuthorsSchema,
});

const editionListSchema = createLenientArraySchema(
  editionSchema,
  MAX_EXTERNAL_RESULT_COUNT,
);

// The API description names the result list `data`; recorded responses name it `books`.
const responseSchema = z.union([
  z.object({ book: editionSchema }).transform(({ book }) => [book]),
  z.object({ books: editionListSchema }).transform(({ books }) => books),
  z.object({ data: editionListSchema }).transform(({ data }) => data),
]);

export function createIsbndb({
  baseUrl,
  apiKey,
}: IsbndbConfig): ExternalCatalogue {
  return {
    source: 'isbndb',
    minRequestIntervalMs: MIN_REQUEST_INTERVAL_MS,

    createRequest({ kind, value }) {
      // A query without a word, such as "..", would change the request path.
      if (toSearchTokens(value).length === 0) {
        return null;
      }
      const path =
        kind === 'isbn'
          ? `/book/${value}`
          : `/books/${encodeURIComponent(value)}?pageSize=${MAX_EXTERNAL_RESULT_COUNT}`;
      return new Request(baseUrl + path, {
        headers: { authorization: apiKey },
      });
    },

    parseResponse: (body) => responseSchema.parse(body).map(toRecord),
  };
}

/** ISBNdb describes editions, so it has neither a work key nor a first year. */
function toRecord(edition: z.infer<typeof editionSchema>): CatalogueRecord {
  return {
    workKey: null,
    title: edition.title,
    alternativeTitles: [],
    authors: edition.authors,
    year: null,
    isbns: [edition.isbn13],
    coverUrl: null,
    popularityRank: null,
  };
}
