import type { RowGroup } from '@book-lovers/core/imports/group-rows';
import { formatNumber } from '@book-lovers/core/text/format-count';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../../ui/controls/text';
import { createStylesHook, SCREEN_MARGIN, SPACING } from '../../../../ui/theme';
import { ChoiceControls, type ChoiceProps } from './choice-controls';
import { getGroupHint, getGroupTitle } from './preview-labels';

const useStyles = createStylesHook((colors) => ({
  header: {
    marginTop: SPACING.xl,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.surfaceMuted,
  },
  hint: { paddingBottom: SPACING.md },
}));

interface GroupHeaderProps extends ChoiceProps {
  group: RowGroup;
}

export function GroupHeader({
  group,
  draft,
  onEdit,
}: GroupHeaderProps): ReactNode {
  const styles = useStyles();
  const { rowIndexes } = group;
  const title = getGroupTitle(group);
  const hint = getGroupHint(group);
  const selectedCount = rowIndexes.filter(
    (index) => draft.choices[index]?.isSelected,
  ).length;
  return (
    <View style={styles.header}>
      <ChoiceControls
        subject={{ title, rowIndexes }}
        titleVariant="name"
        caption={`${formatNumber(selectedCount)} of ${formatNumber(rowIndexes.length)} selected`}
        draft={draft}
        onEdit={onEdit}
      />
      {hint !== null && (
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
}
