import type { MatchPage, MatchQuery } from '@book-lovers/core/people/match';
import type { Database } from '../../../platform/database/database';
import { coverBookJson } from '../../books/book-columns';
import { findRecords } from '../index/find-records';
import type { Viewer } from '../index/viewer';
import { countSharedBooks } from './count-shared-books';
import { scoreTaste } from './score-members';
import {
  listSharedBooks,
  selectBestReasons,
  type SharedBook,
} from './shared-books';

export const MATCH_PAGE_SIZE = 30;
export const COVERS_PER_MATCH = 3;

const SCORERS = { mostShared: countSharedBooks, closestTaste: scoreTaste };

interface RankedMember {
  memberId: string;
  score: number;
  sharedCount: number;
  bestBooks: SharedBook[];
}

function rankMembers(
  viewer: Viewer,
  { order, cursor }: MatchQuery,
  limit: number,
): RankedMember[] {
  const scores = SCORERS[order](viewer);
  const after = cursor
    ? { score: cursor.score, id: cursor.memberId }
    : undefined;
  return viewer.selectMembers(scores, { limit, after }).map((memberIndex) => {
    const sharedBooks = listSharedBooks(viewer, memberIndex);
    return {
      memberId: viewer.index.members.getId(memberIndex),
      score: scores[memberIndex] ?? 0,
      sharedCount: sharedBooks.length,
      bestBooks: selectBestReasons(sharedBooks, COVERS_PER_MATCH),
    };
  });
}

export async function listMatches(
  database: Database,
  viewer: Viewer,
  query: MatchQuery,
): Promise<MatchPage> {
  const ranking = rankMembers(viewer, query, MATCH_PAGE_SIZE + 1);
  const page = ranking.slice(0, MATCH_PAGE_SIZE);
  const { membersById, booksById } = await findRecords(database, viewer.id, {
    memberIds: page.map(({ memberId }) => memberId),
    bookIds: page.flatMap(({ bestBooks }) =>
      bestBooks.map(({ bookId }) => bookId),
    ),
    bookJson: coverBookJson,
  });

  const items = page.flatMap(({ memberId, sharedCount, bestBooks }) => {
    const member = membersById.get(memberId);
    const books = bestBooks.flatMap(
      ({ bookId }) => booksById.get(bookId) ?? [],
    );
    const first = bestBooks.find(({ bookId }) => booksById.has(bookId));
    const reason = first?.kind
      ? { kind: first.kind, readerCount: first.readerCount }
      : null;
    return member ? { member, sharedCount, books, reason } : [];
  });
  const last = ranking.length > page.length ? page.at(-1) : undefined;
  return {
    items,
    nextCursor: last ? { score: last.score, memberId: last.memberId } : null,
  };
}
