import type { Message } from '@book-lovers/core/chat/message';
import type { ChannelChanges } from '@book-lovers/core/chat/socket-protocol';
import type { Database } from '../../../platform/database/database';
import { messageJson } from '../messages/message-query';
import {
  PREVIEW_MESSAGE_COUNT,
  type AccessLevel,
} from '../../access/room-access';
import { findStreamHead, type Stream } from '../messages/stream';

/** How far behind a cursor may be. A client further behind reloads instead. */
const MAX_CURSOR_LAG: Record<AccessLevel, number> = {
  full: 500,
  preview: PREVIEW_MESSAGE_COUNT,
};

/** The recent changes of a stream, read once for all of its subscribers. */
export interface Batch {
  lastSequence: number;
  resetSequence: number;
  rows: { message: Message; deletedSequence: number | null }[];
}

export async function readBatch(
  database: Database,
  stream: Stream,
  oldestCursor: number,
): Promise<Batch> {
  const head = await findStreamHead(database, stream);
  if (!head) {
    return { lastSequence: 0, resetSequence: 0, rows: [] };
  }
  const { lastSequence, resetSequence } = head;
  const firstSequence =
    Math.max(oldestCursor, lastSequence - MAX_CURSOR_LAG.full) + 1;
  if (firstSequence > lastSequence) {
    return { lastSequence, resetSequence, rows: [] };
  }
  const rows = await database
    .selectFrom('chat_message')
    .select([messageJson.as('message'), 'deleted_sequence as deletedSequence'])
    .where('kind', '=', stream.kind)
    .where('stream_id', '=', head.id)
    .where((builder) =>
      builder.or([
        builder.between('sequence', firstSequence, lastSequence),
        builder.between('deleted_sequence', firstSequence, lastSequence),
      ]),
    )
    .orderBy('sequence')
    .execute();
  return { lastSequence, resetSequence, rows };
}

/** A cursor ahead of the counter comes from before a database restore. */
export function canCatchUp(
  batch: Batch,
  cursor: number,
  level: AccessLevel,
): boolean {
  const lag = batch.lastSequence - cursor;
  return (
    cursor >= batch.resetSequence && lag >= 0 && lag <= MAX_CURSOR_LAG[level]
  );
}

export function listAuthorIds({ rows }: Batch): string[] {
  return [...new Set(rows.flatMap(({ message }) => message.author?.id ?? []))];
}

export function selectChanges(
  { rows, lastSequence }: Batch,
  afterSequence: number,
  hiddenAuthorIds: string[],
): ChannelChanges {
  const changes: ChannelChanges = {
    afterSequence,
    lastSequence,
    messages: [],
    deletedIds: [],
  };
  for (const { message, deletedSequence } of rows) {
    const isNew = (deletedSequence ?? message.sequence) > afterSequence;
    const isHidden = hiddenAuthorIds.some((id) => id === message.author?.id);
    if (isNew && deletedSequence !== null) {
      changes.deletedIds.push(message.id);
    } else if (isNew && !isHidden) {
      changes.messages.push(message);
    }
  }
  return changes;
}
