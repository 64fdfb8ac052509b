import {
  canStoreMergedEntry,
  mergeEntries,
} from '@book-lovers/core/wheel/merge-entries';
import type {
  MergeNotice,
  WheelEntry,
} from '@book-lovers/core/wheel/wheel-entry';
import { TRPCError } from '@trpc/server';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../platform/database/database';
import { refreshSharedBooks } from '../books/shared-wording';
import { listWheelEntries } from './read-entries';
import { VERSION_INCREMENT, type WheelWrite } from './wheel-write';
import {
  deleteEntriesWithoutRefresh,
  writeEntriesWithoutRefresh,
} from './write-entries';

interface BookMerge {
  sourceBookId: string;
  targetBookId: string;
  now: Date;
}

/** Locks the source book's holders in id order and raises their versions. */
async function raiseHolderVersions(
  transaction: DatabaseTransaction,
  sourceBookId: string,
): Promise<void> {
  const holderIds = transaction
    .selectFrom('member')
    .innerJoin('wheel_entry', 'wheel_entry.member_id', 'member.id')
    .select('member.id')
    .where('book_id', '=', sourceBookId)
    .orderBy('member.id')
    .forNoKeyUpdate('member');
  await transaction
    .updateTable('member')
    .set(VERSION_INCREMENT)
    .where('id', 'in', holderIds)
    .execute();
}

function listHoldersOfBoth(
  transaction: DatabaseTransaction,
  { sourceBookId, targetBookId }: BookMerge,
): Promise<{ memberId: string; version: number }[]> {
  return transaction
    .selectFrom('member')
    .innerJoin('wheel_entry as source', 'source.member_id', 'member.id')
    .innerJoin('wheel_entry as target', 'target.member_id', 'member.id')
    .select(['member.id as memberId', 'member.wheel_version as version'])
    .where('source.book_id', '=', sourceBookId)
    .where('target.book_id', '=', targetBookId)
    .execute();
}

function getMergeNotice(
  entries: WheelEntry[],
  mergedEntry: WheelEntry,
): MergeNotice {
  const hasEmptiedSlot = entries.some(
    ({ fiveSlot }) => fiveSlot !== null && fiveSlot !== mergedEntry.fiveSlot,
  );
  if (entries.some(({ isPrivate }) => isPrivate !== mergedEntry.isPrivate)) {
    return hasEmptiedSlot ? 'madePrivateAndLeftFive' : 'madePrivate';
  }
  return hasEmptiedSlot ? 'fiveSlotEmptied' : 'combined';
}

async function combineMemberEntries(
  write: WheelWrite,
  { sourceBookId, targetBookId }: BookMerge,
): Promise<void> {
  const entries = await listWheelEntries(
    write.transaction,
    write.memberId,
    sql`book_id in (${sourceBookId}, ${targetBookId})`,
  );
  // In a tie, the entry of the book that stays is the one that is kept.
  const mergedEntry = entries.reduce((first, second) =>
    first.book.id === targetBookId
      ? mergeEntries(first, second)
      : mergeEntries(second, first),
  );
  if (!canStoreMergedEntry(mergedEntry)) {
    throw new TRPCError({
      code: 'CONFLICT',
      message:
        "A member's notes on these books are too long to join, so nothing was merged.",
    });
  }
  const droppedIds = entries
    .map((entry) => entry.id)
    .filter((id) => id !== mergedEntry.id);
  await deleteEntriesWithoutRefresh(write, droppedIds, mergedEntry.id);
  const mergeNotice = getMergeNotice(entries, mergedEntry);
  await writeEntriesWithoutRefresh(write, [{ ...mergedEntry, mergeNotice }]);
}

async function moveShelfEvents(
  transaction: DatabaseTransaction,
  { sourceBookId, targetBookId }: BookMerge,
): Promise<void> {
  await sql`
    delete from shelf_event source using shelf_event target
    where source.book_id = ${sourceBookId}
      and target.book_id = ${targetBookId}
      and target.member_id = source.member_id
  `.execute(transaction);
  await transaction
    .updateTable('shelf_event')
    .set({ book_id: targetBookId })
    .where('book_id', '=', sourceBookId)
    .execute();
}

/** Moves every entry and shelf event from the source book to the target. */
export async function mergeWheelEntries(
  transaction: DatabaseTransaction,
  merge: BookMerge,
): Promise<void> {
  const { sourceBookId, targetBookId, now } = merge;
  await raiseHolderVersions(transaction, sourceBookId);
  for (const holder of await listHoldersOfBoth(transaction, merge)) {
    await combineMemberEntries({ transaction, now, ...holder }, merge);
  }
  // A refresh reads every holder's entry, so one for each holder would be quadratic.
  await refreshSharedBooks(transaction, [sourceBookId, targetBookId]);
  // A pinned entry has no vote, so the target keeps the wording that the admin chose.
  const isTargetMemberMade = sql`(
    select source = 'manual' from book where id = ${targetBookId}
  )`;
  // An entry added since the holders were locked stays on the source book,
  // whose deletion then fails and rolls the merge back.
  await sql`
    update wheel_entry
    set
      book_id = ${targetBookId},
      version = member.wheel_version,
      is_book_pinned = is_book_pinned or ${isTargetMemberMade}
    from member
    where member.id = member_id
      and member.wheel_xid = pg_current_xact_id()
      and book_id = ${sourceBookId}
  `.execute(transaction);
  await moveShelfEvents(transaction, merge);
}
