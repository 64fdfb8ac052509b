import type { ListedMember } from '@book-lovers/core/activity/following';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../platform/database/database';
import type { Schema } from '../../platform/database/schema';
import { isVisibleTo } from '../access/visibility';

/** Selects the other members whom `viewerId` may see. */
export function selectListedMembers(
  database: Database,
  viewerId: string,
): SelectQueryBuilder<Schema, 'member', ListedMember> {
  return database
    .selectFrom('member')
    .select([
      'id',
      'display_name as displayName',
      'bio',
      'is_discoverable as canFollow',
    ])
    .where('id', '<>', viewerId)
    .where(isVisibleTo(viewerId, sql.ref('member.id')))
    .$narrowType<{ displayName: NotNull }>();
}
