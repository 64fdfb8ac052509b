import type { EntryState } from '../wheel/wheel-entry';
import type { ImportRow, RowDefect } from './read-rows';
import { STATE_PRECEDENCE } from './read-target';

type GroupCriterion =
  | { kind: 'target'; value: EntryState }
  | { kind: 'unknownStatus'; value: string }
  | { kind: 'defect'; value: RowDefect };

export type RowGroup = GroupCriterion & { key: string; rowIndexes: number[] };

function getCriterion(row: ImportRow): GroupCriterion {
  if (row.defect) {
    return { kind: 'defect', value: row.defect };
  }
  return row.target
    ? { kind: 'target', value: row.target }
    : { kind: 'unknownStatus', value: row.status };
}

function getSortRank(group: RowGroup): number {
  if (group.kind === 'target') {
    return STATE_PRECEDENCE.indexOf(group.value);
  }
  return STATE_PRECEDENCE.length + (group.kind === 'defect' ? 1 : 0);
}

/** Groups rows by target, then by unknown status, then by defect. */
export function groupRows(rows: ImportRow[]): RowGroup[] {
  const groupsByKey = new Map<string, RowGroup>();
  for (const [rowIndex, row] of rows.entries()) {
    const criterion = getCriterion(row);
    const key = `${criterion.kind}:${criterion.value.toLowerCase()}`;
    const group = groupsByKey.get(key) ?? { ...criterion, key, rowIndexes: [] };
    group.rowIndexes.push(rowIndex);
    groupsByKey.set(key, group);
  }
  return Array.from(groupsByKey.values()).sort(
    (a, b) => getSortRank(a) - getSortRank(b),
  );
}
