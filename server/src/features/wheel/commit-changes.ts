import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { getMaxLocalDate } from '@book-lovers/core/dates/calendar-date';
import {
  applyChange,
  tryApplyChange,
} from '@book-lovers/core/wheel/apply-change';
import type { ChangeResult } from '@book-lovers/core/wheel/change-result';
import {
  addChangeMetadata,
  parseChange,
} from '@book-lovers/core/wheel/parse-change';
import {
  listChangedEntryIds,
  redirectChange,
} from '@book-lovers/core/wheel/redirect-change';
import type { RefusalCode } from '@book-lovers/core/wheel/refusals';
import { findEntryWithBook } from '@book-lovers/core/wheel/rules/lifecycle-rules';
import type {
  Receipt,
  SyncRequest,
} from '@book-lovers/core/wheel/sync-protocol';
import type {
  ChangeInput,
  WheelChange,
} from '@book-lovers/core/wheel/wheel-change';
import type { EntriesById } from '@book-lovers/core/wheel/wheel-entry';
import type { Logger } from 'pino';
import {
  deriveEditedBook,
  isAddition,
  resolveAddedBook,
  type Addition,
} from './entry-books';
import { recordEntryEvents } from './entry-events';
import { findReplacements } from './read-delta';
import {
  insertReceipts,
  listReceipts,
  wasIneffective,
  type NewReceipt,
} from './receipts';
import {
  deleteRemovedRow,
  removeEntries,
  withRemovedFields,
} from './removed-entries';
import { measureGrowth, reserveWheelCapacity } from './wheel-capacity';
import {
  beginWheelWrite,
  type WheelScope,
  type WheelWrite,
} from './wheel-write';
import { loadWorkingSet } from './working-set';
import { clearRedirect, deleteEntries, writeEntries } from './write-entries';

type Outcome = Omit<NewReceipt, 'changeId'>;

/** After these, undoing an import still removes the entry that it added. */
const PASSIVE_CHANGE_TYPES = new Set<WheelChange['type']>([
  'keepOnPile',
  'dismissMergeNotice',
]);

/** These bring back or rearrange what happened earlier, so they are not news. */
const UNEVENTFUL_CHANGE_TYPES = new Set<WheelChange['type']>([
  'combineEntries',
  'restoreEntry',
  'undoMove',
]);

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
  if (change.type === 'addBook') {
    return resolveAddedBook(scope, change);
  }
  if (change.type === 'restoreEntry') {
    return resolveAddedBook(scope, await withRemovedFields(scope, change));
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
  { entryId, book }: Addition,
): Promise<void> {
  const existingEntry = findEntryWithBook(entries, book);
  if (existingEntry) {
    await deleteEntries(write, [entryId], existingEntry.id);
  } else {
    await clearRedirect(write, entryId);
  }
}

/** `entries` is the working set from before the change. */
async function storeResult(
  write: WheelWrite,
  change: WheelChange,
  entries: EntriesById,
  { savedEntries, removedEntryIds, refusal }: ChangeResult,
): Promise<void> {
  if (change.type === 'combineEntries') {
    await deleteEntries(write, removedEntryIds, change.otherEntryId);
  } else {
    await removeEntries(
      write,
      removedEntryIds.flatMap((id) => entries.get(id) ?? []),
    );
  }
  await writeEntries(write, savedEntries, {
    previousEntries: entries,
    editedEntryIds: PASSIVE_CHANGE_TYPES.has(change.type)
      ? []
      : listChangedEntryIds(change),
  });
  if (!UNEVENTFUL_CHANGE_TYPES.has(change.type)) {
    await recordEntryEvents(write, entries, savedEntries);
  }
  if (isAddition(change) && !entries.has(change.entryId)) {
    await updateRedirect(write, entries, change);
  }
  if (change.type === 'restoreEntry' && refusal === null) {
    await deleteRemovedRow(write, change.entryId);
  }
}

function hasEffect(
  entries: EntriesById,
  { savedEntries, removedEntryIds }: ChangeResult,
): boolean {
  return (
    removedEntryIds.length > 0 ||
    savedEntries.some(
      (entry) => !isDeepStrictEqual(entry, entries.get(entry.id)),
    )
  );
}

async function commitChange(
  write: WheelWrite,
  input: unknown,
  newReceipts: NewReceipt[] = [],
  applyRule = applyChange,
): Promise<Outcome> {
  const parsed = parseChange(input);
  if (!parsed.change) {
    return { refusal: parsed.refusal.code, hadEffect: false };
  }
  // Another device had already made the undone change, and did not undo it.
  const undoneChangeId =
    'undoneChangeId' in parsed.change && parsed.change.undoneChangeId;
  if (
    undoneChangeId &&
    (await wasIneffective(write, undoneChangeId, newReceipts))
  ) {
    return { refusal: 'entryChanged', hadEffect: false };
  }
  const change = await resolveChangeIds(
    write,
    clampChangeDates(parsed.change, write.now),
  );
  const entries = await loadWorkingSet(write, change);
  const result = await deriveEditedBook(
    write,
    change,
    entries,
    applyRule(entries, change),
  );
  const capacityRefusal = await reserveWheelCapacity(
    write,
    measureGrowth(entries, result),
  );
  if (capacityRefusal) {
    return { refusal: capacityRefusal, hadEffect: false };
  }
  await storeResult(write, change, entries, result);
  return {
    refusal: result.refusal,
    duplicateEntryId: result.duplicateEntryId,
    hadEffect: hasEffect(entries, result),
  };
}

/** Commits each change at most once ever, and returns a receipt for each. */
export async function commitChanges(
  scope: WheelScope,
  inputs: SyncRequest['changes'],
  logger: Logger,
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
  const newReceipts: NewReceipt[] = [];
  for (const [changeId, input] of newInputs) {
    const outcome = await commitChange(
      write,
      input,
      newReceipts,
      (entries, change) =>
        tryApplyChange(entries, change, (err) =>
          logger.error({ err }, 'Wheel change refused'),
        ),
    );
    newReceipts.push({ changeId, ...outcome });
  }
  await insertReceipts(write, newReceipts);
  return [
    ...storedReceipts,
    ...newReceipts.map(({ changeId, refusal, duplicateEntryId }) => ({
      changeId,
      refusal,
      duplicateEntryId,
    })),
  ];
}

/** Makes a change on a member's behalf, inside the caller's transaction. Locks their row. */
export async function commitServerChange(
  { transaction, memberId, now }: WheelScope,
  input: ChangeInput,
): Promise<RefusalCode | null> {
  const write = await beginWheelWrite(transaction, memberId, now);
  const change = addChangeMetadata(input, randomUUID(), now);
  return (await commitChange(write, change)).refusal;
}
