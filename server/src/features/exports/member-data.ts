import { arrangeOwnWheel } from '@book-lovers/core/wheel/arrange-wheel';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/database';
import { listWheelEntries } from '../wheel/read-entries';

type SectionReader = (database: Database, memberId: string) => Promise<unknown>;

/** The top-level keys of the export. Other members appear by name only. */
const SECTION_READERS: Record<string, SectionReader> = {
  profile: (database, memberId) =>
    database
      .selectFrom('member')
      .leftJoin('member as inviter', 'inviter.id', 'member.invited_by')
      .select([
        'member.id',
        'member.email',
        'member.display_name as displayName',
        'member.bio',
        'member.invite_code as inviteCode',
        'inviter.display_name as invitedBy',
        'member.digest_enabled as isDigestEnabled',
        'member.digest_freq as digestFrequency',
        'member.allows_new_conversations as allowsNewConversations',
        'member.is_admin as isAdmin',
        'member.created_at as createdAt',
      ])
      .where('member.id', '=', memberId)
      .executeTakeFirst(),

  async wheel(database, memberId) {
    const entries = await listWheelEntries(database, memberId);
    const { pile, reading, shelf } = arrangeOwnWheel(entries);
    return { pile, reading, shelf };
  },

  shelfEvents: (database, memberId) =>
    database
      .selectFrom('shelf_event')
      .innerJoin('book', 'book.id', 'shelf_event.book_id')
      .select(['book.title', 'created_at as createdAt'])
      .where('member_id', '=', memberId)
      .orderBy('shelf_event.id')
      .execute(),

  roomMessages: (database, memberId) =>
    database
      .selectFrom('room_message')
      .innerJoin('book', 'book.id', 'room_message.book_id')
      .select([
        'book.title as room',
        'body',
        'spoiler_level as spoilerLevel',
        'created_at as createdAt',
      ])
      .where('member_id', '=', memberId)
      .where('deleted_sequence', 'is', null)
      .orderBy('created_at')
      .execute(),

  directMessages: (database, memberId) =>
    database
      .selectFrom('thread')
      .innerJoin(
        'direct_message as message',
        'message.conversation_id',
        'thread.conversation_id',
      )
      .innerJoin('member as other', 'other.id', 'thread.other_id')
      .select((builder) => [
        'other.display_name as conversationWith',
        builder('message.sender_id', '=', memberId).as('isSentByMe'),
        'message.body',
        'message.created_at as createdAt',
      ])
      .where('thread.member_id', '=', memberId)
      .where('message.deleted_sequence', 'is', null)
      .orderBy('message.conversation_id')
      .orderBy('message.sequence')
      .execute(),

  blockedMembers: (database, memberId) =>
    database
      .selectFrom('block')
      .innerJoin('member', 'member.id', 'block.blocked')
      .select('display_name as displayName')
      .where('blocker', '=', memberId)
      .orderBy('display_name')
      .execute(),

  reports: (database, memberId) =>
    database
      .selectFrom('report')
      .leftJoin('member', 'member.id', 'report.reported_id')
      .select([
        'member.display_name as reportedMember',
        'subject',
        'reason',
        'details',
        'report.created_at as createdAt',
      ])
      .where('reporter_id', '=', memberId)
      .orderBy('report.id')
      .execute(),

  feedback: (database, memberId) =>
    database
      .selectFrom('feedback')
      .select(['body', 'created_at as createdAt'])
      .where('member_id', '=', memberId)
      .orderBy('id')
      .execute(),

  imports: (database, memberId) =>
    database
      .selectFrom('import_job')
      .select([
        'file_name as fileName',
        'rows as rowCount',
        'imported as addedCount',
        'removed_count as removedCount',
        'created_at as createdAt',
      ])
      .where('member_id', '=', memberId)
      .orderBy('created_at')
      .execute(),
};

/** Returns a member's data, read from one snapshot, as an indented JSON document. */
export async function exportMemberData(
  { database, clock }: ServerContext,
  memberId: string,
): Promise<string> {
  const data: Record<string, unknown> = { exportedAt: clock.now() };
  await database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      for (const [name, readSection] of Object.entries(SECTION_READERS)) {
        data[name] = await readSection(transaction, memberId);
      }
    });
  return JSON.stringify(data, null, 2);
}
