import {
  scoreTaste,
  type MatchCursor,
  type MatchQuery,
} from '@book-lovers/core/people/match';
import type { LibraryIndex } from './index/library-index';

export interface RankedMember extends MatchCursor {
  sharedCount: number;
}

/** A higher score ranks first, and a lower id breaks a tie. */
function isRankedBefore(first: MatchCursor, second: MatchCursor): boolean {
  return first.score === second.score
    ? first.memberId < second.memberId
    : first.score > second.score;
}

/** Returns the best `limit` members after `cursor`, hidden ones included. */
export function rankMembers(
  index: LibraryIndex,
  viewerId: string,
  { order, cursor, limit }: MatchQuery & { limit: number },
): RankedMember[] {
  const ownBookCount = index.countBooks(viewerId);
  const isByTaste = order === 'closestTaste';
  const ranking: RankedMember[] = [];
  let minScore = 0;

  index.forEachOverlap(viewerId, (memberId, sharedCount, bookCount) => {
    const score = isByTaste
      ? scoreTaste(sharedCount, ownBookCount, bookCount)
      : sharedCount;
    if (score < minScore) {
      return;
    }
    const candidate = { memberId, score, sharedCount };
    if (cursor && !isRankedBefore(cursor, candidate)) {
      return;
    }
    const previousIndex = ranking.findLastIndex((ranked) =>
      isRankedBefore(ranked, candidate),
    );
    ranking.splice(previousIndex + 1, 0, candidate);
    ranking.splice(limit);
    minScore = ranking[limit - 1]?.score ?? 0;
  });
  return ranking;
}
