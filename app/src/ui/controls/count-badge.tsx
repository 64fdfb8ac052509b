import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createStylesHook, RADIUS } from '../theme';

const MAX_DISPLAYED_COUNT = 99;

const useStyles = createStylesHook((colors) => ({
  badge: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.shelf,
  },
  count: { fontWeight: '700' },
}));

export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : `${count}`;
}

/** Renders nothing for zero. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Text
        variant="caption"
        color="background"
        align="center"
        style={styles.count}
      >
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}
