import type { Match } from '@book-lovers/core/people/match';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { isVisibleTo } from '../../access/visibility';
import { bookJson } from '../../books/book-columns';
import { COVERS_PER_MATCH } from './list-matches';

const MAX_READER_COUNT = 10;

/**
 * The newest discoverable members who have read something, less any who share a
 * book with the viewer. They fill an empty People list.
 */
export async function listOtherReaders(
  database: Database,
  viewerId: string,
): Promise<Match[]> {
  const { rows } = await sql<Match>`
    select
      json_build_object('id', id, 'displayName', display_name) as member,
      0 as "sharedCount",
      to_json(array(
        select ${bookJson}
        from (
          select book_id, moved_at
          from public_entry
          join shareable_entry using (member_id, book_id)
          where member_id = member.id
          order by moved_at desc, book_id
          limit ${COVERS_PER_MATCH}
        ) as latest
        join book on book.id = book_id
        order by moved_at desc, book_id
      )) as books,
      null as reason
    from (
      select id, display_name, created_at
      from member
      where id <> ${viewerId}
        and is_discoverable
        and ${isVisibleTo(viewerId, sql.ref('member.id'))}
        -- A scalar subquery, because the planner may run EXISTS by hashing every entry.
        and (select true from shareable_entry where member_id = member.id limit 1)
      order by created_at desc, id
      limit ${MAX_READER_COUNT}
    ) as member
    where (select true from shared_books(${viewerId}, member.id) limit 1) is null
    order by created_at desc, id
  `.execute(database);
  return rows;
}
