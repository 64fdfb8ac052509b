import assert from 'node:assert/strict';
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
import { isBookPublic } from '../books/book-columns';
import {
  findBookId,
  resolveBooks,
  type ResolvableReference,
} from '../books/resolve-books';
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
    const facts = { ...reference, id: null, workKey: null };
    return isSameWork(
      createWorkSignature(before.book),
      createWorkSignature(facts),
    )
      ? resolveWithFallback(scope, after.id, facts, before.book.id)
      : resolveBook(scope, after.id, facts);
  }
  // While the entry was hidden, others may have made a public book of the same work.
  return isEntryVisible(after) && !isEntryVisible(before)
    ? resolveWithFallback(scope, after.id, reference, before.book.id)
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
