import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { TRPCError } from '@trpc/server';
import { sql, type Expression, type NotNull, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/database';

/** A member id, or a column that holds one: `sql.ref('member.id')`. */
type MemberIdOperand = string | Expression<unknown>;

export interface PublicMember extends MemberSummary {
  bio: string | null;
}

/**
 * The SQL condition that `memberId` is not hidden from `viewerId` by a block, a
 * suspension or a missing name. It is true where `memberId` is null.
 */
export function isVisibleTo(
  viewerId: MemberIdOperand,
  memberId: MemberIdOperand,
): RawBuilder<boolean> {
  return sql<boolean>`not exists (
    select from hidden_members(${viewerId}) as hidden_member
    where hidden_member.member_id = ${memberId}
  )`;
}

/** The SQL condition that `memberId` has a name and is not suspended. */
export function isActiveMember(memberId: MemberIdOperand): RawBuilder<boolean> {
  return isVisibleTo(sql`null`, memberId);
}

/** A query for the members whom a block in either direction hides from `viewerId`. */
export function selectBlockedIds(viewerId: string): RawBuilder<string> {
  return sql`
    select blocked from block where blocker = ${viewerId}
    union
    select blocker from block where blocked = ${viewerId}
  `;
}

/** The one error for a missing member and a hidden one. */
export function createMemberNotFoundError(): TRPCError {
  return new TRPCError({
    code: 'NOT_FOUND',
    message: "This member isn't available.",
  });
}

function getMemberWhere(
  database: Database,
  memberId: string,
  condition: Expression<boolean>,
): Promise<PublicMember> {
  return database
    .selectFrom('member')
    .select(['id', 'display_name as displayName', 'bio'])
    .where('id', '=', memberId)
    .where(condition)
    .$narrowType<{ displayName: NotNull }>()
    .executeTakeFirstOrThrow(createMemberNotFoundError);
}

export function getVisibleMember(
  database: Database,
  viewerId: string,
  memberId: string,
): Promise<PublicMember> {
  return getMemberWhere(database, memberId, isVisibleTo(viewerId, memberId));
}

/** Like `getVisibleMember`, but an admin also sees a member with an open report. */
export function getWheelOwner(
  database: Database,
  viewerId: string,
  memberId: string,
): Promise<PublicMember> {
  const isUnderReview = sql`
    display_name is not null
    and exists (select from member as viewer where id = ${viewerId} and is_admin)
    and exists (
      select from report where reported_id = ${memberId} and resolved_at is null
    )
  `;
  return getMemberWhere(
    database,
    memberId,
    sql`(${isVisibleTo(viewerId, memberId)} or (${isUnderReview}))`,
  );
}

/** For moderation only: a hidden member can still be blocked, reported or restored. */
export function getNamedMember(
  database: Database,
  memberId: string,
): Promise<PublicMember> {
  return getMemberWhere(database, memberId, sql`display_name is not null`);
}
