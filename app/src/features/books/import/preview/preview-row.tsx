import { formatShortFinishDate } from '../../../../components/wheel-labels';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, SCREEN_MARGIN } from '../../../../ui/theme';
import { ChoiceControls, type ChoiceProps } from './choice-controls';

const useStyles = createStylesHook((colors) => ({
  row: {
    marginHorizontal: SCREEN_MARGIN,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
}));

interface PreviewRowProps extends ChoiceProps {
  rowIndex: number;
}

export const PreviewRow = memo(function PreviewRow({
  rowIndex,
  draft,
  onEdit,
}: PreviewRowProps): ReactNode {
  const styles = useStyles();
  const row = draft.contents.rows[rowIndex];
  if (!row) {
    return null;
  }

  const { book, finishedOn, ambiguousDateText } = row;
  const details = [book.authors.join(', ')];
  if (draft.ownEntries[rowIndex]) {
    details.push('Already on your wheel');
  } else if (draft.choices[rowIndex]?.target === 'shelf') {
    const isUndecided = ambiguousDateText !== null && finishedOn === null;
    details.push(
      isUndecided ? ambiguousDateText : formatShortFinishDate(finishedOn),
    );
  }

  return (
    <View style={styles.row}>
      <ChoiceControls
        subject={{ title: book.title, rowIndexes: [rowIndex] }}
        titleVariant="prose"
        caption={details.filter(Boolean).join(' · ')}
        draft={draft}
        onEdit={onEdit}
      />
    </View>
  );
});
