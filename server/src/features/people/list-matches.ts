import type { StoredBook } from '@book-lovers/core/books/book';
import type { MatchPage, MatchQuery } from '@book-lovers/core/people/match';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { bookJson } from '../books/book-columns';
import { matchAny } from '../books/match-any';
import type { BookRarity, LibraryIndex } from './index/library-index';
import { rankMembers, type RankedMember } from './rank-members';
import { isVisibleTo } from './visibility';

export const MATCH_PAGE_SIZE = 30;
const COVERS_PER_MATCH = 3;

interface MatchScope {
  database: Database;
  index: LibraryIndex;
  viewerId: string;
}

interface VisibleMember extends RankedMember {
  displayName: string;
  rarities: BookRarity[];
}

async function findVisibleNames(
  { database, viewerId }: MatchScope,
  memberIds: string[],
): Promise<Map<string, string | null>> {
  const members = await database
    .selectFrom('member')
    .select(['id', 'display_name'])
    .where('id', '=', matchAny(memberIds))
    .where(isVisibleTo(viewerId, sql.ref('member.id')))
    .execute();
  return new Map(members.map((member) => [member.id, member.display_name]));
}

async function findBooks(
  database: Database,
  bookIds: string[],
): Promise<Map<string, StoredBook>> {
  const rows = await database
    .selectFrom('book')
    .select(bookJson.as('book'))
    .where('id', '=', matchAny(bookIds))
    .execute();
  return new Map(rows.map(({ book }) => [book.id, book]));
}

/** Returns more than a page unless the ranking ends first. SQL decides who is hidden. */
async function rankVisibleMembers(
  scope: MatchScope,
  query: MatchQuery,
  limit: number,
): Promise<VisibleMember[]> {
  const { index, viewerId } = scope;
  const ranking = rankMembers(index, viewerId, { ...query, limit });
  const memberIds = ranking.map((ranked) => ranked.memberId);
  const raritiesByMemberId = index.listRarestSharedBooks(
    viewerId,
    memberIds,
    COVERS_PER_MATCH,
  );
  const namesById = await findVisibleNames(scope, memberIds);

  const members = ranking.flatMap((ranked) => {
    const displayName = namesById.get(ranked.memberId);
    const rarities = raritiesByMemberId.get(ranked.memberId) ?? [];
    return displayName ? [{ ...ranked, displayName, rarities }] : [];
  });
  const isComplete = members.length > MATCH_PAGE_SIZE || ranking.length < limit;
  return isComplete ? members : rankVisibleMembers(scope, query, limit * 2);
}

export async function listMatches(
  scope: MatchScope,
  query: MatchQuery,
): Promise<MatchPage> {
  const members = await rankVisibleMembers(scope, query, MATCH_PAGE_SIZE + 1);
  const page = members.slice(0, MATCH_PAGE_SIZE);
  const booksById = await findBooks(
    scope.database,
    page.flatMap(({ rarities }) => rarities.map((rarity) => rarity.bookId)),
  );

  const items = page.map((member) => ({
    member: { id: member.memberId, displayName: member.displayName },
    sharedCount: member.sharedCount,
    // A book is missing if an admin merged it after the index was refreshed.
    rarestBooks: member.rarities.flatMap(({ bookId, readerCount }) => {
      const book = booksById.get(bookId);
      return book ? [{ book, readerCount }] : [];
    }),
  }));
  const last = members.length > MATCH_PAGE_SIZE ? page.at(-1) : undefined;
  return {
    items,
    nextCursor: last ? { score: last.score, memberId: last.memberId } : null,
  };
}
