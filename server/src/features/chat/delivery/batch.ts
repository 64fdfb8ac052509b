import type { ChannelChanges } from '@book-lovers/core/chat/socket-protocol';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { withPreparedStatements } from '../../../platform/database/prepared-statements';
import {
  PREVIEW_MESSAGE_COUNT,
  type AccessLevel,
  type ChannelViewer,
} from '../../access/room-access';
import {
  isBlockedFor,
  isShownIn,
  loadMessages,
  messageJson,
  toViewerMessage,
  type LoadedMessage,
  type MessageRow,
} from '../messages/message-query';
import {
  selectStreamHead,
  type Stream,
  type StreamHead,
} from '../messages/stream';

/** How far behind a cursor may be. A client further behind reloads instead. */
const MAX_CURSOR_LAG: Record<AccessLevel, number> = {
  full: 500,
  preview: PREVIEW_MESSAGE_COUNT,
};

/** The recent changes of a stream, read once for all of its subscribers. */
export interface Batch {
  lastSequence: number;
  resetSequence: number;
  messages: LoadedMessage[];
  deletions: Pick<MessageRow, 'id' | 'revision'>[];
  /** Who wrote or is quoted in `messages`. */
  authorIds: Set<string | undefined>;
  /** Who has reacted to any of `messages`. */
  reactorIds: Set<string>;
}

export async function readBatch(
  database: Database,
  stream: Stream,
  oldestCursor: number,
): Promise<Batch> {
  // One statement, so that no row has a revision past `lastSequence`.
  const result = await sql<StreamHead & { rows: MessageRow[] | null }>`
    select head.*, (
      select json_agg(${messageJson} order by sequence)
      from chat_message
      where kind = ${sql.lit(stream.kind)}
        and stream_id = head.id
        and revision > greatest(${oldestCursor}, "lastSequence" - ${MAX_CURSOR_LAG.full})
        and revision <= "lastSequence"
        and ${isShownIn(stream.kind, 'author_id')}
    ) as rows
    from (${selectStreamHead(stream)}) as head
  `.execute(withPreparedStatements(database));
  const [head] = result.rows;
  const rows = head?.rows ?? [];
  const liveRows = rows.filter(({ isDeleted }) => !isDeleted);
  const messages = await loadMessages(database, stream.kind, liveRows);
  const reactions = messages.flatMap((message) => message.reactions);
  return {
    lastSequence: head?.lastSequence ?? 0,
    resetSequence: head?.resetSequence ?? 0,
    messages,
    deletions: rows.filter(({ isDeleted }) => isDeleted),
    authorIds: new Set(
      messages.flatMap(({ author, quote }) => [author?.id, quote?.author?.id]),
    ),
    reactorIds: new Set(reactions.flatMap(({ memberIds }) => [...memberIds])),
  };
}

export function canCatchUp(
  batch: Batch,
  cursor: number,
  level: AccessLevel,
): boolean {
  const lag = batch.lastSequence - cursor;
  if (cursor < batch.resetSequence || lag < 0 || lag > MAX_CURSOR_LAG[level]) {
    return false;
  }
  // A reaction may be to a message that is older than the preview.
  return (
    level === 'full' ||
    batch.messages.every(
      ({ sequence, revision }) => sequence > cursor || revision <= cursor,
    )
  );
}

/** Viewers with the same key get the same changes from the same cursor. */
export function getViewKey(batch: Batch, viewer: ChannelViewer): string {
  const { authorIds, reactorIds } = batch;
  const isViewPersonal =
    reactorIds.has(viewer.memberId) ||
    viewer.blockedIds.some((id) => authorIds.has(id) || reactorIds.has(id));
  return isViewPersonal ? viewer.memberId : viewer.level;
}

export function selectChanges(
  { messages, deletions, lastSequence }: Batch,
  afterSequence: number,
  viewer: ChannelViewer,
): ChannelChanges {
  return {
    afterSequence,
    lastSequence,
    messages: messages
      .filter(({ revision }) => revision > afterSequence)
      .filter((message) => !isBlockedFor(viewer, message))
      .map((message) => toViewerMessage(message, viewer)),
    deletedIds: deletions
      .filter(({ revision }) => revision > afterSequence)
      .map(({ id }) => id),
  };
}
