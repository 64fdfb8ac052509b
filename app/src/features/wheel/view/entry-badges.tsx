import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui/controls/text';
import { createStylesHook, RADIUS, useColors } from '../../../ui/theme';

const useStyles = createStylesHook((colors) => ({
  pending: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  shared: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.pile,
  },
}));

export function PendingBadge({ fontSize }: { fontSize: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.pending, { paddingHorizontal: fontSize * 0.45 }]}>
      <Text
        variant="label"
        maxFontSizeMultiplier={1.2}
        style={{ fontSize, lineHeight: fontSize * 1.45 }}
      >
        pending
      </Text>
    </View>
  );
}

export function SharedBadge({ size }: { size: number }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.shared, { width: size, height: size }]}>
      <Check size={size * 0.6} color={colors.surface} strokeWidth={3.5} />
    </View>
  );
}
