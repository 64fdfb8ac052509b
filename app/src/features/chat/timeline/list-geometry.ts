/** The space above a message that the list scrolls to. */
export const TARGET_MARGIN = 56;
/** How much of a row must show for it to count as on screen. */
const MIN_VISIBLE_HEIGHT = 44;

/** An inverted list: row 0 is at the bottom, and offsets grow upwards. */
export interface ListGeometry {
  rowHeights: number[];
  viewportHeight: number;
}

/** Returns the scroll offset that puts the row at `index` near the top. */
export function getTargetOffset(
  { rowHeights, viewportHeight }: ListGeometry,
  index: number,
): number {
  const rowTop = rowHeights
    .slice(0, index + 1)
    .reduce((sum, height) => sum + height, 0);
  return Math.max(rowTop + TARGET_MARGIN - viewportHeight, 0);
}

export function listVisibleIndexes(
  { rowHeights, viewportHeight }: ListGeometry,
  scrollOffset: number,
): number[] {
  let rowBottom = 0;
  return rowHeights.flatMap((height, index) => {
    const visibleHeight =
      Math.min(rowBottom + height, scrollOffset + viewportHeight) -
      Math.max(rowBottom, scrollOffset);
    rowBottom += height;
    return visibleHeight >= Math.min(height, MIN_VISIBLE_HEIGHT) ? index : [];
  });
}
