import type { StoredBook } from '@book-lovers/core/books/book';
import {
  REACTION_KINDS,
  toMessagePreview,
  type Message,
  type MessagePreview,
  type MessageText,
  type Reaction,
  type ReactionKind,
} from '@book-lovers/core/chat/message';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../../platform/database/database';
import {
  formatTimestamp,
  matchAny,
} from '../../../platform/database/expressions';
import type { Schema } from '../../../platform/database/schema';
import type { ChannelViewer } from '../../access/room-access';
import { isActiveMember } from '../../access/visibility';
import { bookJson, isBookPublic } from '../../books/book-columns';
import { STREAM_TABLES, type Stream } from './stream';

export interface MessageRow extends MessageText {
  revision: number;
  replyToId: string | null;
  bookId: string | null;
  isDeleted: boolean;
}

interface ReactionRow {
  messageId: string;
  kind: ReactionKind;
  memberIds: Set<string>;
}

/** A message with what it refers to, before any viewer's blocks are applied. */
export interface LoadedMessage extends Omit<Message, 'reactions'> {
  reactions: ReactionRow[];
}

/** A `MessageRow` from the query's `chat_message` row. */
export const messageJson = sql<MessageRow>`json_build_object(
  'id', chat_message.id,
  'sequence', chat_message.sequence,
  'author', (
    select json_build_object('id', author.id, 'displayName', author.display_name)
    from member as author
    where author.id = chat_message.author_id
  ),
  'body', chat_message.body,
  'spoilerPercent', chat_message.spoiler_percent,
  'createdAt', ${formatTimestamp('chat_message.created_at')},
  'revision', chat_message.revision,
  'replyToId', chat_message.reply_to_id,
  'bookId', chat_message.card_book_id,
  'isDeleted', chat_message.deleted_sequence is not null
)`;

/** A room hides a suspended member from every viewer. A conversation hides nobody. */
export function isShownIn(
  kind: Stream['kind'],
  memberIdColumn: string,
): RawBuilder<boolean> {
  return kind === 'room' ? isActiveMember(sql.ref(memberIdColumn)) : sql`true`;
}

/** Starts a query of the messages that are neither deleted nor hidden from all. */
export function selectMessages(
  database: Database,
  kind: Stream['kind'],
): SelectQueryBuilder<Schema, 'chat_message', { message: MessageRow }> {
  return database
    .selectFrom('chat_message')
    .select(messageJson.as('message'))
    .where('kind', '=', sql.lit(kind))
    .where('deleted_sequence', 'is', null)
    .where(isShownIn(kind, 'author_id'));
}

async function listQuotes(
  database: Database,
  kind: Stream['kind'],
  messageIds: string[],
): Promise<MessagePreview[]> {
  const rows = await selectMessages(database, kind)
    .where('id', '=', matchAny(messageIds))
    .execute();
  return rows.map(({ message }) => toMessagePreview(message));
}

export async function listPublicBooks(
  database: Database,
  bookIds: string[],
): Promise<StoredBook[]> {
  const rows = await database
    .selectFrom('book')
    .select(bookJson.as('book'))
    .where('id', '=', matchAny(bookIds))
    .where(isBookPublic)
    .execute();
  return rows.map(({ book }) => book);
}

async function listReactions(
  database: Database,
  kind: Stream['kind'],
  messageIds: string[],
): Promise<ReactionRow[]> {
  const { reactionKey } = STREAM_TABLES[kind];
  const rows = await database
    .selectFrom('message_reaction')
    .select([
      sql.ref<string>(reactionKey).as('messageId'),
      'kind',
      sql<string[]>`json_agg(member_id)`.as('memberIds'),
    ])
    .where(reactionKey, '=', matchAny(messageIds))
    .where(isShownIn(kind, 'message_reaction.member_id'))
    .groupBy([reactionKey, 'kind'])
    .execute();
  return rows.map((row) => ({ ...row, memberIds: new Set(row.memberIds) }));
}

/** Adds quotes, books and reactions to `rows`. Plain messages cost no query. */
export async function loadMessages(
  database: Database,
  kind: Stream['kind'],
  rows: MessageRow[],
): Promise<LoadedMessage[]> {
  const quoteIds = rows.flatMap(({ replyToId }) => replyToId ?? []);
  const bookIds = rows.flatMap(({ bookId }) => bookId ?? []);
  const changedIds = rows
    .filter(({ revision, sequence }) => revision > sequence)
    .map(({ id }) => id);
  const quotes =
    quoteIds.length > 0 ? await listQuotes(database, kind, quoteIds) : [];
  const books =
    bookIds.length > 0 ? await listPublicBooks(database, bookIds) : [];
  const reactions =
    changedIds.length > 0
      ? await listReactions(database, kind, changedIds)
      : [];

  return rows.map((row) => ({
    id: row.id,
    sequence: row.sequence,
    revision: row.revision,
    author: row.author,
    body: row.body,
    spoilerPercent: row.spoilerPercent,
    createdAt: row.createdAt,
    replyToId: row.replyToId,
    quote: quotes.find(({ id }) => id === row.replyToId) ?? null,
    book: books.find(({ id }) => id === row.bookId) ?? null,
    reactions: reactions.filter(({ messageId }) => messageId === row.id),
  }));
}

function countReactions(
  rows: ReactionRow[],
  { memberId, blockedIds }: ChannelViewer,
): Reaction[] {
  return REACTION_KINDS.flatMap((kind) =>
    rows.filter((row) => row.kind === kind),
  )
    .map(({ kind, memberIds }) => ({
      kind,
      count:
        memberIds.size - blockedIds.filter((id) => memberIds.has(id)).length,
      isOwn: memberIds.has(memberId),
    }))
    .filter(({ count }) => count > 0);
}

export function isBlockedFor(
  { blockedIds }: ChannelViewer,
  { author }: Pick<Message, 'author'>,
): boolean {
  return author !== null && blockedIds.includes(author.id);
}

/**
 * What `viewer` gets of a message, by HTTP and by socket. A preview gets no
 * quote: its client quotes only from the messages that the preview holds.
 */
export function toViewerMessage(
  message: LoadedMessage,
  viewer: ChannelViewer,
): Message {
  const { quote } = message;
  const isQuoteShown =
    quote && viewer.level === 'full' && !isBlockedFor(viewer, quote);
  return {
    ...message,
    quote: isQuoteShown ? quote : null,
    reactions: countReactions(message.reactions, viewer),
  };
}

/** Does not check that the message is in the viewer's channel or preview. */
export async function findViewerMessage(
  database: Database,
  viewer: ChannelViewer,
  { kind, messageId }: { kind: Stream['kind']; messageId: string },
): Promise<Message | undefined> {
  const row = await selectMessages(database, kind)
    .where('id', '=', messageId)
    .executeTakeFirst();
  if (!row || isBlockedFor(viewer, row.message)) {
    return undefined;
  }
  const [message] = await loadMessages(database, kind, [row.message]);
  return message && toViewerMessage(message, viewer);
}
