import { sql, type Expression, type RawBuilder } from 'kysely';

/** A member id, or a column that holds one: `sql.ref('member.id')`. */
type MemberIdOperand = string | Expression<unknown>;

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
