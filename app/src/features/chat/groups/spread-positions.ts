/**
 * Moves ascending `positions` apart until neighbours are `gap` from each other,
 * keeping all of them between 0 and `maxPosition`.
 */
export function spreadPositions(
  positions: number[],
  gap: number,
  maxPosition: number,
): number[] {
  let previous = -gap;
  return positions.map((position, index) => {
    const followerCount = positions.length - 1 - index;
    previous = Math.min(
      Math.max(position, previous + gap),
      maxPosition - followerCount * gap,
    );
    return previous;
  });
}
