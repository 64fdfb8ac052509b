import type { RowGroup } from '@book-lovers/core/imports/group-rows';
import { DEFECT_ADVICE } from '@book-lovers/core/imports/import-notices';
import type { RowDefect } from '@book-lovers/core/imports/read-rows';
import type { EntryState } from '@book-lovers/core/wheel/wheel-entry';

/** These describe the file, so they stay true when a group's target changes. */
const TARGET_GROUP_TITLES: Record<EntryState, string> = {
  pile: 'Want to read',
  reading: 'Reading now',
  shelf: 'Read',
  stopped: "Didn't finish",
};

const DEFECT_GROUP_TITLES: Record<RowDefect, string> = {
  damagedText: 'Damaged text',
  extraCells: 'Mixed-up rows',
  unknownIsbn: 'Unknown ISBNs',
  notBookList: 'Are these books?',
};

export function getGroupTitle(group: RowGroup): string {
  switch (group.kind) {
    case 'target':
      return TARGET_GROUP_TITLES[group.value];
    case 'unknownStatus':
      return group.value || 'No status';
    case 'defect':
      return DEFECT_GROUP_TITLES[group.value];
  }
}

/** Explains why a group's rows start unselected. */
export function getGroupHint(group: RowGroup): string | null {
  switch (group.kind) {
    case 'target':
      return null;
    case 'unknownStatus':
      return "The file doesn't say where these belong on a wheel. Choose where they go, or leave them out.";
    case 'defect':
      return DEFECT_ADVICE[group.value];
  }
}
