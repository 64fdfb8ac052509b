import type { StoredBook } from '@book-lovers/core/books/book';
import { listStatesWith } from '@book-lovers/core/wheel/entry-policy';
import { type RawBuilder, sql } from 'kysely';

/** `isEntryVisible` for the query's `wheel_entry` row. */
export const isEntryRowVisible = sql<boolean>`(
  not wheel_entry.is_private
  and wheel_entry.state = any(${listStatesWith('isVisibleToOthers')})
)`;

/** A member's ISBN is not handed on, or each copy of it would count as a vote. */
const catalogueIsbn = sql`case when book.source <> 'manual' then book.isbn13 end`;

/** A `StoredBook` from the query's `book` row: `.select(bookJson.as('book'))`. */
export const bookJson = sql<StoredBook>`json_build_object(
  'id', book.id,
  'workKey', book.work_key,
  'isbn13', ${catalogueIsbn},
  'title', book.title,
  'authors', book.authors,
  'year', book.year,
  'series', book.series,
  'seriesNumber', book.series_number,
  'pageCount', book.page_count,
  'genre', book.genre,
  'coverUrl', book.cover_url
)`;

/** A catalogue fills in what the member did not give. Another member never does. */
function selectCatalogueFact(column: string): RawBuilder<unknown> {
  return sql`case when book.work_key is not null or book.source <> 'manual'
    then ${sql.ref(`book.${column}`)} end`;
}

/** Viewing a book that only its owner sees must not send a request to Open Library. */
const ownCoverUrl = sql`book.cover_url || case
  when book.cover_url like '/%' and not ${isEntryRowVisible}
  then '?download=false' else '' end`;

/** Like `bookJson`, in the wording of the query's `wheel_entry` row. Only for its owner. */
export const ownBookJson = sql<StoredBook>`json_build_object(
  'id', book.id,
  'workKey', book.work_key,
  'isbn13', coalesce(
    wheel_entry.isbn13,
    case when wheel_entry.title is null then ${catalogueIsbn} end
  ),
  'title', coalesce(wheel_entry.title, book.title),
  'authors', coalesce(wheel_entry.authors, book.authors),
  'year', coalesce(wheel_entry.year, ${selectCatalogueFact('year')}),
  'series', coalesce(wheel_entry.series, ${selectCatalogueFact('series')}),
  'seriesNumber', case when wheel_entry.series is null
    then ${selectCatalogueFact('series_number')}
    else wheel_entry.series_number end,
  'pageCount', coalesce(wheel_entry.page_count, ${selectCatalogueFact('page_count')}),
  'genre', book.genre,
  'coverUrl', ${ownCoverUrl}
)`;

/**
 * Whether every member may see the query's `book` row. A member-made book is
 * public only while it has a visible entry.
 *
 * A scalar subquery, because the planner may run EXISTS by hashing every entry.
 */
export const isBookPublic = sql<boolean>`(
  book.source <> 'manual' or (
    select true from visible_entry where visible_entry.book_id = book.id limit 1
  ) is not null
)`;
