import type { StoredBook } from '@book-lovers/core/books/book';
import { toLocalDate } from '@book-lovers/core/dates/calendar-date';
import { PREVIEW_ENTRY_COUNT } from '@book-lovers/core/people/member-summary';
import { ENTRY_POLICY } from '@book-lovers/core/wheel/entry-policy';
import type { PublicEntry } from '@book-lovers/core/wheel/wheel-entry';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/database';
import { matchAny } from '../../platform/database/expressions';
import { getWheelOwner, type PublicMember } from '../access/visibility';
import { bookJson } from '../books/book-columns';
import { getDaysPerBook } from '../wheel/pace';

interface StoredPublicEntry extends PublicEntry {
  book: StoredBook;
}

interface MemberWheel {
  member: PublicMember;
  /** The most recently moved first, which `arrangeWheel` keeps in a tie. */
  entries: StoredPublicEntry[];
  /** Among `entries`. */
  sharedBookIds: string[];
  daysPerBook: number;
}

interface MemberWheelPreview extends MemberWheel {
  unloadedCounts: { pile: number; shelf: number };
  /** Whether the two share a book, or have one on both piles. */
  hasCommonBooks: boolean;
}

function listPublicEntries(
  database: Database,
  memberId: string,
  filter: RawBuilder<boolean>,
): Promise<StoredPublicEntry[]> {
  const finishedOn = sql<string | null>`
    format_partial_date(finished_on, finished_precision)
  `;
  return database
    .selectFrom('public_entry as entry')
    .innerJoin('book', 'book.id', 'entry.book_id')
    .leftJoin('five_slot as five', (join) =>
      join
        .onRef('five.member_id', '=', 'entry.member_id')
        .onRef('five.entry_id', '=', 'entry.id'),
    )
    .select([
      'entry.id',
      bookJson.as('book'),
      'state',
      'pile_position as pilePosition',
      finishedOn.as('finishedOn'),
      'five.slot as fiveSlot',
      'note',
      'rating',
      'review',
      'is_review_spoiler as isReviewSpoiler',
    ])
    .where('entry.member_id', '=', memberId)
    .where(filter)
    .orderBy('moved_at', 'desc')
    .orderBy('entry.id', 'desc')
    .execute();
}

async function readWheel(
  { database, clock }: ServerContext,
  viewerId: string,
  memberId: string,
  filter: RawBuilder<boolean>,
): Promise<MemberWheel> {
  const member = await getWheelOwner(database, viewerId, memberId);
  const [entries, daysPerBook] = await Promise.all([
    listPublicEntries(database, memberId, filter),
    getDaysPerBook(database, memberId, toLocalDate(clock.now())),
  ]);
  const shareableBookIds = entries
    .filter(({ state }) => ENTRY_POLICY[state].isShared)
    .map(({ book }) => book.id);
  const sharedEntries = await database
    .selectFrom('shareable_entry')
    .select('book_id')
    .where('member_id', '=', viewerId)
    .where('book_id', '=', matchAny(shareableBookIds))
    .execute();
  const sharedBookIds = sharedEntries.map((entry) => entry.book_id).sort();
  return { member, entries, sharedBookIds, daysPerBook };
}

export function getMemberWheel(
  context: ServerContext,
  viewerId: string,
  memberId: string,
): Promise<MemberWheel> {
  return readWheel(context, viewerId, memberId, sql`true`);
}

/** The current reads, the five, and the start of the pile and shelf in `arrangeWheel`'s order. */
function isInPreview(memberId: string): RawBuilder<boolean> {
  const entryIds = sql`select id from public_entry where member_id = ${memberId}`;
  return sql`entry.id = any(array(
    ${entryIds} and state = 'reading'
    union all
    select entry_id from five_slot where member_id = ${memberId}
    union all (
      ${entryIds} and state = 'pile'
      order by pile_position
      limit ${PREVIEW_ENTRY_COUNT}
    )
    union all (
      ${entryIds} and state = 'shelf'
      order by
        finished_on desc nulls last,
        case when finished_on is not null then finished_precision end,
        moved_at desc,
        id desc
      limit ${PREVIEW_ENTRY_COUNT}
    )
  ))`;
}

function summarizeWheel(
  database: Database,
  viewerId: string,
  memberId: string,
): Promise<{ pile: number; shelf: number; hasCommonBooks: boolean }> {
  return database
    .selectFrom('public_entry')
    .select([
      sql<number>`count(*) filter (where state = 'pile')`.as('pile'),
      sql<number>`count(*) filter (where state = 'shelf')`.as('shelf'),
      sql<boolean>`exists (
        select from public_entry as own
        join public_entry as theirs using (book_id)
        where own.member_id = ${viewerId}
          and theirs.member_id = ${memberId}
          and (own.state = 'pile') = (theirs.state = 'pile')
      )`.as('hasCommonBooks'),
    ])
    .where('member_id', '=', memberId)
    .executeTakeFirstOrThrow();
}

/** Enough of a wheel to draw it at rest. */
export async function getMemberWheelPreview(
  context: ServerContext,
  viewerId: string,
  memberId: string,
): Promise<MemberWheelPreview> {
  const [wheel, { hasCommonBooks, ...totalCounts }] = await Promise.all([
    readWheel(context, viewerId, memberId, isInPreview(memberId)),
    summarizeWheel(context.database, viewerId, memberId),
  ]);

  return {
    ...wheel,
    hasCommonBooks,
    unloadedCounts: {
      pile: Math.max(totalCounts.pile - PREVIEW_ENTRY_COUNT, 0),
      shelf: Math.max(totalCounts.shelf - PREVIEW_ENTRY_COUNT, 0),
    },
  };
}
