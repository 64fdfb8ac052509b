import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING, useColors } from '../theme';

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACING.xl },
});

export function LoadingState(): ReactNode {
  const colors = useColors();
  return (
    <ActivityIndicator
      accessible
      // On iOS and Android, `ActivityIndicator` ignores `aria-label`.
      accessibilityLabel="Loading"
      color={colors.shelf}
      style={styles.indicator}
    />
  );
}
