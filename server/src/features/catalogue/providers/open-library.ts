import { bookReferenceSchema } from '@book-lovers/core/books/book';
import { toCoverUrl } from '@book-lovers/core/books/cover-path';
import { toTitleKey, toWords } from '@book-lovers/core/search/search-words';
import { z } from 'zod';
import type { OpenLibraryConfig } from '../../../platform/config';
import type { CatalogueRecord } from '../../books/store-catalogue-works';
import {
  createLenientArraySchema,
  externalAuthorsSchema,
  type ExternalCatalogue,
  externalPageCountSchema,
  MAX_EXTERNAL_RESULT_COUNT,
  UNKNOWN_RECORD_FIELDS,
} from './external-catalogue';

/** Open Library allows an identified client three requests a second. */
const MIN_REQUEST_INTERVAL_MS = 350;
const MIN_QUERY_LENGTH = 3;
export const MAX_DOCUMENT_COUNT = 100;
const QUERY_SYNTAX = /[^\p{L}\p{N}\p{M}']+/gu;

export const SEARCH_FIELDS =
  'key,title,author_name,first_publish_year,cover_i,number_of_pages_median,editions,editions.title';

const documentSchema = z.object({
  key: z.string().regex(/^\/(?:works|books)\/OL\d{1,12}[WM]$/),
  title: bookReferenceSchema.shape.title,
  author_name: externalAuthorsSchema,
  first_publish_year: bookReferenceSchema.shape.year.catch(null),
  cover_i: z.int32().positive().nullable().catch(null),
  number_of_pages_median: externalPageCountSchema,
  isbn: z.array(z.string()).catch([]),
  /** Holds the one edition that best matches the query. */
  editions: z
    .object({
      docs: z.array(z.object({ title: bookReferenceSchema.shape.title })),
    })
    .catch({ docs: [] }),
});

const responseSchema = z.object({
  docs: createLenientArraySchema(documentSchema, MAX_DOCUMENT_COUNT),
});

export function createOpenLibraryHeaders({
  contact,
}: OpenLibraryConfig): Record<string, string> {
  return { 'user-agent': `BookLoversSocial/1.0 (${contact})` };
}

export function createSearchRequest(
  config: OpenLibraryConfig,
  parameters: Record<string, string>,
): Request {
  const query = new URLSearchParams({ fields: SEARCH_FIELDS, ...parameters });
  return new Request(`${config.baseUrl}/search.json?${query}`, {
    headers: createOpenLibraryHeaders(config),
  });
}

/** A record's `isbns` are unchecked, and present only if the request named that field. */
export function parseSearchResponse(body: unknown): CatalogueRecord[] {
  return responseSchema.parse(body).docs.map(toRecord);
}

export function createOpenLibrary(
  config: OpenLibraryConfig,
): ExternalCatalogue {
  return {
    source: 'openlibrary',
    minRequestIntervalMs: MIN_REQUEST_INTERVAL_MS,

    createRequest({ kind, value }) {
      const words = toPlainWords(value);
      return words.length < MIN_QUERY_LENGTH
        ? null
        : createSearchRequest(config, {
            [kind === 'isbn' ? 'isbn' : 'q']: words,
            limit: String(MAX_EXTERNAL_RESULT_COUNT),
          });
    },

    parseResponse(body, { kind, value }) {
      // An ISBN can be listed under several works. The first is the most relevant.
      const [recordCount, isbns] =
        kind === 'isbn' ? [1, [value]] : [MAX_EXTERNAL_RESULT_COUNT, []];
      return parseSearchResponse(body)
        .slice(0, recordCount)
        .map((record) => ({ ...record, isbns }));
    },
  };
}

/** Removes Solr syntax, such as `field:value`, `-word` and upper-case operators. */
export function toPlainWords(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(QUERY_SYNTAX, ' ')
    .trim();
}

function toRecord(document: z.infer<typeof documentSchema>): CatalogueRecord {
  const { title } = document;
  const editionTitle = document.editions.docs[0]?.title ?? title;
  const isRetitled =
    toTitleKey(toWords(editionTitle)) !== toTitleKey(toWords(title));
  return {
    ...UNKNOWN_RECORD_FIELDS,
    workKey: document.key.replace(/^.*\//, ''),
    title,
    editionTitle: isRetitled ? editionTitle : undefined,
    authors: document.author_name,
    year: document.first_publish_year ?? null,
    pageCount: document.number_of_pages_median,
    isbns: document.isbn,
    coverUrl: toCoverUrl(null, document.cover_i),
  };
}
