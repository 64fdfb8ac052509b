import type { Message, ReactionKind } from '@book-lovers/core/chat/message';
import type { Database } from '../../../platform/database/database';
import { createMessageNotFoundError } from './delete-message';
import { findViewerMessage } from './message-query';
import { findVisibleMessage } from './read-messages';
import { nextSequence, STREAM_TABLES, withNextSequence } from './stream';
import { getChannelWriter, lockWriter } from './write-access';

/** Replaces the member's one reaction to a message. A null `kind` removes it. */
export function setReaction(
  database: Database,
  memberId: string,
  { messageId, kind }: { messageId: string; kind: ReactionKind | null },
): Promise<Message> {
  return database.transaction().execute(async (transaction) => {
    await lockWriter(transaction, memberId);
    const target = await findVisibleMessage(transaction, memberId, messageId);
    if (!target) {
      throw createMessageNotFoundError();
    }
    const { channel, streamKind, streamId } = target;
    const viewer = await getChannelWriter(transaction, memberId, channel);

    const { messages, reactionKey } = STREAM_TABLES[streamKind];
    await withNextSequence(transaction, streamKind, streamId)
      .updateTable(messages)
      .set({ reaction_sequence: nextSequence })
      .where('id', '=', messageId)
      .execute();
    await transaction
      .deleteFrom('message_reaction')
      .where(reactionKey, '=', messageId)
      .where('member_id', '=', memberId)
      .execute();
    if (kind) {
      await transaction
        .insertInto('message_reaction')
        .values({ [reactionKey]: messageId, member_id: memberId, kind })
        .execute();
    }

    const message = await findViewerMessage(transaction, viewer, {
      kind: streamKind,
      messageId,
    });
    if (!message) {
      // It was deleted while this waited for the counter.
      throw createMessageNotFoundError();
    }
    return message;
  });
}
