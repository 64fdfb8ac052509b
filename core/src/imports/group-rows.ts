import { STATE_PRECEDENCE } from '../wheel/merge-entries';
import type { EntryState } from '../wheel/wheel-entry';
import type { ImportRow, RowDefect } from './read-rows';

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

/** Groups with a higher priority are listed first. */
function getPriority(group: RowGroup): number {
  switch (group.kind) {
    case 'target':
      return STATE_PRECEDENCE[group.value];
    case 'unknownStatus':
      return -1;
    case 'defect':
      return -2;
  }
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
    (a, b) => getPriority(b) - getPriority(a),
  );
}
