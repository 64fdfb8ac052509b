import type { RowGroup } from '@book-lovers/core/imports/group-rows';

/** A long group starts collapsed, so that the groups after it stay in reach. */
const MAX_UNCOLLAPSED_ROW_COUNT = 10;
const COLLAPSED_ROW_COUNT = 3;

export type PreviewItem = { key: string } & (
  | { type: 'group'; group: RowGroup }
  | { type: 'row'; rowIndex: number }
  | { type: 'expander'; group: RowGroup }
);

/** Flattens `groups` into the items of one virtualised list. */
export function listPreviewItems(
  groups: RowGroup[],
  expandedKeys: string[],
): PreviewItem[] {
  return groups.flatMap((group) => {
    const { key, rowIndexes } = group;
    const isCollapsed =
      rowIndexes.length > MAX_UNCOLLAPSED_ROW_COUNT &&
      !expandedKeys.includes(key);
    const shownIndexes = isCollapsed
      ? rowIndexes.slice(0, COLLAPSED_ROW_COUNT)
      : rowIndexes;

    const items: PreviewItem[] = [{ type: 'group', key, group }];
    for (const rowIndex of shownIndexes) {
      items.push({ type: 'row', key: `row:${rowIndex}`, rowIndex });
    }
    if (isCollapsed) {
      items.push({ type: 'expander', key: `expander:${key}`, group });
    }
    return items;
  });
}
