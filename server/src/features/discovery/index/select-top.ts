interface SelectOptions {
  limit: number;
  /** Selects only the items that rank after this one. */
  after?: { score: number; id: string };
}

/**
 * Returns the indexes of the best positive `scores`, best first. A lower id
 * breaks a tie, so that every process gives the same order.
 */
export function selectTopIndexes(
  scores: Float32Array | Uint16Array,
  ids: readonly string[],
  { limit, after = { score: Infinity, id: '' } }: SelectOptions,
): number[] {
  const compareIndexes = (first: number, second: number): number =>
    (scores[second] ?? 0) - (scores[first] ?? 0) ||
    ((ids[first] ?? '') < (ids[second] ?? '') ? -1 : 1);

  const indexes: number[] = [];
  let minScore = Number.MIN_VALUE;
  for (let index = 0; index < scores.length; index += 1) {
    const score = scores[index] ?? 0;
    const isCandidate =
      score >= minScore &&
      (score === after.score
        ? (ids[index] ?? '') > after.id
        : score < after.score);
    if (!isCandidate) {
      continue;
    }
    indexes.push(index);
    if (indexes.length === 2 * limit) {
      indexes.sort(compareIndexes).splice(limit);
      minScore = scores[indexes[limit - 1] ?? 0] ?? 0;
    }
  }
  return indexes.sort(compareIndexes).slice(0, limit);
}
