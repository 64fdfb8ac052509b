import { bookReferenceSchema } from '@book-lovers/core/books/book';
import { isbnSchema } from '@book-lovers/core/books/book-query';
import { toWords } from '@book-lovers/core/search/search-words';
import { z } from 'zod';
import type { IsbndbConfig } from '../../../platform/config';
import type { CatalogueRecord } from '../../books/store-catalogue-works';
import {
  createLenientArraySchema,
  externalAuthorsSchema,
  type ExternalCatalogue,
  externalPageCountSchema,
  MAX_EXTERNAL_RESULT_COUNT,
  UNKNOWN_RECORD_FIELDS,
} from './external-catalogue';

/** ISBNdb's basic plan allows one request a second. */
const MIN_REQUEST_INTERVAL_MS = 1050;

/** "Smith" or "Le Guin". */
const SURNAME =
  /^(?:(?:d[aeiu]|del|der|l[ae]|v[ao]n) )*[\p{Script=Latin}'-]+$/iu;
/** "Frank", "Simon R." or "J. R. R.". */
const GIVEN_NAMES = /^[\p{Script=Latin}.'-]+(?: (?:\p{Lu}\.?)+)*$/u;
const INVERTED_NAME = /^([^,]+), *([^,]+)$/;
const NAME_SUFFIX = /^(?:[JS]r|I{2,3}|IV|M\.?D|Ph\.?D|Inc|Ltd)\.?$/;

const editionSchema = z.object({
  title: bookReferenceSchema.shape.title,
  isbn13: isbnSchema,
  authors: externalAuthorsSchema.transform(restoreNames),
  pages: externalPageCountSchema,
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
      if (toWords(value).length === 0) {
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
    ...UNKNOWN_RECORD_FIELDS,
    workKey: null,
    title: edition.title,
    authors: edition.authors,
    year: null,
    isbns: [edition.isbn13],
    coverUrl: null,
    pageCount: edition.pages,
  };
}

/** ISBNdb gives Frank Smith as "Smith, Frank", or as the two authors "Smith" and "Frank". */
function restoreNames(authors: string[]): string[] {
  const [first = '', second = ''] = authors;
  if (authors.length === 2 && SURNAME.test(first) && GIVEN_NAMES.test(second)) {
    return [`${second} ${first}`];
  }
  return authors.map((name) => {
    const [, surname, givenNames = ''] = INVERTED_NAME.exec(name) ?? [];
    const isInverted =
      surname !== undefined &&
      !NAME_SUFFIX.test(givenNames) &&
      (SURNAME.test(surname) || GIVEN_NAMES.test(givenNames));
    return isInverted ? `${givenNames} ${surname}` : name;
  });
}
