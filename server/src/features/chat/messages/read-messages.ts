import type { Channel } from '@book-lovers/core/chat/channel';
import type { Message, MessagePage } from '@book-lovers/core/chat/message';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { isVisibleTo } from '../../access/visibility';
import { selectMessages } from './message-query';
import { findFirstUnreadSequence } from './read-state';
import {
  getRoomAccess,
  PREVIEW_MESSAGE_COUNT,
  toAccessLevel,
} from '../../access/room-access';
import { findStreamHead, toStream } from './stream';

const PAGE_SIZE = 50;

interface PageRequest {
  channel: Channel;
  /** Omitted for the latest page. A preview has no other page. */
  beforeSequence?: number;
}

export async function listMessages(
  database: Database,
  viewerId: string,
  { channel, beforeSequence }: PageRequest,
): Promise<MessagePage> {
  const isRoom = channel.kind === 'room';
  const isPreview =
    isRoom &&
    (await getRoomAccess(database, viewerId, channel.id)) === 'preview';
  const head = await findStreamHead(database, toStream(viewerId, channel));
  if (!head) {
    return {
      messages: [],
      lastSequence: 0,
      olderCursor: null,
      firstUnreadSequence: null,
    };
  }

  const pageSize = isPreview ? PREVIEW_MESSAGE_COUNT : PAGE_SIZE;
  let query = selectMessages(database)
    .where('kind', '=', channel.kind)
    .where('stream_id', '=', head.id)
    .where('sequence', '<=', head.lastSequence)
    .orderBy('sequence', 'desc')
    .limit(pageSize + 1);
  if (isRoom) {
    // A block does not apply to threads, which stay readable and reportable.
    query = query.where(isVisibleTo(viewerId, sql.ref('author_id')));
  }
  if (beforeSequence !== undefined && !isPreview) {
    query = query.where('sequence', '<', beforeSequence);
  }
  const rows = await query.execute();

  const messages = rows
    .slice(0, pageSize)
    .map((row) => row.message)
    .reverse();
  const [oldest] = messages;
  const hasOlder = oldest && !isPreview && rows.length > pageSize;
  return {
    messages,
    lastSequence: head.lastSequence,
    olderCursor: hasOlder ? oldest.sequence : null,
    firstUnreadSequence: await findFirstUnreadSequence(
      database,
      viewerId,
      channel,
    ),
  };
}

interface VisibleMessage extends Message {
  channel: Channel;
}

/** Returns undefined unless the message exists and `viewerId` may read it. */
export async function findVisibleMessage(
  database: Database,
  viewerId: string,
  messageId: string,
): Promise<VisibleMessage | undefined> {
  const row = await selectMessages(database)
    .leftJoin('thread', (join) =>
      join
        .onRef('conversation_id', '=', 'stream_id')
        .on('thread.member_id', '=', viewerId),
    )
    .leftJoin('wheel_entry', (join) =>
      join
        .onRef('book_id', '=', 'stream_id')
        .on('wheel_entry.member_id', '=', viewerId)
        .on(isVisibleTo(viewerId, sql.ref('author_id'))),
    )
    .select(['stream_id', 'thread.other_id', 'wheel_entry.state'])
    .where('chat_message.id', '=', messageId)
    .executeTakeFirst();

  if (row?.other_id) {
    return { ...row.message, channel: { kind: 'thread', id: row.other_id } };
  }
  if (!row?.state) {
    return undefined;
  }
  const channel: Channel = { kind: 'room', id: row.stream_id };
  if (toAccessLevel(row.state) === 'preview') {
    const preview = await listMessages(database, viewerId, { channel });
    if (!preview.messages.some(({ id }) => id === row.message.id)) {
      return undefined;
    }
  }
  return { ...row.message, channel };
}
