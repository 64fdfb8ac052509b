import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../platform/database/database';
import type { Schema } from '../../platform/database/schema';
import { isVisibleTo } from './visibility';

interface ReaderFilter {
  viewerId: string;
  bookId: string;
  states: readonly Schema['public_entry']['state'][];
}

interface BookReaders {
  count: number;
  members: MemberSummary[];
}

function selectReaders(
  database: Database,
  { viewerId, bookId, states }: ReaderFilter,
): SelectQueryBuilder<Schema, 'public_entry', object> {
  return database
    .selectFrom('public_entry')
    .where('book_id', '=', bookId)
    .where('state', 'in', states)
    .where('member_id', '<>', viewerId)
    .where(isVisibleTo(viewerId, sql.ref('public_entry.member_id')));
}

async function countReaders(
  database: Database,
  filter: ReaderFilter,
): Promise<number> {
  const { count } = await selectReaders(database, filter)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** Lists the readers that the viewer may see, current ones first, without the viewer. */
export async function listBookReaders(
  database: Database,
  { limit, ...filter }: ReaderFilter & { limit: number },
): Promise<BookReaders> {
  // The limit precedes the join, so only `limit` member rows are read.
  const firstReaders = selectReaders(database, filter)
    .select(['member_id', 'state'])
    .orderBy('state')
    .orderBy('member_id')
    .limit(limit);
  const [count, members] = await Promise.all([
    countReaders(database, filter),
    database
      .selectFrom(firstReaders.as('reader'))
      .innerJoin('member', 'member.id', 'reader.member_id')
      .select(['member.id', 'member.display_name as displayName'])
      .orderBy('reader.state')
      .orderBy('member.id')
      .$narrowType<{ displayName: NotNull }>()
      .execute(),
  ]);
  return { count, members };
}
