import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/controls/text';
import { createStylesHook, SPACING } from '../../../ui/theme';

const useStyles = createStylesHook((colors) => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  rule: {
    flex: 1,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.border,
  },
  highlightedRule: { backgroundColor: colors.shelf },
}));

interface TimelineDividerProps {
  label: string;
  isHighlighted?: boolean;
}

export function TimelineDivider({
  label,
  isHighlighted,
}: TimelineDividerProps): ReactNode {
  const styles = useStyles();
  const ruleStyle = [styles.rule, isHighlighted && styles.highlightedRule];
  return (
    <View style={styles.divider}>
      <View style={ruleStyle} />
      <Text
        role="heading"
        variant="overline"
        color={isHighlighted ? 'shelf' : 'textMuted'}
      >
        {label}
      </Text>
      <View style={ruleStyle} />
    </View>
  );
}
