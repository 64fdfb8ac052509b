import type { Channel } from '@book-lovers/core/chat/channel';
import { TRPCError } from '@trpc/server';
import type { DatabaseTransaction } from '../../../platform/database/database';
import { getConversationAccess } from '../../access/conversation-access';
import { getChannelViewer, type ChannelViewer } from '../../access/room-access';
import { createUnauthorizedError } from '../../auth/procedures';

/**
 * Takes the lock that the member's wheel writes take. Until commit, their access
 * stays true and their retry waits. Lock members before any room or conversation.
 */
export async function lockWriter(
  transaction: DatabaseTransaction,
  memberId: string,
): Promise<void> {
  await transaction
    .selectFrom('member')
    .select('id')
    .where('id', '=', memberId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createUnauthorizedError);
}

/**
 * Holds off the deletion of other members' accounts, without waiting for their
 * wheel writes. Returns the ids of those who exist.
 */
export async function lockAgainstDeletion(
  transaction: DatabaseTransaction,
  memberIds: string[],
): Promise<string[]> {
  const members = await transaction
    .selectFrom('member')
    .select('id')
    .where('id', 'in', memberIds)
    .forKeyShare()
    .execute();
  return members.map(({ id }) => id);
}

/** Throws unless the member may send a direct message to `recipientId`. */
export async function assertMayMessage(
  transaction: DatabaseTransaction,
  memberId: string,
  recipientId: string,
): Promise<void> {
  await lockAgainstDeletion(transaction, [recipientId]);
  const { refusal } = await getConversationAccess(
    transaction,
    memberId,
    recipientId,
  );
  if (refusal) {
    throw new TRPCError({ code: 'FORBIDDEN', message: refusal });
  }
}

/** Throws unless the member may send and react in `channel`. */
export async function getChannelWriter(
  transaction: DatabaseTransaction,
  memberId: string,
  channel: Channel,
): Promise<ChannelViewer> {
  if (channel.kind === 'conversation') {
    await assertMayMessage(transaction, memberId, channel.id);
  }
  const viewer = await getChannelViewer(transaction, memberId, channel);
  if (viewer.level !== 'full') {
    throw new TRPCError({
      code: 'FORBIDDEN',
      message: 'Start reading this book to join the conversation.',
    });
  }
  return viewer;
}
