import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from '../controls/icon';
import { Text } from '../controls/text';
import { createStylesHook, RADIUS, SPACING } from '../theme';

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxl,
  },
  outerRing: {
    padding: 7,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  innerRing: {
    padding: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  text: { maxWidth: '100%' },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
}));

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.outerRing}>
        <View style={styles.innerRing}>
          <Icon glyph={icon} size={30} color="shelf" />
        </View>
      </View>
      <Text variant="heading" align="center" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}
