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
  label: { flexShrink: 1 },
  highlightedRule: { backgroundColor: colors.shelf },
}));

interface TimelineDividerProps {
  /** Null unless the next message is the first of its day. */
  dayLabel: string | null;
  isFirstUnread: boolean;
}

/** One line for a new day, the first unread message, or both. */
export function TimelineDivider({
  dayLabel,
  isFirstUnread,
}: TimelineDividerProps): ReactNode {
  const styles = useStyles();
  const label = [dayLabel, isFirstUnread && 'New messages']
    .filter(Boolean)
    .join(' · ');
  if (label === '') {
    return null;
  }
  const ruleStyle = [styles.rule, isFirstUnread && styles.highlightedRule];
  return (
    <View style={styles.divider}>
      <View style={ruleStyle} />
      <Text
        role="heading"
        variant="overline"
        align="center"
        style={styles.label}
        color={isFirstUnread ? 'shelf' : 'textMuted'}
      >
        {label}
      </Text>
      <View style={ruleStyle} />
    </View>
  );
}
