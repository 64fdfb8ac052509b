import { summarizeChoices } from '@book-lovers/core/imports/row-choices';
import type { ReactNode } from 'react';
import { Text } from '../../../../ui/controls/text';
import type { ChoiceProps } from './choice-controls';
import { SelectionCheckbox } from './selection-checkbox';

/** Leaves out rows without a target, and damaged rows that are not selected. */
export function SelectAll({ draft, onEdit }: ChoiceProps): ReactNode {
  const { choices, contents } = draft;
  const rowIndexes = choices.flatMap(({ isSelected, target }, rowIndex) => {
    const isSelectable = target !== null && !contents.rows[rowIndex]?.defect;
    return isSelected || isSelectable ? rowIndex : [];
  });

  function setSelected(isSelected: boolean): void {
    if (rowIndexes.length === 0) {
      onEdit({ title: 'All books', rowIndexes: [...choices.keys()] });
    } else {
      draft.updateRows(rowIndexes, { isSelected });
    }
  }

  return (
    <SelectionCheckbox
      label="Select all"
      isChecked={summarizeChoices(choices, rowIndexes).isSelected}
      onChange={setSelected}
    >
      <Text>Select all</Text>
    </SelectionCheckbox>
  );
}
