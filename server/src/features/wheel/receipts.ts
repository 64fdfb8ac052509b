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

export async function insertReceipts(
  { transaction, memberId }: WheelScope,
  receipts: Receipt[],
): Promise<void> {
  const rows = receipts.map(({ changeId, refusal, duplicateEntryId }) => ({
    member_id: memberId,
    change_id: changeId,
    refusal,
    duplicate_entry_id: duplicateEntryId ?? null,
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
