import type { StoredBook } from '@book-lovers/core/books/book';
import type {
  Match,
  MatchCursor,
  MatchPage,
  MatchQuery,
} from '@book-lovers/core/people/match';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { matchAny } from '../../platform/database/expressions';
import { bookJson } from '../books/book-columns';
import type { LibraryIndex } from './index/library-index';
import { rankMembers, type RankedMember } from './rank-members';
import { isVisibleTo } from '../access/visibility';

export const MATCH_PAGE_SIZE = 30;
const SPARE_CANDIDATE_COUNT = 3;
const COVERS_PER_MATCH = 3;

interface MatchScope {
  database: Database;
  index: LibraryIndex;
  viewerId: string;
}

interface RankedMatch {
  match: Match;
  cursor: MatchCursor;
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

/** Adds names and books to `ranking`, and drops the members whom SQL hides. */
async function loadMatches(
  scope: MatchScope,
  ranking: RankedMember[],
): Promise<RankedMatch[]> {
  const memberIds = ranking.map((ranked) => ranked.memberId);
  const raritiesByMemberId = scope.index.listRarestSharedBooks(
    scope.viewerId,
    memberIds,
    COVERS_PER_MATCH,
  );
  const bookIds = [...raritiesByMemberId.values()]
    .flat()
    .map((rarity) => rarity.bookId);
  const [namesById, booksById] = await Promise.all([
    findVisibleNames(scope, memberIds),
    findBooks(scope.database, bookIds),
  ]);

  function listRarestBooks(memberId: string): Match['rarestBooks'] {
    const rarities = raritiesByMemberId.get(memberId) ?? [];
    return rarities.flatMap(({ bookId, readerCount }) => {
      // A book is missing if an admin merged it after the index was refreshed.
      const book = booksById.get(bookId);
      return book ? { book, readerCount } : [];
    });
  }

  return ranking.flatMap(({ memberId, score, sharedCount }) => {
    const displayName = namesById.get(memberId);
    if (!displayName) {
      return [];
    }
    const member = { id: memberId, displayName };
    return {
      match: { member, sharedCount, rarestBooks: listRarestBooks(memberId) },
      cursor: { score, memberId },
    };
  });
}

export async function listMatches(
  scope: MatchScope,
  query: MatchQuery,
  limit = MATCH_PAGE_SIZE + SPARE_CANDIDATE_COUNT,
): Promise<MatchPage> {
  const ranking = rankMembers(scope.index, scope.viewerId, { ...query, limit });
  const matches = await loadMatches(scope, ranking);
  const hasNextPage = matches.length > MATCH_PAGE_SIZE;
  if (!hasNextPage && ranking.length === limit) {
    // Too many candidates were hidden to fill the page and see past it.
    return listMatches(scope, query, limit * 2);
  }

  const page = matches.slice(0, MATCH_PAGE_SIZE);
  const lastMatch = hasNextPage ? page.at(-1) : undefined;
  return {
    items: page.map(({ match }) => match),
    nextCursor: lastMatch?.cursor ?? null,
  };
}
