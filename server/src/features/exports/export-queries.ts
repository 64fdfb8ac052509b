import { sql, type Expression } from 'kysely';
import type { Database } from '../../platform/database/database';
import { isBookPublic, ownBookJson } from '../books/book-columns';

/** Its rows must be in a total order, because they are read by offset. */
export type ExportQuery = (
  database: Database,
  memberId: string,
) => Expression<unknown>;

/** Other members appear by name only. */
export const EXPORT_QUERIES: Record<string, ExportQuery> = {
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
        'member.shows_ratings as showsRatings',
        'member.is_discoverable as isDiscoverable',
        'member.terms_accepted_at as termsAcceptedAt',
        'member.is_admin as isAdmin',
        'member.created_at as createdAt',
      ])
      .where('member.id', '=', memberId),

  removedEntries: (database, memberId) =>
    database
      .selectFrom('removed_entry')
      .select(['entry', 'removed_at as removedAt'])
      .where('member_id', '=', memberId)
      .orderBy('removed_at')
      .orderBy('id'),

  shelfEvents: (database, memberId) =>
    database
      .selectFrom('shelf_event as event')
      .innerJoin('book', 'book.id', 'event.book_id')
      .innerJoin('wheel_entry', 'wheel_entry.book_id', 'event.book_id')
      .select([
        sql`${ownBookJson} ->> 'title'`.as('title'),
        'event.created_at as createdAt',
      ])
      .where('event.member_id', '=', memberId)
      .where('wheel_entry.member_id', '=', memberId)
      .orderBy('event.id'),

  following: (database, memberId) =>
    database
      .selectFrom('follow')
      .innerJoin('member', 'member.id', 'follow.followed_id')
      .select(['display_name as displayName', 'follow.created_at as createdAt'])
      .where('follower_id', '=', memberId)
      .where(
        'followed_id',
        'in',
        sql<string>`(select member_id from followed_members(${memberId}))`,
      )
      .orderBy('display_name'),

  dismissedSuggestions: (database, memberId) =>
    database
      .selectFrom('dismissed_suggestion')
      .innerJoin('book', 'book.id', 'book_id')
      .select(['title', 'authors'])
      .where('member_id', '=', memberId)
      .where(isBookPublic)
      .orderBy('book_id'),

  blockedMembers: (database, memberId) =>
    database
      .selectFrom('block')
      .innerJoin('member', 'member.id', 'block.blocked')
      .select('display_name as displayName')
      .where('blocker', '=', memberId)
      .orderBy('display_name'),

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
      .orderBy('report.id'),

  feedback: (database, memberId) =>
    database
      .selectFrom('feedback')
      .select(['body', 'created_at as createdAt'])
      .where('member_id', '=', memberId)
      .orderBy('id'),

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
      .orderBy('id'),
};
