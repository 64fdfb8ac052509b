import type { Receipt } from '@book-lovers/core/wheel/sync-protocol';
import type { WheelScope } from './wheel-write';

export async function listReceipts(
  { transaction, memberId }: WheelScope,
  changeIds: string[],
): Promise<Receipt[]> {
  if (changeIds.length === 0) {
    return [];
  }
  const rows = await transaction
    .selectFrom('wheel_receipt')
    .select(['change_id', 'refusal', 'duplicate_entry_id'])
    .where('member_id', '=', memberId)
    .where('change_id', 'in', changeIds)
    .execute();
  return rows.map((row) => ({
    changeId: row.change_id,
    refusal: row.refusal,
    duplicateEntryId: row.duplicate_entry_id ?? undefined,
  }));
}

export interface NewReceipt extends Receipt {
  hadEffect: boolean;
}

/** Whether the change was committed, earlier or in `newReceipts`, and changed nothing. */
export async function wasIneffective(
  { transaction, memberId }: WheelScope,
  changeId: string,
  newReceipts: NewReceipt[],
): Promise<boolean> {
  const receipt =
    newReceipts.find((other) => other.changeId === changeId) ??
    (await transaction
      .selectFrom('wheel_receipt')
      .select('had_effect as hadEffect')
      .where('member_id', '=', memberId)
      .where('change_id', '=', changeId)
      .executeTakeFirst());
  return receipt?.hadEffect === false;
}

export async function insertReceipts(
  { transaction, memberId }: WheelScope,
  receipts: NewReceipt[],
): Promise<void> {
  const rows = receipts.map((receipt) => ({
    member_id: memberId,
    change_id: receipt.changeId,
    refusal: receipt.refusal,
    duplicate_entry_id: receipt.duplicateEntryId ?? null,
    had_effect: receipt.hadEffect,
  }));
  await transaction.insertInto('wheel_receipt').values(rows).execute();
}

export async function acknowledgeReceipts(
  { transaction, memberId, now }: WheelScope,
  changeIds: string[],
): Promise<void> {
  if (changeIds.length === 0) {
    return;
  }
  await transaction
    .updateTable('wheel_receipt')
    .set({ acknowledged_at: now })
    .where('member_id', '=', memberId)
    .where('change_id', 'in', changeIds)
    .execute();
}
