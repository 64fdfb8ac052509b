import assert from 'node:assert/strict';
import type { Book } from '@book-lovers/core/books/book';
import { hasSameIdentity } from '@book-lovers/core/books/book-wording';
import {
  createWorkSignature,
  isSameWork,
} from '@book-lovers/core/books/matching/work-signature';
import {
  refuseDuplicate,
  type ChangeResult,
} from '@book-lovers/core/wheel/change-result';
import { isEntryVisible } from '@book-lovers/core/wheel/entry-policy';
import {
  isEntryEdit,
  type ChangeOfType,
  type EntryEdit,
  type WheelChange,
} from '@book-lovers/core/wheel/wheel-change';
import type {
  EntriesById,
  WheelEntry,
} from '@book-lovers/core/wheel/wheel-entry';
import { sql } from 'kysely';
import { isBookPublic } from '../books/book-columns';
import { recordDuplicatePair } from '../books/duplicate-pairs';
import {
  findBookId,
  resolveBooks,
  type ResolvableReference,
} from '../books/resolve-books';
import { getBookId } from './entry-rows';
import { findRemovedRow } from './removed-entries';
import type { WheelScope } from './wheel-write';

export type Addition = ChangeOfType<'addBook' | 'restoreEntry'>;

export function isAddition(change: WheelChange): change is Addition {
  return change.type === 'addBook' || change.type === 'restoreEntry';
}

async function resolveBook(
  { transaction, memberId }: WheelScope,
  entryId: string,
  reference: ResolvableReference,
): Promise<string> {
  const [bookId] = await resolveBooks(
    transaction,
    [reference],
    memberId,
    entryId,
  );
  assert(bookId, 'resolveBooks returned no id');
  return bookId;
}

/**
 * Resolves `reference`, but returns to `previousBookId` rather than create a
 * book, if nobody else can see that one. Its room then stays with the entry.
 */
async function resolveWithFallback(
  scope: WheelScope,
  entryId: string,
  reference: ResolvableReference,
  previousBookId: string | null,
): Promise<string> {
  const { transaction, memberId } = scope;
  const privateBook = await transaction
    .selectFrom('book')
    .select('id')
    .where('id', '=', previousBookId)
    .where(isBookPublic, '=', false)
    .executeTakeFirst();
  if (!privateBook) {
    return resolveBook(scope, entryId, reference);
  }
  const owner = { memberId, ignoredEntryId: entryId };
  return (await findBookId(transaction, reference, owner)) ?? privateBook.id;
}

async function findAddedBookId(
  scope: WheelScope,
  change: Addition,
): Promise<string> {
  const { entryId, book } = change;
  if (change.type === 'addBook') {
    const { isSeparate } = change;
    const isPrivate = !isEntryVisible(change);
    return resolveBook(scope, entryId, { ...book, isSeparate, isPrivate });
  }
  const removedRow = await findRemovedRow(scope, entryId);
  if (removedRow?.entry.isBookPinned) {
    return removedRow.bookId;
  }
  const reference = { ...book, isPrivate: !isEntryVisible(change.fields) };
  return resolveWithFallback(
    scope,
    entryId,
    reference,
    removedRow?.bookId ?? null,
  );
}

/** Returns `change` with the id of the book that its facts name. */
export async function resolveAddedBook(
  scope: WheelScope,
  change: Addition,
): Promise<Addition> {
  const id = await findAddedBookId(scope, change);
  return { ...change, book: { ...change.book, id } };
}

/** Whether the member has written in a member-made book's room, or is in one of its groups. */
async function hasJoinedDiscussion(
  { transaction, memberId }: WheelScope,
  bookId: string,
): Promise<boolean> {
  const { rows } = await sql`
    select from room join book on book.id = room.book_id
    where book.id = ${bookId} and book.source = 'manual' and (
      exists (
        select from room_message
        where room_id = room.id and member_id = ${memberId}
      ) or exists (
        select from group_member
        where group_id = room.id and member_id = ${memberId}
      )
    )
    limit 1
  `.execute(transaction);
  return rows.length > 0;
}

/** A correction that names no other book does not take the member out of a discussion. */
async function findCorrectedBookId(
  scope: WheelScope,
  before: WheelEntry,
  facts: ResolvableReference & Book,
): Promise<string> {
  const bookId = getBookId(before);
  if (
    isSameWork(createWorkSignature(before.book), createWorkSignature(facts))
  ) {
    return resolveWithFallback(scope, before.id, facts, bookId);
  }
  // An ISBN that the member left unchanged would lead back to the previous work.
  const newFacts =
    facts.isbn13 === before.book.isbn13 ? { ...facts, isbn13: null } : facts;
  const owner = { memberId: scope.memberId, ignoredEntryId: before.id };
  const matchedId = await findBookId(scope.transaction, newFacts, owner);
  if (matchedId) {
    return matchedId;
  }
  return (await hasJoinedDiscussion(scope, bookId))
    ? bookId
    : resolveBook(scope, before.id, facts);
}

/**
 * While the entry was hidden, others may have made a public book of the same
 * work. If joining it would abandon a discussion, an admin merges the two instead.
 */
async function findRevealedBookId(
  scope: WheelScope,
  before: WheelEntry,
  reference: ResolvableReference,
): Promise<string> {
  const bookId = getBookId(before);
  const publicBookId = await resolveWithFallback(
    scope,
    before.id,
    reference,
    bookId,
  );
  if (publicBookId !== bookId && (await hasJoinedDiscussion(scope, bookId))) {
    await recordDuplicatePair(scope.transaction, bookId, publicBookId);
    return bookId;
  }
  return publicBookId;
}

async function findEditedBookId(
  scope: WheelScope,
  change: EntryEdit,
  before: WheelEntry,
  after: WheelEntry,
): Promise<string | null> {
  const reference = { ...after.book, isPrivate: !isEntryVisible(after) };
  if (change.type === 'chooseBook' || change.type === 'separateBook') {
    const isSeparate = change.type === 'separateBook';
    return resolveBook(scope, after.id, { ...reference, isSeparate });
  }
  if (after.isBookPinned) {
    return before.book.id;
  }
  if (!hasSameIdentity(before.book, after.book)) {
    return findCorrectedBookId(scope, before, {
      ...reference,
      id: null,
      workKey: null,
    });
  }
  return isEntryVisible(after) && !isEntryVisible(before)
    ? findRevealedBookId(scope, before, reference)
    : before.book.id;
}

/**
 * Derives the edited entry's shared book again if its facts or visibility
 * changed. Refuses the change if another of the member's entries has that book.
 */
export async function deriveEditedBook(
  scope: WheelScope,
  change: WheelChange,
  entries: EntriesById,
  result: ChangeResult,
): Promise<ChangeResult> {
  if (!isEntryEdit(change)) {
    return result;
  }
  const before = entries.get(change.entryId);
  const after = result.savedEntries.find(({ id }) => id === change.entryId);
  if (!before || !after) {
    return result;
  }
  const id = await findEditedBookId(scope, change, before, after);
  const duplicate =
    id !== before.book.id &&
    (await scope.transaction
      .selectFrom('wheel_entry')
      .select('id')
      .where('member_id', '=', scope.memberId)
      .where('book_id', '=', id)
      .executeTakeFirst());
  if (duplicate) {
    return refuseDuplicate(duplicate.id);
  }
  const savedEntries = result.savedEntries.map((entry) =>
    entry === after ? { ...after, book: { ...after.book, id } } : entry,
  );
  return { ...result, savedEntries };
}
