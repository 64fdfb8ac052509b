import type { EntryState } from '@book-lovers/core/wheel/wheel-entry';
import { TRPCError } from '@trpc/server';
import type { Database } from '../../platform/database/database';

export const PREVIEW_MESSAGE_COUNT = 20;

/** `preview` is read-only, and limited to the latest PREVIEW_MESSAGE_COUNT. */
export type AccessLevel = 'full' | 'preview';

export function toAccessLevel(state: EntryState): AccessLevel {
  return state === 'pile' ? 'preview' : 'full';
}

/** The same error for a missing book, so that a private book stays unknown. */
export function createRoomNotFoundError(): TRPCError {
  return new TRPCError({
    code: 'NOT_FOUND',
    message: 'This room is for members who have the book on their wheel.',
  });
}

export async function getRoomAccess(
  database: Database,
  memberId: string,
  bookId: string,
): Promise<AccessLevel> {
  const entry = await database
    .selectFrom('wheel_entry')
    .select('state')
    .where('member_id', '=', memberId)
    .where('book_id', '=', bookId)
    .executeTakeFirstOrThrow(createRoomNotFoundError);
  return toAccessLevel(entry.state);
}
