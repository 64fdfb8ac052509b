import type { ImportEntry } from './import-protocol';
import type { ImportRow } from './read-rows';
import type { RowChoice } from './row-choices';

export type PileOrder = 'file' | 'goodreads';

export interface ImportOptions {
  pileOrder: PileOrder;
  /** Overrides the privacy of each row without discarding it. */
  isAllPrivate: boolean;
}

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  pileOrder: 'file',
  isAllPrivate: false,
};

/** Rows without a position sort last and keep their file order. */
function getGoodreadsSortKey(row: ImportRow): number {
  return row.goodreadsPosition ?? Number.MAX_SAFE_INTEGER;
}

/** Builds the entries of an import request from the selected rows. */
export function selectEntries(
  rows: ImportRow[],
  choices: RowChoice[],
  { pileOrder, isAllPrivate }: ImportOptions = DEFAULT_IMPORT_OPTIONS,
): ImportEntry[] {
  const pairs = rows.map((row, index) => ({ row, choice: choices[index] }));
  if (pileOrder === 'goodreads') {
    pairs.sort(
      (a, b) => getGoodreadsSortKey(a.row) - getGoodreadsSortKey(b.row),
    );
  }
  return pairs.flatMap(({ row, choice }) => {
    if (!choice?.isSelected || choice.target === null) {
      return [];
    }
    return {
      book: row.book,
      state: choice.target,
      startedOn: row.startedOn,
      finishedOn: row.finishedOn,
      isPrivate: isAllPrivate || choice.isPrivate,
    };
  });
}
