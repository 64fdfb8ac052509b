import type { EntryState } from '../wheel/wheel-entry';
import type { ImportRow } from './read-rows';

/** What the member has decided for the row at the same index. */
export interface RowChoice {
  /** Never true while `target` is null. */
  isSelected: boolean;
  target: EntryState | null;
  isPrivate: boolean;
}

export function createDefaultChoice(row: ImportRow): RowChoice {
  return {
    isSelected: row.target !== null && row.defect === null,
    target: row.target,
    isPrivate: row.isPrivate,
  };
}

/** Applies `change` at `rowIndexes`. The other choices keep their identity. */
export function updateChoices(
  choices: RowChoice[],
  rowIndexes: number[],
  change: Partial<RowChoice>,
): RowChoice[] {
  const changedIndexes = new Set(rowIndexes);
  return choices.map((choice, rowIndex) => {
    if (!changedIndexes.has(rowIndex)) {
      return choice;
    }
    const { isSelected, target, isPrivate } = { ...choice, ...change };
    return { isSelected: isSelected && target !== null, target, isPrivate };
  });
}

/** What a set of rows has in common. */
export interface ChoiceSummary {
  isSelected: boolean | 'mixed';
  target: EntryState | 'mixed' | null;
  hasMissingTarget: boolean;
  /** True if every row is private. */
  isPrivate: boolean;
}

function findCommonValue<Value>(values: Value[]): Value | 'mixed' | undefined {
  return values.every((value) => value === values[0]) ? values[0] : 'mixed';
}

export function summarizeChoices(
  choices: RowChoice[],
  rowIndexes: number[],
): ChoiceSummary {
  const subset = rowIndexes.flatMap((rowIndex) => choices[rowIndex] ?? []);
  const targets = subset.map((choice) => choice.target);
  return {
    isSelected:
      findCommonValue(subset.map((choice) => choice.isSelected)) ?? false,
    target: findCommonValue(targets) ?? null,
    hasMissingTarget: targets.includes(null),
    isPrivate: subset.every((choice) => choice.isPrivate),
  };
}
