import type { Channel } from '@book-lovers/core/chat/channel';
import type { Generated } from 'kysely';

interface RoomTable {
  /** The book's id. */
  id: string;
  /** Advanced by each message and each deletion. */
  last_sequence: Generated<number>;
  /** A client whose cursor is below this must reload instead of catching up. */
  reset_sequence: Generated<number>;
}

interface ConversationTable {
  id: Generated<string>;
  member_a: string;
  member_b: string;
  started_by: string;
  last_sequence: Generated<number>;
  created_at: Date;
}

interface MessageColumns {
  id: string;
  sequence: number;
  /** The counter's value at deletion. The row stays, with an empty body. */
  deleted_sequence: number | null;
  body: string;
  created_at: Date;
}

interface RoomMessageTable extends MessageColumns {
  book_id: string;
  member_id: string | null;
  spoiler_level: Generated<number>;
}

interface DirectMessageTable extends MessageColumns {
  conversation_id: string;
  sender_id: string;
  read_at: Date | null;
}

interface RoomReadMarkerTable {
  member_id: string;
  book_id: string;
  last_read_sequence: number;
}

interface ChatMessageView extends MessageColumns {
  kind: Channel['kind'];
  /** The id of the room or the conversation. */
  stream_id: string;
  author_id: string | null;
  spoiler_level: number;
}

interface ThreadView {
  conversation_id: string;
  member_id: string;
  other_id: string;
}

export interface ChatTables {
  room: RoomTable;
  room_message: RoomMessageTable;
  room_read_marker: RoomReadMarkerTable;
  conversation: ConversationTable;
  direct_message: DirectMessageTable;
  chat_message: ChatMessageView;
  thread: ThreadView;
}
