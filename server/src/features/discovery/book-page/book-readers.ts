import type {
  BookReaders,
  Opinion,
  OpinionPage,
  OpinionQuery,
  PublicState,
} from '@book-lovers/core/discovery/book-page';
import { MIN_SHARED_BOOKS_TO_MESSAGE } from '@book-lovers/core/limits';
import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { getConversationAccess } from '../../access/conversation-access';
import { listSharedBooks } from '../matches/shared-books';
import type { Viewer } from '../index/viewer';
import {
  defineFamiliarMembers,
  RANK_ORDER,
  READER_JSON,
  selectRankedEntries,
  selectVisibleEntries,
} from './ranked-entries';

const LISTED_READER_COUNT = 8;
const OPINION_PAGE_SIZE = 10;
const MAX_COMPANION_COUNT = 5;

function selectReaderGroup(
  viewerId: string,
  bookId: string,
  state: PublicState,
): RawBuilder<unknown> {
  const entries = selectVisibleEntries(
    viewerId,
    sql`book_id = ${bookId} and state = ${state}`,
  );
  return sql`json_build_object(
    'count', (select count(*) from ${entries} as entry),
    'members', array(
      select ${READER_JSON}
      from ${selectRankedEntries(entries, LISTED_READER_COUNT)} as ranked
      order by ${RANK_ORDER}
    )
  ) as ${sql.id(state)}`;
}

export function listReaders(
  database: Database,
  viewer: Viewer,
  bookId: string,
): Promise<BookReaders> {
  const groups = sql<BookReaders>`(
    with ${defineFamiliarMembers(viewer)}
    select
      ${selectReaderGroup(viewer.id, bookId, 'reading')},
      ${selectReaderGroup(viewer.id, bookId, 'shelf')},
      ${selectReaderGroup(viewer.id, bookId, 'pile')}
  )`;
  return database
    .selectFrom(groups.as('groups'))
    .selectAll()
    .executeTakeFirstOrThrow();
}

export async function listOpinions(
  database: Database,
  viewer: Viewer,
  { bookId, cursor }: OpinionQuery,
): Promise<OpinionPage> {
  const offset = cursor ?? 0;
  const nextOffset = offset + OPINION_PAGE_SIZE;
  const entries = selectVisibleEntries(
    viewer.id,
    sql`book_id = ${bookId} and has_opinion`,
  );
  const { rows } = await sql<Opinion>`
    with ${defineFamiliarMembers(viewer)}
    select
      ${READER_JSON} as member,
      state, rating, note, review, is_review_spoiler as "isReviewSpoiler"
    from ${selectRankedEntries(entries, nextOffset + 1)} as ranked
    join public_entry using (member_id)
    where book_id = ${bookId}
    order by ${RANK_ORDER}
    offset ${offset}
  `.execute(database);
  return {
    items: rows.slice(0, OPINION_PAGE_SIZE),
    nextCursor: rows.length > OPINION_PAGE_SIZE ? nextOffset : null,
  };
}

/** Familiar members who have the book on their pile, and whom the viewer may message. */
export async function listCloseWanters(
  database: Database,
  viewer: Viewer,
  bookId: string,
): Promise<MemberSummary[]> {
  const entries = selectVisibleEntries(
    viewer.id,
    sql`book_id = ${bookId} and state = 'pile'`,
  );
  const { rows } = await sql<{ member_id: string }>`
    with ${defineFamiliarMembers(viewer)}
    select member_id
    from familiar join ${entries} as entry using (member_id)
    order by ${RANK_ORDER}
  `.execute(database);

  const members: MemberSummary[] = [];
  for (const { member_id: memberId } of rows) {
    if (members.length === MAX_COMPANION_COUNT) {
      break;
    }
    // The index rules most candidates out without a query.
    const memberIndex = viewer.index.members.getIndex(memberId);
    const sharedCount = listSharedBooks(viewer, memberIndex).length;
    if (sharedCount >= MIN_SHARED_BOOKS_TO_MESSAGE) {
      const access = await getConversationAccess(database, viewer.id, memberId);
      if (access.refusal === null) {
        members.push(access.member);
      }
    }
  }
  return members;
}
