import { TRPCError } from '@trpc/server';
import type {
  Database,
  DatabaseTransaction,
} from '../../../platform/database/database';
import { publishStreamChange } from '../delivery/notifications';
import {
  nextSequence,
  STREAM_TABLES,
  toThreadStream,
  withNextSequence,
} from './stream';

/**
 * Erases any member's message; the caller checks the permission. The row stays
 * as a tombstone, from which a returning client learns of the deletion.
 */
export async function removeMessage(
  transaction: DatabaseTransaction,
  messageId: string,
): Promise<void> {
  const message = await transaction
    .selectFrom('chat_message')
    .leftJoin('conversation', 'conversation.id', 'stream_id')
    .select([
      'kind',
      'stream_id as streamId',
      'member_a as memberA',
      'member_b as memberB',
    ])
    .where('chat_message.id', '=', messageId)
    .where('deleted_sequence', 'is', null)
    .executeTakeFirst();
  if (!message) {
    return;
  }

  const { kind, streamId, memberA, memberB } = message;
  await withNextSequence(transaction, kind, streamId)
    .updateTable(STREAM_TABLES[kind].messages)
    .set({ body: '', deleted_sequence: nextSequence })
    .where('id', '=', messageId)
    .execute();
  await publishStreamChange(
    transaction,
    memberA && memberB
      ? toThreadStream(memberA, memberB)
      : { kind: 'room', bookId: streamId },
  );
}

/** An author may delete a message even after losing access to its channel. */
export function deleteOwnMessage(
  database: Database,
  authorId: string,
  messageId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('chat_message')
      .select('id')
      .where('id', '=', messageId)
      .where('author_id', '=', authorId)
      .executeTakeFirstOrThrow(
        () =>
          new TRPCError({
            code: 'NOT_FOUND',
            message: "We can't find that message.",
          }),
      );
    await removeMessage(transaction, messageId);
  });
}
