import { formatMessageDay } from '@book-lovers/core/chat/time-labels';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { createStylesHook, SPACING } from '../../ui/theme';

const useStyles = createStylesHook((colors) => ({
  marker: {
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
}));

export function DayMarker({ timestamp }: { timestamp: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <View style={styles.rule} />
      <Text role="heading" variant="overline" color="textMuted">
        {formatMessageDay(timestamp, new Date())}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}
