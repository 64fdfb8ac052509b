import type { StoredBook } from '@book-lovers/core/books/book';
import { toSearchTokens } from '@book-lovers/core/books/search-tokens';
import { type RawBuilder, sql } from 'kysely';

/** A `StoredBook` from the query's `book` row: `.select(bookJson.as('book'))`. */
export const bookJson = sql<StoredBook>`json_build_object(
  'id', book.id,
  'workKey', book.work_key,
  'isbn13', book.isbn13,
  'title', book.title,
  'authors', book.authors,
  'year', book.year,
  'coverUrl', book.cover_url
)`;

/**
 * Whether every member may see the query's `book` row. A member-made book is
 * public only while an active member has a non-private entry for it.
 *
 * A scalar subquery, because the planner may run EXISTS by hashing every entry.
 */
export const isBookPublic = sql<boolean>`(
  book.source <> 'manual' or (
    select true
    from wheel_entry as public_entry
    join member as holder on holder.id = public_entry.member_id
    where public_entry.book_id = book.id
      and not public_entry.is_private
      and holder.suspended_at is null
    limit 1
  ) is not null
)`;

/** Whether each word of `query` starts a word of the `book` row's titles or authors. */
export function matchesBookSearch(query: string): RawBuilder<boolean> {
  // Tokens hold only letters and digits, so they cannot inject tsquery syntax.
  const prefixQuery = toSearchTokens(query)
    .map((token) => `'${token}':*`)
    .join(' & ');
  return sql<boolean>`book.search_vector @@ ${prefixQuery}::tsquery`;
}
