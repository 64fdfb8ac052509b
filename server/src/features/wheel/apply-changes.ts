import { getMaxLocalDate } from '@book-lovers/core/dates/calendar-date';
import { applyChange } from '@book-lovers/core/wheel/apply-change';
import { parseChange } from '@book-lovers/core/wheel/parse-change';
import {
  listChangedEntryIds,
  redirectChange,
} from '@book-lovers/core/wheel/redirect-change';
import type {
  Receipt,
  SyncRequest,
} from '@book-lovers/core/wheel/sync-protocol';
import type {
  ChangeOfType,
  WheelChange,
} from '@book-lovers/core/wheel/wheel-change';
import type { EntriesById } from '@book-lovers/core/wheel/wheel-entry';
import { resolveBooks } from '../books/resolve-books';
import { findReplacements } from './read-delta';
import { insertReceipts, listReceipts } from './receipts';
import {
  beginWheelWrite,
  type WheelScope,
  type WheelWrite,
} from './wheel-write';
import { loadWorkingSet } from './working-set';
import { clearRedirect, deleteEntries, writeEntries } from './write-entries';

/** Caps the dates from a device whose clock is ahead of every time zone. */
function clampChangeDates(change: WheelChange, now: Date): WheelChange {
  const maxCreatedAt = now.toISOString();
  const maxLocalDate = getMaxLocalDate(now);
  const { createdAt, localDate } = change;
  return {
    ...change,
    createdAt: createdAt < maxCreatedAt ? createdAt : maxCreatedAt,
    localDate: localDate < maxLocalDate ? localDate : maxLocalDate,
  };
}

/** Replaces the client's book reference or entry ids with the server's. */
async function resolveChangeIds(
  scope: WheelScope,
  change: WheelChange,
): Promise<WheelChange> {
  if ('book' in change) {
    const [id] = await resolveBooks(scope.transaction, [change.book]);
    return { ...change, book: { ...change.book, id } };
  }
  const entryIds = listChangedEntryIds(change);
  return redirectChange(change, await findReplacements(scope, entryIds));
}

/**
 * When an added book is already on the wheel, the client may have queued edits
 * to the entry id that it chose. A tombstone redirects them.
 */
async function updateRedirect(
  write: WheelWrite,
  entries: EntriesById,
  { entryId, book }: ChangeOfType<'addBook' | 'restoreEntry'>,
): Promise<void> {
  const existingEntry = [...entries.values()].find(
    (entry) => entry.book.id === book.id,
  );
  if (existingEntry) {
    await deleteEntries(write, [entryId], existingEntry.id);
  } else {
    await clearRedirect(write, entryId);
  }
}

/** Returns the reason if the change is refused. */
async function applyValidChange(
  write: WheelWrite,
  clientChange: WheelChange,
): Promise<string | null> {
  const change = await resolveChangeIds(
    write,
    clampChangeDates(clientChange, write.now),
  );
  const entries = await loadWorkingSet(write, change);
  const result = applyChange(entries, change);
  await deleteEntries(write, result.removedEntryIds);
  await writeEntries(write, result.savedEntries);
  if ('book' in change && !entries.has(change.entryId)) {
    await updateRedirect(write, entries, change);
  }
  return result.refusal;
}

/** Applies each change at most once ever, and returns a receipt for each. */
export async function applyChanges(
  scope: WheelScope,
  inputs: SyncRequest['changes'],
): Promise<Receipt[]> {
  const newInputs = new Map(inputs.map((input) => [input.id, input]));
  const storedReceipts = await listReceipts(scope, [...newInputs.keys()]);
  for (const { changeId } of storedReceipts) {
    newInputs.delete(changeId);
  }
  if (newInputs.size === 0) {
    return storedReceipts;
  }

  const { transaction, memberId, now } = scope;
  const write = await beginWheelWrite(transaction, memberId, now);
  const newReceipts: Receipt[] = [];
  for (const [changeId, input] of newInputs) {
    const { change, refusal } = parseChange(input);
    newReceipts.push({
      changeId,
      refusal: change ? await applyValidChange(write, change) : refusal,
    });
  }
  await insertReceipts(write, newReceipts);
  return [...storedReceipts, ...newReceipts];
}
