import type { StoredBook } from '@book-lovers/core/books/book';
import {
  hasCommonAuthor,
  parseAuthorNames,
} from '@book-lovers/core/books/matching/author-names';
import { MAX_DISLIKED_RATING } from '@book-lovers/core/discovery/ratings';
import type { Suggestion } from '@book-lovers/core/discovery/suggestion';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { bookJson, isBookPublic } from '../../books/book-columns';
import { selectOwnBooks, selectOwnEntries } from './own-books';

const MAX_SERIES_COUNT = 200;
/** Unrelated series can have one name, and members can add a volume twice. */
const MAX_CANDIDATE_COUNT = 5;

interface FollowedSeries {
  /** Of the member's furthest book. */
  title: string;
  authors: string[];
  /** The public books that have the next number. */
  candidates: { book: StoredBook; isOwn: boolean }[];
}

/**
 * The furthest started book of each series, unless the member stopped or
 * disliked it, or already has the next one.
 */
function selectFollowedSeries(memberId: string): RawBuilder<unknown> {
  return sql`(
    select * from (
      select distinct on ("seriesKey")
        own_book.*,
        floor("seriesNumber")::real + 1::real as next_number,
        array_agg("seriesNumber") over series as own_numbers,
        max(read_on) filter (where is_started) over series as last_read_on
      from (${selectOwnBooks(memberId)}) as own_book, lateral (
        select state not in ('pile', 'dismissed') as is_started
      ) as progress
      where "seriesKey" is not null and "seriesNumber" is not null
      window series as (partition by "seriesKey")
      order by
        "seriesKey", is_started desc, "seriesNumber" desc, read_on desc nulls last, "bookId"
    ) as furthest_book
    where state in ('reading', 'shelf')
      and (rating is null or rating > ${MAX_DISLIKED_RATING})
      and next_number <> all(own_numbers)
    order by last_read_on desc nulls last, "bookId"
    limit ${MAX_SERIES_COUNT}
  )`;
}

/** The most recently read series first. */
export async function suggestNextInSeries(
  database: Database,
  memberId: string,
): Promise<Suggestion[]> {
  const { rows } = await sql<FollowedSeries>`
    select followed.title, followed.authors, to_json(array(
      select json_build_object(
        'book', ${bookJson},
        'isOwn', book.id in (select book_id from ${selectOwnEntries(memberId)} as own)
      )
      from book
      where series is not null
        and lower(series) = followed."seriesKey"
        and series_number = followed.next_number
        and ${isBookPublic}
      order by popularity_rank, book.title, book.id
      limit ${MAX_CANDIDATE_COUNT}
    )) as candidates
    from ${selectFollowedSeries(memberId)} as followed
    order by last_read_on desc nulls last, "bookId"
  `.execute(database);

  return rows.flatMap(({ title, authors, candidates }) => {
    const next = candidates.find(({ book }) =>
      hasCommonAuthor(
        parseAuthorNames(authors),
        parseAuthorNames(book.authors),
      ),
    );
    return next && !next.isOwn
      ? { book: next.book, reason: { kind: 'series', ownTitle: title } }
      : [];
  });
}
