import { sql, type RawBuilder } from 'kysely';
import { isVisibleTo } from '../../access/visibility';
import { getIndex } from '../index/packed-entry';
import { scoreTaste } from '../matches/score-members';
import type { Viewer } from '../index/viewer';

/** A book's other holders follow these in the order of their ids. */
const CLOSE_MEMBER_COUNT = 300;

/** A `Reader` from a `ranked` row of `selectRankedEntries`. */
export const READER_JSON = sql`json_build_object(
  'id', ranked.member_id,
  'displayName', (select display_name from member where id = ranked.member_id),
  'isFollowed', ranked.is_followed
)`;

export const RANK_ORDER = sql`is_followed desc, taste_rank, member_id`;

/** The CTE `familiar`: the members whom the viewer follows, or is closest to in taste. */
export function defineFamiliarMembers(viewer: Viewer): RawBuilder<unknown> {
  const scores = scoreTaste(
    viewer,
    viewer.getMaxScannedReaderCount(viewer.library.map(getIndex)),
  );
  const closeIds = viewer
    .selectMembers(scores, { limit: CLOSE_MEMBER_COUNT })
    .map((memberIndex) => viewer.index.members.getId(memberIndex));
  return sql`familiar as materialized (
    select member_id, followed.member_id is not null as is_followed, taste_rank
    from unnest(${closeIds}::uuid[]) with ordinality as close (member_id, taste_rank)
    full join followed_members(${viewer.id}) as followed using (member_id)
  )`;
}

/** The `public_entry` rows of other, visible members that meet `condition`. */
export function selectVisibleEntries(
  viewerId: string,
  condition: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`(
    select member_id
    from public_entry
    where ${condition}
      and member_id <> ${viewerId}
      and ${isVisibleTo(viewerId, sql.ref('public_entry.member_id'))}
  )`;
}

/**
 * The first `limit` of `entries` in RANK_ORDER. The two branches keep the cost
 * independent of the number of entries. Requires `defineFamiliarMembers`.
 */
export function selectRankedEntries(
  entries: RawBuilder<unknown>,
  limit: number,
): RawBuilder<unknown> {
  return sql`(
    select member_id, is_followed, taste_rank
    from familiar join ${entries} as entry using (member_id)
    union all (
      select member_id, false, null
      from ${entries} as entry
      where member_id not in (select member_id from familiar)
      order by member_id
      limit ${limit}
    )
    order by ${RANK_ORDER}
    limit ${limit}
  )`;
}
