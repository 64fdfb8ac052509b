import { randomUUID } from 'node:crypto';
import type { BookReference } from '@book-lovers/core/books/book';
import { toBook } from '@book-lovers/core/books/book-wording';
import { WorkMatcher } from '@book-lovers/core/books/matching/work-matcher';
import {
  createWorkSignature,
  toExactKey,
} from '@book-lovers/core/books/matching/work-signature';
import type { ImportEntry } from '@book-lovers/core/imports/import-protocol';
import { createEntryFields } from '@book-lovers/core/wheel/create-entry';
import { isEntryVisible } from '@book-lovers/core/wheel/entry-policy';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { matchAny } from '../../platform/database/expressions';
import { isBookPublic } from '../books/book-columns';
import { listIsbnBooks } from '../books/isbns';
import { mapInSlices } from '../books/map-in-slices';
import { resolveBooks, type ResolvableReference } from '../books/resolve-books';
import { listWheelEntries } from '../wheel/read-entries';
import type { WheelScope } from '../wheel/wheel-write';

/** Names the rows of a file that have only an ISBN. A member's vote does not count. */
export async function findBooksByIsbn(
  database: Database,
  isbns: string[],
): Promise<Record<string, BookReference>> {
  const rows = await listIsbnBooks(database, isbns);
  return Object.fromEntries(
    rows
      .filter((row) => row.isVerified)
      .map(({ isbn13, bookId, title, authors }) => [
        isbn13,
        { id: bookId, title, authors },
      ]),
  );
}

/**
 * Returns a function that finds the book that a member chose for an exported
 * entry: by its id if that is still usable, or else among their pinned entries.
 */
async function loadPinnedBookFinder(
  { transaction, memberId }: WheelScope,
  entries: ImportEntry[],
): Promise<(book: BookReference) => string | null> {
  const pinnedEntries = entries.filter((entry) => entry.isBookPinned);
  if (pinnedEntries.length === 0) {
    return () => null;
  }
  const publicBooks = await transaction
    .selectFrom('book')
    .select('id')
    .where(
      'id',
      '=',
      matchAny(pinnedEntries.flatMap(({ book }) => book.id ?? [])),
    )
    .where(isBookPublic)
    .execute();
  const ownBooks = (
    await listWheelEntries(transaction, memberId, sql`is_book_pinned`)
  ).map(({ book }) => book);
  const usableIds = new Set([...publicBooks, ...ownBooks].map(({ id }) => id));
  const ownIdsByKey = new Map(
    ownBooks.map((book) => [toExactKey(book), book.id]),
  );
  return (book) =>
    book.id && usableIds.has(book.id)
      ? book.id
      : (ownIdsByKey.get(toExactKey(book)) ?? null);
}

/**
 * Returns a function that gives a row the id of the member's private book, even
 * after a corrected title or a new catalogue match. Otherwise the row would
 * publish a second copy. Any other row keeps its own id.
 */
async function loadPrivateBookFinder({
  transaction,
  memberId,
}: WheelScope): Promise<(book: BookReference) => BookReference['id']> {
  // A public entry that shares its ISBN with a private one must keep its own row.
  const entries = await listWheelEntries(
    transaction,
    memberId,
    sql`(is_private or wheel_entry.isbn13 in (
      select isbn13 from wheel_entry where member_id = ${memberId} and is_private
    ))`,
  );
  if (entries.length === 0) {
    return (book) => book.id;
  }
  const matcher = new WorkMatcher<string | null>();
  await mapInSlices(entries, ({ book, isPrivate, isBookPinned }) => {
    const signature = createWorkSignature(book);
    if (!isBookPinned) {
      matcher.addTitle(signature, book.id);
    }
    if (isPrivate && book.isbn13) {
      matcher.addIsbn(book.isbn13, {
        signature,
        value: book.id,
        isVerified: true,
      });
    }
  });
  const ownRows = await transaction
    .selectFrom('wheel_entry')
    .select('book_id')
    .where('member_id', '=', memberId)
    .execute();
  ownRows.forEach((row) => matcher.addId(row.book_id, row.book_id));

  return (book) => {
    const { id, isbn13 } = book;
    const signature = createWorkSignature(book);
    return (
      matcher.find({ signature, id }) ??
      matcher.findByTrustedIdentifier({ signature, isbn13 }) ??
      id
    );
  };
}

async function resolveBookIds(
  scope: WheelScope,
  entries: ImportEntry[],
): Promise<string[]> {
  const findPinnedBookId = await loadPinnedBookFinder(scope, entries);
  const findPrivateBookId = await loadPrivateBookFinder(scope);
  const references = await mapInSlices(
    entries,
    (entry): ResolvableReference => {
      const id = entry.isBookPinned
        ? findPinnedBookId(entry.book)
        : findPrivateBookId(entry.book);
      return Object.assign({}, entry.book, {
        id,
        isSeparate:
          entry.isSeparate === true || (entry.isBookPinned && id === null),
        isPrivate: !isEntryVisible(entry),
      });
    },
  );
  return resolveBooks(scope.transaction, references, scope.memberId);
}

/**
 * Builds one wheel entry for each of `entries`. Their order is kept on the pile
 * and among the shelf's ties, after the books that the member already has.
 */
export async function resolveEntries(
  scope: WheelScope,
  entries: ImportEntry[],
): Promise<WheelEntry[]> {
  const { transaction, memberId, now } = scope;
  const bookIds = await resolveBookIds(scope, entries);
  const { lastPosition, firstMovedAt } = await transaction
    .selectFrom('wheel_entry')
    .select([
      sql<number>`greatest(max(pile_position), 0)`.as('lastPosition'),
      sql<Date>`least(min(moved_at), ${now})`.as('firstMovedAt'),
    ])
    .where('member_id', '=', memberId)
    .executeTakeFirstOrThrow();

  const importedAt = now.toISOString();
  return mapInSlices(entries, (entry, index) => {
    const isRestored =
      entry.addedAt !== undefined && entry.addedAt < importedAt;
    // In Node 20, adding keys after a spread is several times slower.
    const fields = Object.assign({}, entry, {
      reads: entry.reads?.map((read) => ({ id: randomUUID(), ...read })),
      isBookPinned: entry.isBookPinned === true || entry.isSeparate,
      addedAt: isRestored ? entry.addedAt : importedAt,
      // Otherwise every restored pile book would be due for review at once.
      lastPromptedAt: isRestored ? importedAt : null,
      movedAt: new Date(
        Math.max(firstMovedAt.getTime() - 1 - index, 0),
      ).toISOString(),
    });
    return {
      id: randomUUID(),
      book: { ...toBook(entry.book), id: bookIds[index] ?? null },
      ...createEntryFields(fields, importedAt, lastPosition + 1 + index),
    };
  });
}
