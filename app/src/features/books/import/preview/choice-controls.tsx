import { summarizeChoices } from '@book-lovers/core/imports/row-choices';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from '../../../../ui/controls/text';
import { SelectionCheckbox } from './selection-checkbox';
import { TargetButton } from './target-button';
import type { ImportDraft } from './use-import-draft';

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
});

/** One row, or all rows of a group. */
export interface ChoiceSubject {
  title: string;
  rowIndexes: number[];
}

export interface ChoiceProps {
  draft: ImportDraft;
  /** Opens the target and privacy editor. */
  onEdit: (subject: ChoiceSubject) => void;
}

interface ChoiceControlsProps extends ChoiceProps {
  subject: ChoiceSubject;
  titleVariant: TextProps['variant'];
  caption: string;
}

/** The checkbox and the target button of a row or a group. */
export function ChoiceControls({
  subject,
  titleVariant,
  caption,
  draft,
  onEdit,
}: ChoiceControlsProps): ReactNode {
  const { title, rowIndexes } = subject;
  const summary = summarizeChoices(draft.choices, rowIndexes);

  function setSelected(isSelected: boolean): void {
    if (isSelected && summary.hasMissingTarget) {
      onEdit(subject);
    } else {
      draft.updateRows(rowIndexes, { isSelected });
    }
  }

  return (
    <View style={styles.controls}>
      <SelectionCheckbox
        label={`${title}, ${caption}`}
        isChecked={summary.isSelected}
        onChange={setSelected}
      >
        <Text variant={titleVariant} numberOfLines={2}>
          {title}
        </Text>
        {caption !== '' && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {caption}
          </Text>
        )}
      </SelectionCheckbox>
      <TargetButton
        subject={title}
        target={summary.target}
        isPrivate={summary.isPrivate || draft.options.isAllPrivate}
        onPress={() => onEdit(subject)}
      />
    </View>
  );
}
