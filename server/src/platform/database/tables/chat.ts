import type { ReactionKind } from '@book-lovers/core/chat/message';
import type { CalendarDate } from '@book-lovers/core/dates/calendar-date';
import type { Generated, GeneratedAlways } from 'kysely';

interface RoomTable {
  /** Equal to `book_id` for a book's own room. Otherwise a reading group's id. */
  id: string;
  book_id: string;
  /** Advanced by each message, reaction and deletion. */
  last_sequence: Generated<number>;
  /** A client whose cursor is below this must reload instead of catching up. */
  reset_sequence: Generated<number>;
}

interface ReadingGroupTable {
  id: string;
  created_by: string | null;
  request_id: string;
  starts_on: CalendarDate | null;
  finishes_on: CalendarDate | null;
  created_at: Date;
}

interface GroupMemberTable {
  group_id: string;
  member_id: string;
  /** `left` also stands for a declined invitation and a removal. */
  status: 'invited' | 'joined' | 'left';
  invited_by: string | null;
  invited_at: Date;
  /** Null unless joined. The lowest is the group's host. */
  join_order: number | null;
  reveals_private_book: Generated<boolean>;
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
  /** The counter's value at deletion. The row stays, without its content. */
  deleted_sequence: number | null;
  /** The highest of the row's sequences. */
  revision: GeneratedAlways<number>;
  body: string;
  spoiler_percent: Generated<number>;
  reply_to_id: string | null;
  card_book_id: string | null;
  created_at: Date;
}

interface MessageTable extends MessageColumns {
  /** The counter's value when its reactions last changed. */
  reaction_sequence: number | null;
}

interface RoomMessageTable extends MessageTable {
  room_id: string;
  book_id: string;
  member_id: string | null;
  /** The author of `reply_to_id`, unless that is `member_id`. */
  reply_to_member_id: string | null;
}

interface DirectMessageTable extends MessageTable {
  conversation_id: string;
  sender_id: string;
  read_at: Date | null;
}

/** Exactly one of the two message ids is set. */
interface MessageReactionTable {
  room_message_id: string | null;
  direct_message_id: string | null;
  member_id: string;
  kind: ReactionKind;
}

interface DiscardedMessageTable {
  member_id: string;
  id: string;
  created_at: Date;
}

interface RoomMuteTable {
  member_id: string;
  room_id: string;
}

interface RoomReadMarkerTable extends RoomMuteTable {
  last_read_sequence: number;
}

interface ChatMessageView extends MessageColumns {
  /** The table that `stream_id` refers to. */
  kind: 'room' | 'conversation';
  stream_id: string;
  author_id: string | null;
}

interface MemberConversationView {
  conversation_id: string;
  member_id: string;
  other_id: string;
}

export interface ChatTables {
  room: RoomTable;
  room_message: RoomMessageTable;
  room_read_marker: RoomReadMarkerTable;
  room_mute: RoomMuteTable;
  reading_group: ReadingGroupTable;
  group_member: GroupMemberTable;
  conversation: ConversationTable;
  direct_message: DirectMessageTable;
  message_reaction: MessageReactionTable;
  discarded_message: DiscardedMessageTable;
  chat_message: ChatMessageView;
  member_conversation: MemberConversationView;
}
