import {
  createWorkSignature,
  isSameWork,
} from '@book-lovers/core/books/matching/work-signature';
import { truncateText } from '@book-lovers/core/text/truncate-text';
import MarkdownIt from 'markdown-it';
import { z } from 'zod';
import type { OpenLibraryConfig } from '../../../platform/config';
import type { BookLookupKind } from '../../../platform/database/tables/catalogue';
import type { CatalogueRecord } from '../../books/store-catalogue-works';
import {
  createOpenLibraryHeaders,
  createSearchRequest,
  MAX_DOCUMENT_COUNT,
  SEARCH_FIELDS,
  toPlainWords,
} from '../providers/open-library';
import type { PendingBook } from './pending-books';

/** Keeps the URL of a batch under 8 kB in any script. */
const MAX_PHRASE_LENGTH = 40;
const MAX_DESCRIPTION_LENGTH = 4000;
const SUBTITLE = /[:(].*/s;
/** Open Library's editors put links to sources and related works after the text. */
const DESCRIPTION_FOOTER = /(?:\n\s*-{4,}|\(\[source\]).*/is;

const markdown = new MarkdownIt();

const workSchema = z.object({
  description: z
    .union([
      z.string(),
      z.object({ value: z.string() }).transform(({ value }) => value),
    ])
    .catch(''),
});

export function createLookupRequest(
  config: OpenLibraryConfig,
  kind: BookLookupKind,
  books: PendingBook[],
): Request {
  const limit = String(MAX_DOCUMENT_COUNT);
  switch (kind) {
    case 'isbn':
      return createSearchRequest(config, {
        q: `isbn:(${books.map(({ isbn13 }) => isbn13).join(' OR ')})`,
        fields: `${SEARCH_FIELDS},isbn`,
        limit,
      });
    case 'title':
      return createSearchRequest(config, {
        q: books.map(formatTitleQuery).join(' OR '),
        limit,
      });
    case 'description':
      return new Request(
        `${config.baseUrl}/works/${books[0]?.openLibraryKey}.json`,
        { headers: createOpenLibraryHeaders(config) },
      );
  }
}

/** Open Library keeps subtitles apart, and spells given names in many ways. */
function formatTitleQuery({ title, authors }: PendingBook): string {
  const mainTitle =
    toPlainWords(title.replace(SUBTITLE, '')) || toPlainWords(title);
  const surname = toPlainWords(authors[0] ?? '').replace(/.* /, '');
  return `(title:"${toPhrase(mainTitle)}" AND author:"${toPhrase(surname)}")`;
}

function toPhrase(words: string): string {
  const phrase = truncateText(words, MAX_PHRASE_LENGTH);
  return phrase === words ? phrase : phrase.replace(/ \S*$/, '');
}

/** Returns the most relevant record whose title and author agree with `book`. */
export function findAgreeingRecord(
  book: PendingBook,
  records: CatalogueRecord[],
): CatalogueRecord | undefined {
  const signature = createWorkSignature(book);
  const agreeingRecords = records.filter(({ title, editionTitle, authors }) =>
    [title, editionTitle ?? title].some((recordTitle) =>
      isSameWork(
        signature,
        createWorkSignature({ title: recordTitle, authors }),
      ),
    ),
  );
  // Duplicate works are common, and the lesser ones have no cover.
  return agreeingRecords.find(({ coverUrl }) => coverUrl) ?? agreeingRecords[0];
}

/** Returns a work's description as plain text, or null if it has none. */
export function parseDescription(body: unknown): string | null {
  const source = truncateText(
    workSchema.parse(body).description,
    MAX_DESCRIPTION_LENGTH,
  );
  const paragraphs = markdown
    .parse(source.replace(DESCRIPTION_FOOTER, ''), {})
    .flatMap(
      ({ children }) =>
        children
          ?.map(({ type, content }) =>
            type.endsWith('break') ? '\n' : content,
          )
          .join('') ?? [],
    );
  return paragraphs.join('\n\n').trim() || null;
}
