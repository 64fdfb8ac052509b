import type { StoredBook } from '@book-lovers/core/books/book';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../../platform/context';
import type { BookLookupKind } from '../../../platform/database/tables/catalogue';

/** A request that failed is repeated after this long. */
const CLAIM_TTL_MS = 10 * millisecondsInMinute;
/** Open Library may have gained what it lacked. */
const RESULT_TTL_MS = 180 * millisecondsInDay;

export interface PendingBook extends Pick<
  StoredBook,
  'id' | 'title' | 'authors' | 'series' | 'seriesNumber' | 'isbn13'
> {
  openLibraryKey: string | null;
}

const lacksDetails = sql`(
  cover_url is null or page_count is null or open_library.work_key is null
)`;

const BATCH_RULES: Record<
  BookLookupKind,
  { maxBookCount: number; condition: RawBuilder<unknown> }
> = {
  isbn: {
    maxBookCount: 25,
    condition: sql`${lacksDetails} and isbn13 is not null`,
  },
  title: {
    maxBookCount: 10,
    condition: sql`${lacksDetails} and authors <> '{}'`,
  },
  description: {
    maxBookCount: 1,
    condition: sql`description is null and open_library.work_key is not null`,
  },
};

/**
 * Returns the next batch of `bookIds`, in their order. A book may be sent if it has
 * a visible entry, or if it is a catalogue's and the viewer does not hold it.
 */
export async function listPendingBooks(
  { database, clock }: ServerContext,
  viewerId: string,
  kind: BookLookupKind,
  bookIds: string[],
): Promise<PendingBook[]> {
  const { maxBookCount, condition } = BATCH_RULES[kind];
  const { rows } = await sql<PendingBook>`
    select id, title, authors, series, series_number as "seriesNumber", isbn13,
      open_library.work_key as "openLibraryKey"
    from book
    left join lateral (
      select work_key from book_work_key
      where book_id = book.id and work_key ~ '^OL[0-9]+W$'
      order by work_key = book.work_key desc, length(work_key), work_key
      limit 1
    ) as open_library on true
    where id = any(${bookIds}) and ${condition}
      and search_vector <> ''
      and not exists (select from stale_book where book_id = book.id)
      and (
        (select true from visible_entry where book_id = book.id limit 1)
        or source <> 'manual' and not exists (
          select from wheel_entry where member_id = ${viewerId} and book_id = book.id
        )
      )
      and not exists (
        select from book_lookup
        where book_id = book.id and kind = ${kind} and expires_at > ${clock.now()}
      )
    order by array_position(${bookIds}::uuid[], id)
    limit ${maxBookCount}
  `.execute(database);
  return rows;
}

/** Returns those of `books` that no other request has claimed in the meantime. */
export async function claimBooks(
  { database, clock }: ServerContext,
  kind: BookLookupKind,
  books: PendingBook[],
): Promise<PendingBook[]> {
  const now = clock.now();
  const { rows } = await sql<{ book_id: string }>`
    ${upsertLookups(kind, books, now.getTime() + CLAIM_TTL_MS)}
    where book_lookup.expires_at <= ${now}
    returning book_id
  `.execute(database);
  return books.filter(({ id }) => rows.some((row) => row.book_id === id));
}

export async function markBooksLookedUp(
  { database, clock }: ServerContext,
  kind: BookLookupKind,
  books: PendingBook[],
): Promise<void> {
  const expiresAtMs = clock.now().getTime() + RESULT_TTL_MS;
  await upsertLookups(kind, books, expiresAtMs).execute(database);
}

/** Ordered by id, so that two overlapping batches cannot deadlock. */
function upsertLookups(
  kind: BookLookupKind,
  books: PendingBook[],
  expiresAtMs: number,
): RawBuilder<unknown> {
  return sql`
    insert into book_lookup (book_id, kind, expires_at)
    select id, ${kind}, ${new Date(expiresAtMs)}
    from book where id = any(${books.map(({ id }) => id)}) order by id
    on conflict (book_id, kind) do update set expires_at = excluded.expires_at
  `;
}
