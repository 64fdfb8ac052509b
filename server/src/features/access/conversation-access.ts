import { MIN_SHARED_BOOKS_TO_MESSAGE } from '@book-lovers/core/limits';
import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../platform/database/database';
import { matchAny } from '../../platform/database/expressions';
import { createMemberNotFoundError, isVisibleTo } from './visibility';

export interface ConversationAccess {
  member: MemberSummary;
  /** False after a block or a suspension, when only the old messages remain. */
  isMemberVisible: boolean;
  /** Why sending is off, in the member's words. Null when it is allowed. */
  refusal: string | null;
}

interface Relationship extends MemberSummary {
  isVisible: boolean;
  hasConversation: boolean;
  allowsNewConversations: boolean;
  sharedBookCount: number;
}

function listRelationships(
  database: Database,
  viewerId: string,
  otherIds: string[],
): Promise<Relationship[]> {
  const otherId = sql.ref('member.id');
  return database
    .selectFrom('member')
    .select([
      'id',
      'display_name as displayName',
      'allows_new_conversations as allowsNewConversations',
      isVisibleTo(viewerId, otherId).as('isVisible'),
      sql<boolean>`exists (
        select from member_conversation
        where member_id = ${viewerId} and other_id = ${otherId}
      )`.as('hasConversation'),
      sql<number>`(
        select count(*) from (
          select from shared_books(${viewerId}, ${otherId})
          limit ${MIN_SHARED_BOOKS_TO_MESSAGE}
        ) as shared_book
      )`.as('sharedBookCount'),
    ])
    .where('id', '=', matchAny(otherIds))
    .where('id', '<>', viewerId)
    .where('display_name', 'is not', null)
    .$narrowType<{ displayName: NotNull }>()
    .execute();
}

function getRefusal(relationship: Relationship): string | null {
  const { displayName, sharedBookCount } = relationship;
  if (!relationship.isVisible) {
    // One wording for a block in either direction and for a suspension.
    return 'This conversation is closed. You can still read it.';
  }
  if (sharedBookCount < MIN_SHARED_BOOKS_TO_MESSAGE) {
    return `You can message ${displayName} when you share two books that you've both read or are reading. You share ${sharedBookCount === 0 ? 'none' : 'one'} now.`;
  }
  if (!relationship.hasConversation && !relationship.allowsNewConversations) {
    return `${displayName} isn't taking new conversations.`;
  }
  return null;
}

/** Returns those of `otherIds` whom the viewer may message, in any order. */
export async function listMessageableMembers(
  database: Database,
  viewerId: string,
  otherIds: string[],
): Promise<MemberSummary[]> {
  const relationships = await listRelationships(database, viewerId, otherIds);
  return relationships
    .filter((relationship) => getRefusal(relationship) === null)
    .map(({ id, displayName }) => ({ id, displayName }));
}

export async function getConversationAccess(
  database: Database,
  viewerId: string,
  otherId: string,
): Promise<ConversationAccess> {
  const [relationship] = await listRelationships(database, viewerId, [otherId]);
  if (
    !relationship ||
    !(relationship.isVisible || relationship.hasConversation)
  ) {
    throw createMemberNotFoundError();
  }
  return {
    member: { id: relationship.id, displayName: relationship.displayName },
    isMemberVisible: relationship.isVisible,
    refusal: getRefusal(relationship),
  };
}
