type Scores = Float32Array | Uint16Array;

interface SelectOptions {
  limit: number;
  /** Selects only the items that rank after this one. */
  after?: { score: number; id: string };
}

/** Returns `scores.length` if no score from `startIndex` on reaches `minScore`. */
function findNextIndex(
  scores: Scores,
  startIndex: number,
  minScore: number,
): number {
  const { length } = scores;
  let index = startIndex;
  while (index < length && (scores[index] ?? 0) < minScore) {
    index += 1;
  }
  return index;
}

/** A typed array sorts natively, several times faster than with a comparator. */
function findNthBestScore(
  scores: Scores,
  indexes: number[],
  rank: number,
): number {
  const values = new Float32Array(indexes.map((index) => scores[index] ?? 0));
  return values.sort().at(-rank) ?? 0;
}

/**
 * Returns the indexes of the best positive `scores`, best first. A lower id
 * breaks a tie, so that every process gives the same order.
 */
export function selectTopIndexes(
  scores: Scores,
  ids: readonly string[],
  { limit, after = { score: Infinity, id: '' } }: SelectOptions,
): number[] {
  const compareIndexes = (first: number, second: number): number =>
    (scores[second] ?? 0) - (scores[first] ?? 0) ||
    ((ids[first] ?? '') < (ids[second] ?? '') ? -1 : 1);
  const isAfterCursor = (index: number): boolean =>
    scores[index] === after.score
      ? (ids[index] ?? '') > after.id
      : (scores[index] ?? 0) < after.score;

  let indexes: number[] = [];
  let capacity = 2 * limit;
  let minScore = Number.MIN_VALUE;
  let index = findNextIndex(scores, 0, minScore);
  while (index < scores.length) {
    if (isAfterCursor(index)) {
      indexes.push(index);
    }
    if (indexes.length === capacity) {
      minScore = findNthBestScore(scores, indexes, limit);
      indexes = indexes.filter((kept) => (scores[kept] ?? 0) >= minScore);
      capacity = 2 * indexes.length;
    }
    index = findNextIndex(scores, index + 1, minScore);
  }
  return indexes.sort(compareIndexes).slice(0, limit);
}
