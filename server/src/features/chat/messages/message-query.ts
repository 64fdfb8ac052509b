import type { Message, MessagePreview } from '@book-lovers/core/chat/message';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { formatTimestamp } from '../../../platform/database/expressions';
import type { Schema } from '../../../platform/database/schema';

const MAX_EXCERPT_LENGTH = 140;

/** A `Message` from the query's `chat_message` row. */
export const messageJson = sql<Message>`json_build_object(
  'id', chat_message.id,
  'sequence', chat_message.sequence,
  'author', (
    select json_build_object('id', author.id, 'displayName', author.display_name)
    from member as author
    where author.id = chat_message.author_id
  ),
  'body', chat_message.body,
  'spoilerLevel', chat_message.spoiler_level,
  'createdAt', ${formatTimestamp('chat_message.created_at')}
)`;

/** Starts a query of the messages that are not deleted. */
export function selectMessages(
  database: Database,
): SelectQueryBuilder<Schema, 'chat_message', { message: Message }> {
  return database
    .selectFrom('chat_message')
    .select(messageJson.as('message'))
    .where('deleted_sequence', 'is', null);
}

export function toMessagePreview({ body, ...fields }: Message): MessagePreview {
  const codePoints = Array.from(body.replace(/\s+/g, ' '));
  return {
    ...fields,
    excerpt: codePoints.slice(0, MAX_EXCERPT_LENGTH).join(''),
  };
}
