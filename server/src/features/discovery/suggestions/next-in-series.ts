import type { StoredBook } from '@book-lovers/core/books/book';
import {
  hasCommonAuthor,
  parseAuthorNames,
} from '@book-lovers/core/books/matching/author-names';
import { MAX_DISLIKED_RATING } from '@book-lovers/core/discovery/ratings';
import type { Suggestion } from '@book-lovers/core/discovery/suggestion';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { bookJson, isBookPublic } from '../../books/book-columns';
import type { OwnBook } from './own-books';

const MAX_SERIES_COUNT = 200;
/** Unrelated series can have one name, and members can add a volume twice. */
const MAX_CANDIDATE_COUNT = 5;

interface FollowedSeries {
  seriesKey: string;
  lastBook: OwnBook;
  nextNumber: number;
}

/** A member follows a series unless they stopped or disliked their furthest book. */
function listFollowedSeries(ownBooks: OwnBook[]): FollowedSeries[] {
  const ownVolumes = new Set<string>();
  const lastBooks = new Map<string, OwnBook>();
  for (const book of ownBooks) {
    const { seriesKey, seriesNumber, state } = book;
    if (seriesKey === null || seriesNumber === null) {
      continue;
    }
    ownVolumes.add(`${seriesNumber} ${seriesKey}`);
    const isStarted = state !== 'pile' && state !== 'dismissed';
    const lastNumber = lastBooks.get(seriesKey)?.seriesNumber ?? -1;
    if (isStarted && seriesNumber > lastNumber) {
      lastBooks.set(seriesKey, book);
    }
  }
  return Array.from(lastBooks, ([seriesKey, lastBook]) => ({
    seriesKey,
    lastBook,
    nextNumber: Math.floor(lastBook.seriesNumber ?? 0) + 1,
  })).filter(
    ({ seriesKey, lastBook: { state, rating }, nextNumber }) =>
      state !== 'stopped' &&
      (rating === null || rating > MAX_DISLIKED_RATING) &&
      !ownVolumes.has(`${nextNumber} ${seriesKey}`),
  );
}

/** The most recently read series first. */
export async function suggestNextInSeries(
  database: Database,
  ownBooks: OwnBook[],
): Promise<Suggestion[]> {
  const series = listFollowedSeries(ownBooks).slice(0, MAX_SERIES_COUNT);
  const { rows } = await sql<{ candidates: StoredBook[] }>`
    select to_json(array(
      select ${bookJson}
      from book
      where series is not null
        and lower(series) = volume.series_key
        and series_number = volume.number
        and ${isBookPublic}
      order by popularity_rank, title, id
      limit ${MAX_CANDIDATE_COUNT}
    )) as candidates
    from unnest(
      ${series.map(({ seriesKey }) => seriesKey)}::text[],
      ${series.map(({ nextNumber }) => nextNumber)}::real[]
    ) with ordinality as volume (series_key, number, serial)
    order by serial
  `.execute(database);

  const ownBookIds = new Set(ownBooks.map(({ bookId }) => bookId));
  return series.flatMap(({ lastBook }, index) => {
    const names = parseAuthorNames(lastBook.authors);
    const book = rows[index]?.candidates.find(({ authors }) =>
      hasCommonAuthor(names, parseAuthorNames(authors)),
    );
    return book && !ownBookIds.has(book.id)
      ? { book, reason: { kind: 'series', ownTitle: lastBook.title } }
      : [];
  });
}
