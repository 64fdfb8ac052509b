import { TRPCError } from '@trpc/server';
import { sql } from 'kysely';
import pRetry from 'p-retry';
import type { ServerContext } from '../../platform/context';
import {
  isLockConflict,
  type DatabaseTransaction,
} from '../../platform/database/database';
import { recordDeletedAccountSessions } from '../auth/sessions';
import { deleteCodes } from '../auth/stored-codes';
import { listMemberBookIds, refreshSharedBooks } from '../books/shared-wording';
import { eraseRoomMessages } from '../chat/rooms/rewrite-rooms';

/**
 * Foreign keys lock rows of every feature, in an order that no writer can
 * follow. Far below PostgreSQL's `deadlock_timeout`, this makes the deletion
 * roll back and retry before another member's write is aborted.
 */
const CASCADE_LOCK_TIMEOUT = '50ms';

const RETRY_OPTIONS = {
  retries: 100,
  minTimeout: 20,
  maxTimeout: 500,
  maxRetryTime: 30_000,
  randomize: true,
  shouldRetry: isLockConflict,
};

interface DeletionOptions {
  shouldEraseRoomMessages: boolean;
  /** True once the only admin has been warned. */
  mayLeaveNoAdmin?: boolean;
}

async function assertAnotherAdminRemains(
  transaction: DatabaseTransaction,
  memberId: string,
): Promise<void> {
  const otherAdmin = await transaction
    .selectFrom('member')
    .select('id')
    .where('is_admin', '=', true)
    .where('id', '!=', memberId)
    .limit(1)
    // Blocks that admin's own deletion until this one has committed.
    .forKeyShare()
    .executeTakeFirst();
  if (!otherAdmin) {
    throw new TRPCError({
      code: 'CONFLICT',
      message:
        "You're the only admin. Without you, nobody sees reports or feedback until whoever runs the server names another admin.",
    });
  }
}

/** Foreign keys delete or anonymize every row that refers to the member. */
async function deleteMemberRows(
  context: ServerContext & { database: DatabaseTransaction },
  memberId: string,
  { shouldEraseRoomMessages, mayLeaveNoAdmin }: DeletionOptions,
): Promise<void> {
  const transaction = context.database;
  const member = await transaction
    .selectFrom('member')
    .select(['email', 'is_admin'])
    .where('id', '=', memberId)
    .forUpdate()
    .executeTakeFirst();
  if (!member) {
    return;
  }
  await sql`set local lock_timeout = ${sql.lit(CASCADE_LOCK_TIMEOUT)}`.execute(
    transaction,
  );

  if (member.is_admin && !mayLeaveNoAdmin) {
    await assertAnotherAdminRemains(transaction, memberId);
  }
  if (shouldEraseRoomMessages) {
    await eraseRoomMessages(transaction, memberId);
  }
  await deleteCodes(context, member.email);
  await recordDeletedAccountSessions(transaction, memberId);
  const bookIds = await listMemberBookIds(transaction, memberId);
  await transaction.deleteFrom('member').where('id', '=', memberId).execute();
  await refreshSharedBooks(transaction, bookIds);
}

export function deleteAccount(
  context: ServerContext,
  memberId: string,
  options: DeletionOptions,
): Promise<void> {
  const attemptDeletion = (): Promise<void> =>
    context.database
      .transaction()
      .execute((database) =>
        deleteMemberRows({ ...context, database }, memberId, options),
      );
  return pRetry(attemptDeletion, RETRY_OPTIONS);
}
