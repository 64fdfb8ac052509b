import { randomUUID } from 'node:crypto';
import { toLocalDate } from '@book-lovers/core/dates/calendar-date';
import { addChangeMetadata } from '@book-lovers/core/wheel/parse-change';
import {
  takeSyncBatch,
  type SyncReply,
  type SyncRequest,
} from '@book-lovers/core/wheel/sync-protocol';
import type { ChangeInput } from '@book-lovers/core/wheel/wheel-change';
import type { MemberClient } from './member-client';

export type WheelOwner = Pick<MemberClient, 'api'>;

/** Sends one sync request. Without a `cursor`, the reply is a snapshot. */
export function sendSyncRequest(
  member: WheelOwner,
  request: Partial<SyncRequest> = {},
): Promise<SyncReply> {
  return member.api.wheel.syncChanges.mutate({
    cursor: null,
    localDate: toLocalDate(new Date()),
    changes: [],
    ...request,
  });
}

/** Applies `inputs` as if made at `createdAt`. Throws if one is refused. */
export async function sendChanges(
  member: WheelOwner,
  inputs: ChangeInput[],
  createdAt = new Date(),
): Promise<void> {
  const queue = inputs.map((input) =>
    addChangeMetadata(input, randomUUID(), createdAt),
  );
  let cursor: string | null = null;
  while (queue.length > 0) {
    const changes = queue.splice(0, takeSyncBatch(queue).length);
    const reply = await sendSyncRequest(member, { cursor, changes });
    const refusal = reply.receipts.find((receipt) => receipt.refusal)?.refusal;
    if (refusal) {
      throw new Error(`A wheel change was refused: ${refusal}`);
    }
    cursor = reply.cursor;
  }
}
