import type {
  SyncReply,
  SyncRequest,
} from '@book-lovers/core/wheel/sync-protocol';
import type { ServerContext } from '../../platform/context';
import { applyChanges } from './apply-changes';
import { findCursorVersion, issueCursor } from './cursors';
import { getDaysPerBook } from './pace';
import { readDelta, readSnapshot } from './read-delta';
import { acknowledgeReceipts } from './receipts';
import { lockWheel } from './wheel-write';

/** Applies the client's queued changes and returns what the client lacks. */
export function syncWheel(
  { database, clock }: ServerContext,
  memberId: string,
  request: SyncRequest,
): Promise<SyncReply> {
  const { changes, acknowledgedChangeIds, cursor, localDate } = request;
  return database.transaction().execute(async (transaction) => {
    await lockWheel(transaction, memberId);
    const scope = { transaction, memberId, now: clock.now() };

    const sinceVersion = await findCursorVersion(scope, cursor);
    await acknowledgeReceipts(scope, acknowledgedChangeIds);
    const receipts = await applyChanges(scope, changes);
    const contents =
      sinceVersion === null
        ? await readSnapshot(scope)
        : await readDelta(scope, sinceVersion);
    return {
      ...contents,
      receipts,
      cursor: await issueCursor(scope),
      daysPerBook: await getDaysPerBook(transaction, memberId, localDate),
    };
  });
}
