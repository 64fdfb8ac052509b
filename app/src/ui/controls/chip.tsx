import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1, fontSize: 14, lineHeight: 20 },
}));

interface ChipProps extends AccessibilityProps {
  label: string;
  /** Follows the label. */
  icon?: IconGlyph;
  isSelected?: boolean;
  onPress: () => void;
}

/** A small pill inside a full-size touch target. */
export function Chip({
  label,
  icon,
  isSelected,
  onPress,
  ...accessibilityProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      {...accessibilityProps}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {icon && <Icon glyph={icon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** Wraps chips over as many lines as they need. */
export function ChipGroup(
  props: AccessibilityProps & { children: ReactNode },
): ReactNode {
  return <View role="group" {...props} style={useStyles().group} />;
}
