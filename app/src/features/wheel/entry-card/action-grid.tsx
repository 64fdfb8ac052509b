import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, type IconGlyph } from '../../../ui/controls/icon';
import { Text } from '../../../ui/controls/text';
import {
  createStylesHook,
  RADIUS,
  SPACING,
  type ColorName,
} from '../../../ui/theme';
import { Touchable } from '../../../ui/controls/touchable';

/** Above this font scale, labels need two columns instead of three. */
const LARGE_FONT_SCALE = 1.3;

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
}));

export interface EntryAction {
  label: string;
  icon: IconGlyph;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ActionGrid({ actions }: { actions: EntryAction[] }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > LARGE_FONT_SCALE ? '45%' : '30%';
  return (
    <View style={styles.grid}>
      {/* Index keys keep the focus on a toggle when its label changes. */}
      {actions.map(({ label, icon, color, isDisabled, onPress }, index) => (
        <Touchable
          key={index}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.tile, { flexBasis }]}
        >
          <Icon glyph={icon} size={20} color={color} />
          <Text variant="caption" color={color} align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
