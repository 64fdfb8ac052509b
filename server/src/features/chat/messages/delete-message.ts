import { TRPCError } from '@trpc/server';
import { subHours } from 'date-fns/subHours';
import type { ServerContext } from '../../../platform/context';
import type {
  Database,
  DatabaseTransaction,
} from '../../../platform/database/database';
import { nextSequence, STREAM_TABLES, withNextSequence } from './stream';
import { lockWriter } from './write-access';

/** Far longer than a request can be held up on its way. */
const DISCARD_RETENTION_HOURS = 1;

export function createMessageNotFoundError(): TRPCError {
  return new TRPCError({
    code: 'NOT_FOUND',
    message: "We can't find that message.",
  });
}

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
    .select(['kind', 'stream_id as streamId'])
    .where('id', '=', messageId)
    .where('deleted_sequence', 'is', null)
    .executeTakeFirst();
  if (!message) {
    return;
  }

  const { messages, reactionKey } = STREAM_TABLES[message.kind];
  await withNextSequence(transaction, message.kind, message.streamId)
    .updateTable(messages)
    .set({
      body: '',
      reply_to_id: null,
      card_book_id: null,
      deleted_sequence: nextSequence,
    })
    .where('id', '=', messageId)
    .execute();
  await transaction
    .deleteFrom('message_reaction')
    .where(reactionKey, '=', messageId)
    .execute();
}

async function isAuthor(
  database: Database,
  memberId: string,
  messageId: string,
): Promise<boolean> {
  const message = await database
    .selectFrom('chat_message')
    .select('author_id')
    .where('id', '=', messageId)
    .executeTakeFirst();
  return message?.author_id === memberId;
}

/** An author may delete a message even after losing access to its channel. */
export function deleteOwnMessage(
  database: Database,
  authorId: string,
  messageId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockWriter(transaction, authorId);
    if (!(await isAuthor(transaction, authorId, messageId))) {
      throw createMessageNotFoundError();
    }
    await removeMessage(transaction, messageId);
  });
}

/** Withdraws a send of unknown outcome: deletes it if stored, or refuses it later. */
export function discardMessage(
  { database, clock }: ServerContext,
  authorId: string,
  messageId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockWriter(transaction, authorId);
    if (await isAuthor(transaction, authorId, messageId)) {
      return removeMessage(transaction, messageId);
    }
    const now = clock.now();
    await transaction
      .deleteFrom('discarded_message')
      .where('member_id', '=', authorId)
      .where('created_at', '<', subHours(now, DISCARD_RETENTION_HOURS))
      .execute();
    await transaction
      .insertInto('discarded_message')
      .values({ member_id: authorId, id: messageId, created_at: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}
