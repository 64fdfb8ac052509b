import type { ChangeResult } from '@book-lovers/core/wheel/change-result';
import type { RefusalCode } from '@book-lovers/core/wheel/refusals';
import type {
  EntriesById,
  WheelEntry,
} from '@book-lovers/core/wheel/wheel-entry';
import {
  MAX_ENTRY_COUNT,
  MAX_WHEEL_TEXT_BYTES,
} from '@book-lovers/core/wheel/wheel-limits';
import { sql } from 'kysely';
import type { WheelScope } from './wheel-write';

/** The size of a read as JSON. */
const READ_BYTES = 120;

interface WheelSize {
  entryCount: number;
  textBytes: number;
}

export function countTextBytes({
  book,
  note,
  review,
  tags,
  reads,
}: WheelEntry): number {
  return [
    book.title,
    book.series,
    ...book.authors,
    note,
    review,
    ...tags,
  ].reduce(
    (sum, text) => sum + Buffer.byteLength(text ?? ''),
    reads.length * READ_BYTES,
  );
}

export function measureEntries(entries: WheelEntry[]): WheelSize {
  return {
    entryCount: entries.length,
    textBytes: entries.reduce((sum, entry) => sum + countTextBytes(entry), 0),
  };
}

export function measureGrowth(
  entries: EntriesById,
  { savedEntries, removedEntryIds }: ChangeResult,
): WheelSize {
  const replacedIds = [...savedEntries.map(({ id }) => id), ...removedEntryIds];
  const before = measureEntries(
    replacedIds.flatMap((id) => entries.get(id) ?? []),
  );
  const after = measureEntries(savedEntries);
  return {
    entryCount: after.entryCount - before.entryCount,
    textBytes: after.textBytes - before.textBytes,
  };
}

/** A wheel that is already past a limit can still be edited and shrunk. */
function findExceededLimit(
  size: WheelSize,
  growth: WheelSize,
): RefusalCode | null {
  if (
    growth.entryCount > 0 &&
    size.entryCount + growth.entryCount > MAX_ENTRY_COUNT
  ) {
    return 'wheelFull';
  }
  return growth.textBytes > 0 &&
    size.textBytes + growth.textBytes > MAX_WHEEL_TEXT_BYTES
    ? 'wheelTextFull'
    : null;
}

/**
 * Accounts for `growth` before it is written, or returns why it does not fit.
 * The member's row holds upper bounds that removals do not lower, so the wheel
 * is measured only when a bound passes its limit.
 */
export async function reserveWheelCapacity(
  { transaction, memberId }: WheelScope,
  growth: WheelSize,
): Promise<RefusalCode | null> {
  const entryCount = Math.max(0, growth.entryCount);
  const textBytes = Math.max(0, growth.textBytes);
  if (entryCount === 0 && textBytes === 0) {
    return null;
  }
  const updateMember = transaction
    .updateTable('member')
    .where('id', '=', memberId);
  const { numUpdatedRows } = await updateMember
    .set({
      entry_count_bound: sql`entry_count_bound + ${entryCount}`,
      text_bytes_bound: sql`text_bytes_bound + ${textBytes}`,
    })
    .where('entry_count_bound', '<=', MAX_ENTRY_COUNT - entryCount)
    .where('text_bytes_bound', '<=', MAX_WHEEL_TEXT_BYTES - textBytes)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) {
    return null;
  }

  const size = await transaction
    .selectFrom('wheel_entry')
    .select([
      sql<number>`count(*)`.as('entryCount'),
      sql<number>`coalesce(sum(text_bytes), 0)`.as('textBytes'),
    ])
    .where('member_id', '=', memberId)
    .executeTakeFirstOrThrow();
  const refusal = findExceededLimit(size, growth);
  if (refusal === null) {
    await updateMember
      .set({
        entry_count_bound: size.entryCount + entryCount,
        text_bytes_bound: size.textBytes + textBytes,
      })
      .execute();
  }
  return refusal;
}
