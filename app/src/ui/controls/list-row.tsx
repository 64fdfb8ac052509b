import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { createStylesHook, SPACING, type ColorName } from '../theme';
import { Touchable } from './touchable';

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  content: { flex: 1, gap: 2 },
}));

export interface ListRowProps extends AccessibilityProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  children?: ReactNode;
}

/** A row over a hairline. Its list supplies the horizontal margin. */
export function ListRow({
  leading,
  trailing,
  onPress,
  isDisabled,
  children,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.content}>{children}</View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
}

interface MenuRowProps extends Omit<ListRowProps, 'leading' | 'children'> {
  label: string;
  description?: string;
  icon?: IconGlyph;
  color?: ColorName;
}

/** A labelled row of a menu or of settings. `trailing={null}` removes the chevron. */
export function MenuRow({
  label,
  description,
  icon,
  color,
  ...rowProps
}: MenuRowProps): ReactNode {
  return (
    <ListRow
      aria-label={label}
      accessibilityHint={description}
      leading={icon && <Icon glyph={icon} color={color ?? 'textMuted'} />}
      trailing={<Icon glyph={ChevronRight} size={18} color="textMuted" />}
      {...rowProps}
    >
      <Text color={color}>{label}</Text>
      {description ? (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      ) : null}
    </ListRow>
  );
}
