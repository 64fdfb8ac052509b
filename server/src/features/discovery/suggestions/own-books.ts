import type { StoredBook } from '@book-lovers/core/books/book';
import {
  createWorkSignature,
  isSameWork,
} from '@book-lovers/core/books/matching/work-signature';
import type { EntryState } from '@book-lovers/core/wheel/wheel-entry';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { matchAny } from '../../../platform/database/expressions';
import { isBookPublic } from '../../books/book-columns';
import { resolveBookId } from '../../books/redirects';

/** What the viewer did with a book on their wheel, private or not, or dismissed. */
export interface OwnMarks {
  state: EntryState | 'dismissed';
  rating: number | null;
  isInFive: boolean;
}

interface OwnBookGroup extends OwnMarks {
  isPinned: boolean;
  bookIds: string[];
}

export interface OwnBook extends OwnMarks {
  bookId: string;
  title: string;
  authors: string[];
  seriesKey: string | null;
  seriesNumber: number | null;
  genre: string | null;
}

export function selectOwnEntries(memberId: string): RawBuilder<unknown> {
  return sql`(
    select
      book_id, state, rating, title, authors, series, series_number, is_book_pinned,
      id in (select entry_id from five_slot where member_id = ${memberId})
        as is_in_five,
      case state when 'reading' then 'infinity' else finished_on end as read_on
    from wheel_entry
    where member_id = ${memberId}
    union all
    select
      coalesce(target_book_id, book_id), 'dismissed',
      null, null, null, null, null, false, false, null
    from dismissed_suggestion left join book_redirect using (book_id)
    where member_id = ${memberId}
  )`;
}

/** Reads no `book` row, and returns a few dozen rows for a wheel of any size. */
export async function listOwnBookGroups(
  database: Database,
  memberId: string,
): Promise<OwnBookGroup[]> {
  const { rows } = await sql<OwnBookGroup>`
    select
      state, rating, is_in_five as "isInFive", is_book_pinned as "isPinned",
      json_agg(book_id) as "bookIds"
    from ${selectOwnEntries(memberId)} as own
    group by state, rating, is_in_five, is_book_pinned
  `.execute(database);
  return rows;
}

/** Selects each `OwnBook`, and its `read_on` for ordering. */
export function selectOwnBooks(memberId: string): RawBuilder<OwnBook> {
  return sql`
    select
      book.id as "bookId", state, rating, is_in_five as "isInFive", genre,
      coalesce(own.title, book.title) as title,
      to_json(coalesce(case source when 'manual' then own.authors end, book.authors))
        as authors,
      lower(coalesce(book.series, own.series)) as "seriesKey",
      coalesce(book.series_number, own.series_number) as "seriesNumber",
      read_on
    from ${selectOwnEntries(memberId)} as own
    join book on book.id = own.book_id
  `;
}

/** The most recently read first. Given `bookIds`, only those books. */
export async function listOwnBooks(
  database: Database,
  memberId: string,
  bookIds?: string[],
): Promise<OwnBook[]> {
  const { rows } = await sql<OwnBook>`
    ${selectOwnBooks(memberId)}
    where ${bookIds ? sql`own.book_id = ${matchAny(bookIds)}` : sql`true`}
    order by read_on desc nulls last, book.id
  `.execute(database);
  return rows;
}

/** A private entry can keep a book id of its own, so the wording is compared too. */
export function isOwnWork(ownBooks: OwnBook[], book: StoredBook): boolean {
  const signature = createWorkSignature(book);
  return ownBooks.some(
    (own) =>
      own.bookId === book.id ||
      (own.authors[0] === book.authors[0] &&
        isSameWork(
          createWorkSignature({ ...own, series: own.seriesKey }),
          signature,
        )),
  );
}

/** Does nothing for a missing book or a private one, which then look alike. */
export async function dismissSuggestion(
  database: Database,
  memberId: string,
  bookId: string,
): Promise<void> {
  await sql`
    insert into dismissed_suggestion (member_id, book_id)
    select ${memberId}, book.id
    from book
    where book.id = ${await resolveBookId(database, bookId)} and ${isBookPublic}
    on conflict do nothing
  `.execute(database);
}

export async function restoreSuggestion(
  database: Database,
  memberId: string,
  bookId: string,
): Promise<void> {
  await database
    .deleteFrom('dismissed_suggestion')
    .where('member_id', '=', memberId)
    .where('book_id', 'in', [bookId, await resolveBookId(database, bookId)])
    .execute();
}
