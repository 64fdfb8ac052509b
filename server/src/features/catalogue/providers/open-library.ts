import { bookReferenceSchema } from '@book-lovers/core/books/book';
import { z } from 'zod';
import type { OpenLibraryConfig } from '../../../platform/config';
import { toCoverPath } from '../covers/cover-path';
import type { CatalogueRecord } from '../../books/store-catalogue-works';
import {
  createLenientArraySchema,
  externalAuthorsSchema,
  type ExternalCatalogue,
  MAX_EXTERNAL_RESULT_COUNT,
} from './external-catalogue';

/** Open Library allows an identified client three requests a second. */
const MIN_REQUEST_INTERVAL_MS = 350;
const MIN_QUERY_LENGTH = 3;
const QUERY_SYNTAX = /[^\p{L}\p{N}\p{M}']+/gu;

const documentSchema = z.object({
  key: z.string().regex(/^\/(?:works|books)\/OL\d{1,12}[WM]$/),
  title: bookReferenceSchema.shape.title,
  author_name: externalAuthorsSchema,
  first_publish_year: bookReferenceSchema.shape.year.catch(null),
  cover_i: z.int32().positive().nullable().catch(null),
});

const responseSchema = z.object({
  docs: createLenientArraySchema(documentSchema, MAX_EXTERNAL_RESULT_COUNT),
});

export function createOpenLibraryHeaders({
  contact,
}: OpenLibraryConfig): Record<string, string> {
  return { 'user-agent': `BookLoversSocial/1.0 (${contact})` };
}

export function createOpenLibrary(
  config: OpenLibraryConfig,
): ExternalCatalogue {
  return {
    source: 'openlibrary',
    minRequestIntervalMs: MIN_REQUEST_INTERVAL_MS,

    createRequest({ kind, value }) {
      const words = toPlainWords(value);
      if (words.length < MIN_QUERY_LENGTH) {
        return null;
      }
      const parameters = new URLSearchParams({
        [kind === 'isbn' ? 'isbn' : 'q']: words,
        fields: Object.keys(documentSchema.shape).join(),
        limit: String(MAX_EXTERNAL_RESULT_COUNT),
      });
      return new Request(`${config.baseUrl}/search.json?${parameters}`, {
        headers: createOpenLibraryHeaders(config),
      });
    },

    parseResponse(body, { kind, value }) {
      const { docs } = responseSchema.parse(body);
      // An ISBN can be listed under several works. The first is the most relevant.
      return kind === 'isbn'
        ? docs.slice(0, 1).map((document) => toRecord(document, [value]))
        : docs.map((document) => toRecord(document, []));
    },
  };
}

/** Removes Solr syntax, such as `field:value`, `-word` and upper-case operators. */
function toPlainWords(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(QUERY_SYNTAX, ' ')
    .trim();
}

function toRecord(
  document: z.infer<typeof documentSchema>,
  isbns: string[],
): CatalogueRecord {
  return {
    workKey: document.key.replace(/^.*\//, ''),
    title: document.title,
    alternativeTitles: [],
    authors: document.author_name,
    year: document.first_publish_year ?? null,
    isbns,
    coverUrl: document.cover_i === null ? null : toCoverPath(document.cover_i),
    popularityRank: null,
  };
}
