import { sql } from 'kysely';
import {
  readKeysetPage,
  type MemberPageReader,
} from '../../platform/database/keyset-page';
import { isBookPublic, ownBookJson } from '../books/book-columns';

/** Other members appear by name only. */
export const EXPORT_QUERIES: Record<string, MemberPageReader> = {
  profile: (database, memberId, position) =>
    readKeysetPage(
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
      ['member.id'],
      position,
    ),

  removedEntries: (database, memberId, position) =>
    readKeysetPage(
      database
        .selectFrom('removed_entry')
        .select(['entry', 'removed_at as removedAt'])
        .where('member_id', '=', memberId),
      ['removed_at', 'id'],
      position,
    ),

  shelfEvents: (database, memberId, position) =>
    readKeysetPage(
      database
        .selectFrom('shelf_event as event')
        .innerJoin('book', 'book.id', 'event.book_id')
        .innerJoin('wheel_entry', 'wheel_entry.book_id', 'event.book_id')
        .select([
          sql`${ownBookJson} ->> 'title'`.as('title'),
          'event.created_at as createdAt',
        ])
        .where('event.member_id', '=', memberId)
        .where('wheel_entry.member_id', '=', memberId),
      ['event.id'],
      position,
    ),

  following: (database, memberId, position) =>
    readKeysetPage(
      database
        .selectFrom('follow')
        .innerJoin('member', 'member.id', 'follow.followed_id')
        .select([
          'display_name as displayName',
          'follow.created_at as createdAt',
        ])
        .where('follower_id', '=', memberId)
        .where(
          'followed_id',
          'in',
          sql<string>`(select member_id from followed_members(${memberId}))`,
        ),
      ['display_name'],
      position,
    ),

  dismissedSuggestions: (database, memberId, position) =>
    readKeysetPage(
      database
        .selectFrom('dismissed_suggestion')
        .innerJoin('book', 'book.id', 'book_id')
        .select(['title', 'authors'])
        .where('member_id', '=', memberId)
        .where(isBookPublic),
      ['book_id'],
      position,
    ),

  blockedMembers: (database, memberId, position) =>
    readKeysetPage(
      database
        .selectFrom('block')
        .innerJoin('member', 'member.id', 'block.blocked')
        .select('display_name as displayName')
        .where('blocker', '=', memberId),
      ['display_name'],
      position,
    ),

  reports: (database, memberId, position) =>
    readKeysetPage(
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
        .where('reporter_id', '=', memberId),
      ['report.id'],
      position,
    ),

  feedback: (database, memberId, position) =>
    readKeysetPage(
      database
        .selectFrom('feedback')
        .select(['body', 'created_at as createdAt'])
        .where('member_id', '=', memberId),
      ['id'],
      position,
    ),

  imports: (database, memberId, position) =>
    readKeysetPage(
      database
        .selectFrom('import_job')
        .select([
          'file_name as fileName',
          'rows as rowCount',
          'imported as addedCount',
          'removed_count as removedCount',
          'created_at as createdAt',
        ])
        .where('member_id', '=', memberId),
      ['created_at', 'id'],
      position,
    ),
};
