import type { Channel } from '@book-lovers/core/chat/channel';
import type {
  Message,
  MessagePage,
  PageRequest,
} from '@book-lovers/core/chat/message';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import {
  findChannelViewer,
  getChannelViewer,
  PREVIEW_MESSAGE_COUNT,
} from '../../access/room-access';
import {
  findViewerMessage,
  loadMessages,
  selectMessages,
  toViewerMessage,
  type MessageRow,
} from './message-query';
import { getUnreadState, NOTHING_UNREAD } from './read-state';
import { findStreamHead, toStream, type Stream } from './stream';

const PAGE_SIZE = 50;
/** How many earlier messages a page around a message has at least. */
const CONTEXT_MESSAGE_COUNT = 20;

type MessageQuery = ReturnType<typeof selectMessages>;

interface RowPage extends Pick<MessagePage, 'olderCursor' | 'newerCursor'> {
  rows: MessageRow[];
}

async function readOlderRows(
  query: MessageQuery,
  beforeSequence: number,
  rowCount: number,
): Promise<RowPage> {
  const found = await query
    .where('sequence', '<', beforeSequence)
    .orderBy('sequence', 'desc')
    .limit(rowCount + 1)
    .execute();
  const rows = found.slice(0, rowCount).map(({ message }) => message);
  const oldest = found.length > rowCount ? rows.at(-1) : undefined;
  return {
    rows: rows.reverse(),
    olderCursor: oldest?.sequence ?? null,
    newerCursor: null,
  };
}

async function readNewerRows(
  query: MessageQuery,
  afterSequence: number,
  rowCount: number,
): Promise<RowPage> {
  const found = await query
    .where('sequence', '>', afterSequence)
    .orderBy('sequence')
    .limit(rowCount + 1)
    .execute();
  const rows = found.slice(0, rowCount).map(({ message }) => message);
  const newest = found.length > rowCount ? rows.at(-1) : undefined;
  return { rows, olderCursor: null, newerCursor: newest?.sequence ?? null };
}

async function readRowsAround(
  query: MessageQuery,
  sequence: number,
): Promise<RowPage> {
  const newerCount = PAGE_SIZE - CONTEXT_MESSAGE_COUNT;
  const newer = await readNewerRows(query, sequence - 1, newerCount);
  const olderCount = PAGE_SIZE - newer.rows.length;
  const older = await readOlderRows(query, sequence, olderCount);
  return {
    rows: [...older.rows, ...newer.rows],
    olderCursor: older.olderCursor,
    newerCursor: newer.newerCursor,
  };
}

async function findCentreSequence(
  query: MessageQuery,
  around: PageRequest['around'],
  firstUnreadSequence: number | null,
): Promise<number | null | undefined> {
  if (around === 'firstUnread') {
    return firstUnreadSequence;
  }
  if (typeof around !== 'string') {
    return around;
  }
  const row = await query.where('id', '=', around).executeTakeFirst();
  return row?.message.sequence;
}

/** A page around a message that does not exist is the latest page. */
async function readRequestedRows(
  query: MessageQuery,
  { beforeSequence, afterSequence, around }: PageRequest,
  page: Pick<MessagePage, 'lastSequence' | 'firstUnreadSequence'>,
): Promise<RowPage> {
  if (afterSequence !== undefined) {
    return readNewerRows(query, afterSequence, PAGE_SIZE);
  }
  const centre = await findCentreSequence(
    query,
    around,
    page.firstUnreadSequence,
  );
  return centre
    ? readRowsAround(query, centre)
    : readOlderRows(query, beforeSequence ?? page.lastSequence + 1, PAGE_SIZE);
}

/** A preview gets its latest messages, whatever position is requested. */
export async function listMessages(
  database: Database,
  viewerId: string,
  request: PageRequest,
): Promise<MessagePage> {
  const { channel } = request;
  const viewer = await getChannelViewer(database, viewerId, channel);
  const { epoch, blockedIds } = viewer;
  const stream = toStream(viewerId, channel);
  const head = await findStreamHead(database, stream);
  if (!head) {
    return {
      messages: [],
      lastSequence: 0,
      epoch,
      olderCursor: null,
      newerCursor: null,
      ...NOTHING_UNREAD,
    };
  }

  const { lastSequence } = head;
  const query = selectMessages(database, stream.kind)
    .where('stream_id', '=', head.id)
    .where('sequence', '<=', lastSequence)
    .where(sql<boolean>`(author_id = any(${blockedIds})) is not true`);
  const isPreview = viewer.level === 'preview';
  const unread = isPreview
    ? NOTHING_UNREAD
    : await getUnreadState(database, viewerId, channel);
  const { rows, ...cursors } = isPreview
    ? await readOlderRows(query, lastSequence + 1, PREVIEW_MESSAGE_COUNT)
    : await readRequestedRows(query, request, { lastSequence, ...unread });
  const messages = await loadMessages(database, stream.kind, rows);
  return {
    messages: messages.map((message) => toViewerMessage(message, viewer)),
    lastSequence,
    epoch,
    olderCursor: isPreview ? null : cursors.olderCursor,
    newerCursor: cursors.newerCursor,
    ...unread,
  };
}

interface MessageLocation {
  channel: Channel;
  /** The book of the room or the group. Null in a conversation. */
  roomBookId: string | null;
  streamKind: Stream['kind'];
  streamId: string;
}

/** Returns undefined for a message in a conversation of other members. */
async function locateMessage(
  database: Database,
  viewerId: string,
  messageId: string,
): Promise<MessageLocation | undefined> {
  const row = await database
    .selectFrom('chat_message')
    .leftJoin('room', 'room.id', 'stream_id')
    .leftJoin('member_conversation', (join) =>
      join
        .onRef('conversation_id', '=', 'stream_id')
        .on('member_id', '=', viewerId),
    )
    .select([
      'kind as streamKind',
      'stream_id as streamId',
      'book_id as roomBookId',
      'other_id as otherId',
    ])
    .where('chat_message.id', '=', messageId)
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }
  const { otherId, ...location } = row;
  if (location.streamKind === 'room') {
    const kind = row.roomBookId === row.streamId ? 'room' : 'group';
    return { ...location, channel: { kind, id: row.streamId } };
  }
  return otherId
    ? { ...location, channel: { kind: 'conversation', id: otherId } }
    : undefined;
}

/** Returns undefined unless the message exists and `viewerId` may read it. */
export async function findVisibleMessage(
  database: Database,
  viewerId: string,
  messageId: string,
): Promise<(Message & MessageLocation) | undefined> {
  const location = await locateMessage(database, viewerId, messageId);
  if (!location) {
    return undefined;
  }
  const { channel, streamKind: kind } = location;
  const viewer = await findChannelViewer(database, viewerId, channel);
  let message: Message | undefined;
  if (viewer?.level === 'full') {
    message = await findViewerMessage(database, viewer, { kind, messageId });
  } else if (viewer) {
    const preview = await listMessages(database, viewerId, { channel });
    message = preview.messages.find(({ id }) => id === messageId);
  }
  return message && { ...message, ...location };
}
