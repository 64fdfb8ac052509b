import type {
  Match,
  MatchPage,
  MatchQuery,
} from '@book-lovers/core/people/match';
import type { Viewer } from '../index/viewer';
import { countSharedBooks } from './count-shared-books';
import { scoreTaste } from './score-members';
import { listSharedBooks, selectBestReasons } from './shared-books';

export const MATCH_PAGE_SIZE = 30;
export const COVERS_PER_MATCH = 3;

const SCORERS = { mostShared: countSharedBooks, closestTaste: scoreTaste };

function createMatch(viewer: Viewer, memberIndex: number): Match {
  const { index } = viewer;
  const sharedBooks = listSharedBooks(viewer, memberIndex);
  const bestBooks = selectBestReasons(sharedBooks, COVERS_PER_MATCH).flatMap(
    ({ bookId, kind, readerCount }) => {
      const cover = index.books.findCover(bookId);
      return cover ? { cover, reason: kind && { kind, readerCount } } : [];
    },
  );
  return {
    member: index.getMemberSummary(memberIndex),
    sharedCount: sharedBooks.length,
    books: bestBooks.map(({ cover }) => cover),
    reason: bestBooks[0]?.reason ?? null,
  };
}

export function listMatches(
  viewer: Viewer,
  { order, cursor }: MatchQuery,
): MatchPage {
  const scores = SCORERS[order](viewer);
  const ranking = viewer.selectMembers(scores, {
    limit: MATCH_PAGE_SIZE + 1,
    after: cursor ? { score: cursor.score, id: cursor.memberId } : undefined,
  });
  const page = ranking.slice(0, MATCH_PAGE_SIZE);
  const lastIndex = ranking.length > page.length ? page.at(-1) : undefined;
  return {
    items: page.map((memberIndex) => createMatch(viewer, memberIndex)),
    nextCursor:
      lastIndex === undefined
        ? null
        : {
            score: scores[lastIndex] ?? 0,
            memberId: viewer.index.members.getId(lastIndex),
          },
  };
}
