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

function insertCandidate(
  ranking: RankedMember[],
  candidate: RankedMember,
): void {
  const previousIndex = ranking.findLastIndex((ranked) =>
    isRankedBefore(ranked, candidate),
  );
  ranking.splice(previousIndex + 1, 0, candidate);
}

/** Returns the best `limit` members after `cursor`, hidden ones included. */
export function rankMembers(
  index: LibraryIndex,
  viewerId: string,
  { order, cursor, limit }: MatchQuery & { limit: number },
): RankedMember[] {
  const { memberIds, bookCounts, sharedCounts } = index.countOverlaps(viewerId);
  const ownBookCount = index.countBooks(viewerId);
  const isByTaste = order === 'closestTaste';
  const ranking: RankedMember[] = [];
  let minScore = 0;

  for (let memberIndex = 0; memberIndex < memberIds.length; memberIndex += 1) {
    const sharedCount = sharedCounts[memberIndex] ?? 0;
    const score = isByTaste
      ? scoreTaste(sharedCount, ownBookCount, bookCounts[memberIndex] ?? 0)
      : sharedCount;
    if (score < minScore || sharedCount === 0) {
      continue;
    }
    const memberId = memberIds[memberIndex] ?? '';
    const candidate = { memberId, score, sharedCount };
    if (!cursor || isRankedBefore(cursor, candidate)) {
      insertCandidate(ranking, candidate);
      ranking.splice(limit);
      minScore = ranking[limit - 1]?.score ?? 0;
    }
  }
  return ranking;
}
