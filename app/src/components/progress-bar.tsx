import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, RADIUS } from '../ui/theme';

const useStyles = createStylesHook((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: 4,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  bar: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.danger },
}));

/** Decorative: show the value as text beside it. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { width: `${fraction * 100}%` }]} />
    </View>
  );
}
