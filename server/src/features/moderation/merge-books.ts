import { TRPCError } from '@trpc/server';
import pg from 'pg';
import type { ServerContext } from '../../platform/context';
import type { DatabaseTransaction } from '../../platform/database/database';
import { isBookPublic } from '../books/book-columns';
import { mergeBookRows } from '../books/merge-books';
import { mergeRooms } from '../chat/rooms/rewrite-rooms';
import { mergeWheelEntries } from '../wheel/merge-wheel-entries';

const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK_DETECTED = '40P01';
const UNIQUE_VIOLATION = '23505';

interface BookMerge {
  /** The duplicate, which is deleted. */
  sourceBookId: string;
  targetBookId: string;
}

/** Excludes other merges of these books. Members can still add either. */
async function lockBooks(
  transaction: DatabaseTransaction,
  bookIds: string[],
): Promise<void> {
  const books = await transaction
    .selectFrom('book')
    .select('id')
    .where('id', 'in', bookIds)
    .where(isBookPublic)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (books.length < bookIds.length) {
    throw new TRPCError({
      code: 'NOT_FOUND',
      message: 'One of these books no longer exists.',
    });
  }
}

/** These errors mean that a member added one of the books during the merge. */
function isWriteConflict(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    [FOREIGN_KEY_VIOLATION, DEADLOCK_DETECTED, UNIQUE_VIOLATION].includes(
      error.code ?? '',
    )
  );
}

export async function mergeBooks(
  { bulkDatabase, clock }: ServerContext,
  { sourceBookId, targetBookId }: BookMerge,
): Promise<void> {
  try {
    await bulkDatabase.transaction().execute(async (transaction) => {
      await lockBooks(transaction, [sourceBookId, targetBookId]);
      await mergeWheelEntries(transaction, {
        sourceBookId,
        targetBookId,
        now: clock.now(),
      });
      await mergeRooms(transaction, sourceBookId, targetBookId);
      await mergeBookRows(transaction, sourceBookId, targetBookId);
    });
  } catch (cause) {
    if (isWriteConflict(cause)) {
      throw new TRPCError({
        code: 'CONFLICT',
        message:
          'A member changed one of these books just now, so nothing was merged. Please try again.',
        cause,
      });
    }
    throw cause;
  }
}
